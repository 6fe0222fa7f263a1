import type { ParseKeys } from 'i18next';

import { softDeleteRecord } from '@/db/deletion';
import { saveGratitudeNote } from '@/db/gratitude';
import type { Transaction } from '@/db/write';
import { createI18n } from '@/i18n/createI18n';

import { openApp, press } from './app';
import { addEntry, addMoodLog } from './records';

type Control = [name: string | RegExp, role: string];
type TabName = 'Journal' | 'Insights' | 'Settings';

export const { t } = createI18n('ar');

async function insertJournal(transaction: Transaction) {
  const tagNames = ['العمل'];
  await addEntry(transaction, { title: 'عنوان', body: 'نص', moodScore: 4, tagNames });
  await addEntry(transaction, { body: 'ذكرى', day: '2026-02-12' });
  await saveGratitudeNote(transaction, { day: '2026-02-12', items: ['مطر', '', ''] });
  for (const score of [1, 2, 3] as const)
    await addMoodLog(transaction, { score, note: 'ملاحظة', tagNames: score > 1 ? tagNames : [] });
  const { id } = await addEntry(transaction, { body: 'محذوفة' });
  await softDeleteRecord(transaction, { type: 'entry', id });
}

const tab = (name: TabName): Control => [t(`common.tabs.${name}`), 'tab'];
const button = (key: ParseKeys): Control => [t(key), 'button'];

/** The controls to press, from Today, to reach each screen or sheet. */
export const SCREEN_PATHS = {
  Today: [],
  'the tag sheet': [button('common.moods.5'), button('tags.newTag')],
  'a saved entry': [['عنوان', 'button']],
  'the entry menu': [['عنوان', 'button'], button('editor.menu')],
  'the entry editor': [['عنوان', 'button'], button('editor.edit')],
  'the date picker': [
    button('common.write'),
    [new RegExp(t('dates.changeDate', { date: '' })), 'button'],
  ],
  'the delete dialog': [['عنوان', 'button'], button('editor.menu'), button('editor.deleteEntry')],
  Gratitude: [button('gratitude.cardTitle')],
  'On This Day': [[new RegExp(t('onThisDay.title')), 'button']],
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
} satisfies Record<string, Control[]>;

/** Opens the screen in Arabic, on a journal with a record of each type. */
export async function openScreen(screenName: keyof typeof SCREEN_PATHS): Promise<void> {
  await openApp({ settings: { language: 'ar' }, seed: insertJournal });
  for (const [name, role] of SCREEN_PATHS[screenName]) await press(name, role);
}
