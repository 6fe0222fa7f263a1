import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { softDeleteRecord } from '@/db/deletion';
import { saveGratitudeNote } from '@/db/gratitude';
import { createI18n } from '@/i18n/createI18n';

import { createOnboardedDevice, enterPasscode, launchApp, openApp, press } from '../../support/app';
import { createDevice } from '../../support/device';
import { pressBackButton, testOnAndroid } from '../../support/platform';
import { addEntry, addMoodLog } from '../../support/records';

const { t } = createI18n('ar');

/** Names that are the same in both languages, and the currency code in the store's price. */
const LATIN_NAMES = /JSON|CSV|PDF|Daylio|English|SAR|bin/g;

async function insertJournal(transaction) {
  const tagNames = ['العمل'];
  await addEntry(transaction, { title: 'عنوان', body: 'نص', moodScore: 4, tagNames });
  await addEntry(transaction, { body: 'ذكرى', day: '2026-02-12' });
  await saveGratitudeNote(transaction, { day: '2026-02-12', items: ['مطر', '', ''] });
  for (const score of [1, 2, 3])
    await addMoodLog(transaction, { score, note: 'ملاحظة', tagNames: score > 1 ? tagNames : [] });
  const { id } = await addEntry(transaction, { body: 'محذوفة' });
  await softDeleteRecord(transaction, { type: 'entry', id });
}

const tab = (name) => [t(`common.tabs.${name}`), 'tab'];
const button = (key) => [t(key), 'button'];

/** The controls to press, from Today, to reach each screen or sheet. */
const PATHS = {
  Today: [],
  'the tag sheet': [button('common.moods.5'), button('tags.newTag')],
  'a saved entry': [['عنوان', 'button']],
  'the entry menu': [['عنوان', 'button'], button('editor.menu')],
  'the entry editor': [['عنوان', 'button'], button('editor.edit')],
  'the date picker': [
    button('common.write'),
    [new RegExp(t('editor.changeDate', { date: '' })), 'button'],
  ],
  'the delete dialog': [['عنوان', 'button'], button('editor.menu'), button('editor.deleteEntry')],
  Gratitude: [button('gratitude.cardTitle')],
  'On This Day': [button('onThisDay.title')],
  'the Journal list': [tab('Journal')],
  'the mood filter': [tab('Journal'), button('mood.label')],
  'the tag filter': [tab('Journal'), button('tags.title')],
  'the Journal calendar': [tab('Journal'), [t('journal.views.calendar'), 'radio']],
  'the Journal year': [tab('Journal'), [t('journal.views.year'), 'radio']],
  'the Journal type filter': [tab('Journal'), button('journal.typeFilter')],
  Insights: [tab('Insights')],
  Settings: [tab('Settings')],
  'the Hijri adjustment': [tab('Settings'), button('settings.hijriOffset')],
  'the month names': [tab('Settings'), button('settings.monthNames')],
  Widgets: [tab('Settings'), button('widgets.title')],
  'the Premium sheet': [tab('Settings'), button('premium.title')],
  'Change passcode': [tab('Settings'), button('lock.changePasscode')],
  Tags: [tab('Settings'), button('tags.title')],
  'the tag editor': [tab('Settings'), button('tags.title'), button('tags.newTag')],
  Backup: [tab('Settings'), button('backup.title')],
  Restore: [tab('Settings'), button('backup.title'), button('backup.restore.title')],
  Export: [tab('Settings'), button('exporting.title')],
  Import: [tab('Settings'), button('importing.title')],
  'Recently deleted': [tab('Settings'), button('deleted.title')],
  Appearance: [tab('Settings'), button('appearance.title')],
  About: [tab('Settings'), button('about.title')],
};

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function getLabel(element) {
  return element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);
}

function listExposedElements(predicate) {
  return screen.root.findAll(
    (node) => typeof node.type === 'string' && predicate(node) && !isHiddenFromAccessibility(node),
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

async function followPath(screenName) {
  await openApp({ settings: { language: 'ar' }, seed: insertJournal });
  for (const [name, role] of PATHS[screenName]) await press(name, role);
}

describe('every control has a role and a label', () => {
  test.each(Object.keys(PATHS))('on %s', async (screenName) => {
    await followPath(screenName);

    expect(listControls()).not.toEqual([]);
    expect(listUnlabelledControls()).toEqual([]);
  });

  test('on the lock screen and its reset sheet', async () => {
    await launchApp(await createOnboardedDevice());
    expect(listUnlabelledControls()).toEqual([]);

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

// About is left out, because it lists licences in their own language.
test.each(Object.keys(PATHS).filter((name) => name !== 'About'))(
  'the Arabic interface has no Latin letter or digit on %s',
  async (screenName) => {
    await followPath(screenName);

    const texts = [...listExposedElements((node) => node.type === 'Text'), ...listControls()].map(
      getLabel,
    );

    expect(texts.filter((text) => /[a-z\d]/i.test(text.replace(LATIN_NAMES, '')))).toEqual([]);
  },
);

for (const screenName of Object.keys(PATHS).slice(1)) {
  testOnAndroid(`the back button leads from ${screenName} to Today`, async () => {
    await followPath(screenName);

    for (let pressCount = 0; pressCount < PATHS[screenName].length; pressCount += 1) {
      if (!screen.queryByText(t('mood.question'))) await pressBackButton();
    }

    expect(screen.getByText(t('mood.question'))).toBeVisible();
  });
}
