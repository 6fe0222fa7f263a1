import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createOnboardedDevice, launchApp, openApp, openTab, press } from '../support/app';
import { createDevice } from '../support/device';

/** Resolves the direction of `element` as Yoga does: from the nearest `direction` style above it. */
function getInheritedDirection(element) {
  for (let node = element; node; node = node.parent) {
    const direction =
      typeof node.type === 'string' && StyleSheet.flatten(node.props.style)?.direction;
    if (direction) return direction;
  }
  return undefined;
}

function listButtonDirections() {
  return [...new Set(screen.getAllByRole('button').map(getInheritedDirection))];
}

test('the first launch is laid out right to left', async () => {
  await launchApp(createDevice());

  expect(listButtonDirections()).toEqual(['rtl']);
});

test('the Arabic lock screen is laid out right to left', async () => {
  await launchApp(await createOnboardedDevice({ settings: { language: 'ar' } }));

  expect(getInheritedDirection(screen.getByRole('heading'))).toBe('rtl');
});

test('an English journal is laid out left to right', async () => {
  await openApp();

  expect(listButtonDirections()).toEqual(['ltr']);
});

test('switching to Arabic mirrors the open screen', async () => {
  await openApp();
  await openTab('Settings');
  await press(/^Language/);

  await press('العربية', 'radio');

  expect(listButtonDirections()).toEqual(['rtl']);
});
