import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { createOnboardedDevice, enterPasscode, launchApp, press } from '../../support/app';
import { createDevice } from '../../support/device';
import { openScreen, SCREEN_PATHS, t } from '../../support/screenPaths';

/** Names that are the same in both languages, and the currency code in the store's price. */
const LATIN_NAMES = /JSON|CSV|PDF|zip|Day One|Daylio|English|SAR|bin/g;

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function getLabel(element) {
  return element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);
}

function listExposedElements(predicate) {
  const cache = new WeakMap();
  return screen.root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      predicate(node) &&
      !isHiddenFromAccessibility(node, { cache }),
  );
}

function listControls() {
  return listExposedElements((node) => node.type === 'TextInput' || 'onClick' in node.props);
}

function listUnlabelledControls() {
  return listControls()
    .map((control) => ({
      role:
        control.type === 'TextInput'
          ? 'textbox'
          : (control.props.role ?? control.props.accessibilityRole),
      label: getLabel(control),
    }))
    .filter(({ role, label }) => !role || !/[\p{L}\p{N}\p{Emoji}]/u.test(label));
}

function listLatinTexts() {
  return [...listExposedElements((node) => node.type === 'Text'), ...listControls()]
    .map(getLabel)
    .filter((text) => /[a-z\d]/i.test(text.replace(LATIN_NAMES, '')));
}

describe.each(Object.keys(SCREEN_PATHS))('on %s', (screenName) => {
  let controlCount;
  let unlabelledControls;
  let latinTexts;

  // One launch serves both tests. The screen is unmounted after the first.
  beforeAll(async () => {
    await openScreen(screenName);
    controlCount = listControls().length;
    unlabelledControls = listUnlabelledControls();
    latinTexts = listLatinTexts();
  });

  test('every control has a role and a label', () => {
    expect(controlCount).toBeGreaterThan(0);
    expect(unlabelledControls).toEqual([]);
  });

  // About lists licences in their own language.
  if (screenName === 'About') return;

  test('the Arabic interface has no Latin letter or digit', () => {
    expect(latinTexts).toEqual([]);
  });
});

describe('every control has a role and a label', () => {
  test('on the lock screen', async () => {
    await launchApp(await createOnboardedDevice());

    expect(listUnlabelledControls()).toEqual([]);
  });

  test('on the reset sheet', async () => {
    await launchApp(await createOnboardedDevice());

    await press('Forgot your passcode?');

    expect(listUnlabelledControls()).toEqual([]);
  });

  test('on each onboarding step', async () => {
    const steps = [
      () => launchApp(createDevice()),
      () => press(t('onboarding.start')),
      () => enterPasscode('123456', 'ar').then(() => enterPasscode('123456', 'ar')),
      () => press(t('onboarding.notNow')),
    ];

    for (const openStep of steps) {
      await openStep();
      expect(listUnlabelledControls()).toEqual([]);
    }
  });
});
