import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

const SEARCH_WORDS = { ar: 'الساحة', en: 'yard' };
const CURRENT_YEAR = /1448|١٤٤٨/;
const RESULT_COUNT = /\d results?$|نتيجة|نتائج/;
const TIME_OF_DAY = /[\d٠-٩]:[\d٠-٩]/;

async function waitUntilLoaded(page: Page) {
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

export const scenes: Scene[] = [
  {
    name: 'journal',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, language, pressControl, fill, unlock, openTab }, capture) {
      await unlock();
      await openTab('Journal');
      await waitUntilLoaded(page);
      await capture('1-list');
      await fill(t('journal.search'), SEARCH_WORDS[language]);
      await page.getByText(RESULT_COUNT).waitFor();
      await waitUntilLoaded(page);
      await capture('2-search');
      await pressControl(t('mood.label'));
      await pressControl(t('common.moods.4'), 'checkbox');
      await pressControl(t('common.moods.5'), 'checkbox');
      await capture('3-mood-filter');
      await pressControl(t('common.done'));
      await capture('4-no-match');
      await pressControl(t('tags.title'));
      await pressControl(t('onboarding.starterTags.family'), 'checkbox');
      await capture('5-tag-filter');
    },
  },
  {
    name: 'journal-rereading',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await openTab('Journal');
      await page.getByRole('button', { name: CURRENT_YEAR }).first().click();
      await capture('1-month-picker');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^(Rajab|رجب)$/ })
        .click();
      await waitUntilLoaded(page);
      await capture('2-earlier-month');
      await pressControl(t('journal.favoritesOnly'), 'checkbox');
      await capture('3-no-favorites');
      await pressControl(t('journal.favoritesOnly'), 'checkbox');
      await pressControl(t('journal.typeFilter'));
      await pressControl(t('journal.types.entry'), 'checkbox');
      await capture('4-type-filter');
      await pressControl(t('common.done'));
      await page.getByRole('button', { name: TIME_OF_DAY }).first().click();
      await pressControl(t('journal.adjacentEntry.older'));
      await capture('5-older-entry');
      await pressControl(t('editor.favorite'), 'checkbox');
      await pressControl(t('common.back'));
      await pressControl(t('journal.favoritesOnly'), 'checkbox');
      await waitUntilLoaded(page);
      await capture('6-favorites');
    },
  },
  {
    name: 'year',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await openTab('Journal');
      await pressControl(t('journal.views.year'), 'radio');
      await capture('1-current-year');
      await page
        .getByRole('img', { name: t('common.moods.5') })
        .last()
        .scrollIntoViewIfNeeded();
      await capture('2-legend');
    },
  },
  {
    name: 'calendar',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await openTab('Journal');
      await pressControl(t('journal.views.calendar'), 'radio');
      await waitUntilLoaded(page);
      await capture('1-current-month');
      await page.getByRole('radio', { name: /^(3 Ramadan|٣ رمضان)/ }).click();
      await capture('2-selected-day');
      await pressControl(t('journal.previous.month'));
      await capture('3-previous-month');
      await page.getByRole('button', { name: CURRENT_YEAR }).first().click();
      await capture('4-month-picker');
    },
  },
  {
    name: 'journal-empty',
    options: { journal: 'empty', now: '2026-12-09T08:00:00+03:00' },
    isMain: true,
    async run({ t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await openTab('Journal');
      await capture('1-list');
      await pressControl(t('journal.views.calendar'), 'radio');
      await capture('2-calendar');
      await pressControl(t('journal.views.year'), 'radio');
      await capture('3-year');
    },
  },
  {
    name: 'on-this-day',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, pressControl, unlock }, capture) {
      await unlock();
      await page.getByRole('button', { name: t('onThisDay.title') }).scrollIntoViewIfNeeded();
      await capture('1-card');
      await pressControl(t('onThisDay.title'));
      await capture('2-hijri');
      await pressControl(t('common.calendars.gregorian'), 'radio');
      await capture('3-gregorian');
      await page.evaluate(() => window.services.clock.setDateTime('2020-02-12T12:00:00+03:00'));
      await page.getByText(t('onThisDay.emptyTitle')).waitFor();
      await capture('4-empty');
    },
  },
];
