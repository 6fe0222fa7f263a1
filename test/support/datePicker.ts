import { screen } from '@testing-library/react-native';

import type { DayKey } from '@/domain/day';

import { press } from './app';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Selects `day` in the open Hijri grid, in English. It must not be after the month that is shown. */
export async function selectDay(day: DayKey): Promise<void> {
  const name = new RegExp(`, ${dateFormat.format(Date.parse(day))}`);
  while (!screen.queryByRole('radio', { name })) {
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeEnabled();
    await press('Previous month');
  }
  await press(name, 'radio');
}
