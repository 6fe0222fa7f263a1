import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { PurchaseState } from '@/domain/purchase';
import { THEME_IDS } from '@/domain/settings';
import { getColors } from '@/theme/colors';

import { flushPendingWork, openTab, press } from './app';
import type { Device } from './device';

export async function openAppearance(): Promise<void> {
  await openTab('Settings');
  await press('Appearance');
}

export async function changeStoreState(device: Device, state: PurchaseState): Promise<void> {
  act(() => device.purchases.changeStoreState(state));
  await flushPendingWork();
}

/** Identifies the theme by the colour in which the heading `name` is drawn. */
export function getHeadingThemeId(name: string) {
  const { color } = StyleSheet.flatten(screen.getByRole('heading', { name }).props.style);
  return THEME_IDS.find((themeId) => getColors(themeId, 'light').text === color);
}
