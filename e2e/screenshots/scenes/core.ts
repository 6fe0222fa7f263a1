import { openDemoMoodLog } from '../demoRecords';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'onboarding',
    options: {},
    isMain: true,
    async run({ page, t, language, pressControl, enterPasscode }, capture) {
      await pressControl(t(`common.languages.${language}`), 'radio');
      await capture('1-welcome');
      await pressControl(t('onboarding.start'));
      await capture('2-passcode');
      await enterPasscode('123456');
      await enterPasscode('123456');
      await capture('3-biometrics');
      await pressControl(t('onboarding.biometrics.enable'));
      await page.evaluate(() => (window.services.reminders.requestResult = 'denied'));
      await pressControl(t('reminders.title'), 'switch');
      await capture('4-reminder-denied');
      await pressControl(t('onboarding.finish'));
      await page.getByText(t('today.emptyTitle')).waitFor();
      await capture('5-empty-today');
      await page.evaluate(() => window.services.appState.setStatus('inactive'));
      await capture('6-cover');
      await page.evaluate(() => window.services.appState.setStatus('background'));
      await capture('7-biometric-lock');
    },
  },
  {
    name: 'today',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, pressControl, fill, unlock, openTab }, capture) {
      await page.getByText(t('lock.enterPasscode'), { exact: true }).waitFor();
      await capture('1-lock');
      await unlock();
      await capture('2-records');
      await pressControl(t('common.moods.4'));
      await capture('3-tag-sheet');
      await pressControl(t('common.done'));
      await pressControl(t('onboarding.starterTags.family'));
      await capture('4-entry');
      await pressControl(t('editor.menu'));
      await pressControl(t('editor.deleteEntry'));
      await capture('5-delete-dialog');
      await pressControl(t('common.delete'));
      await capture('6-undo-toast');
      await pressControl(t('common.undo'));
      await pressControl(t('common.write'));
      await capture('7-new-entry');
      await fill(t('editor.title'), t('onboarding.tagline').repeat(9));
      await pressControl(t('common.close'));
      await capture('8-discard-dialog');
      await pressControl(t('common.discard'));
      await openTab('Settings');
      await capture('9-settings');
    },
  },
  {
    name: 'editing',
    options: { journal: 'demo' },
    async run({ page, t, pressControl, fill, unlock }, capture) {
      await unlock();
      await openDemoMoodLog(page);
      await capture('1-mood-log');
      await pressControl(t('tags.newTag'));
      await fill(t('mood.note'), `${t('onboarding.tagline')} `.repeat(20));
      await capture('2-long-note');
      await fill(t('mood.note'), '');
      await pressControl(t('common.done'));
      await pressControl(t('common.write'));
      await fill(t('editor.body'), t('onboarding.tagline'));
      await pressControl(t('tags.title'));
      await capture('3-entry-tags');
      await page.getByText(t('common.draft.saved')).waitFor();
      await page.reload();
      await unlock();
      await capture('4-draft-card');
    },
  },
  {
    name: 'settings',
    options: { journal: 'empty', now: '2026-12-09T08:00:00+03:00' },
    isMain: true,
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await capture('1-longest-date');
      await openTab('Settings');
      await pressControl(t('settings.hijriOffset'));
      await capture('2-hijri-offset');
      await pressControl(t('common.close'));
      await page.getByText(t('about.title')).scrollIntoViewIfNeeded();
      await capture('3-end');
      await pressControl(t('lock.changePasscode'));
      await capture('4-change-passcode');
    },
  },
];
