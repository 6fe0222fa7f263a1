import { createDailyReminder } from '@/features/reminders/dailyReminder';
import { createI18n } from '@/i18n/createI18n';

import { createFakeClock } from '../../../dev/fakes/clock';

function createReminderAt(now: string, { timeZone = 'Asia/Riyadh', language = 'en' } = {}) {
  const clock = createFakeClock();
  clock.setTimeZone(timeZone);
  clock.setDateTime(now);
  return createDailyReminder(clock, '21:00', createI18n(language).t);
}

test.each([
  ['before', '2027-02-12T20:59:00+03:00', '2027-02-12T21:00:00+03:00'],
  ['at', '2027-02-12T21:00:00+03:00', '2027-02-13T21:00:00+03:00'],
  ['after', '2027-02-12T23:30:00+03:00', '2027-02-13T21:00:00+03:00'],
])('%s the reminder time, the first occurrence is in the future', (_case, now, expectedTime) => {
  expect(createReminderAt(now).firstTimestamp).toBe(Date.parse(expectedTime));
});

test('the first occurrence keeps its local time across a daylight saving change', () => {
  const reminder = createReminderAt('2025-04-24T22:00:00+02:00', { timeZone: 'Africa/Cairo' });

  expect(reminder.firstTimestamp).toBe(Date.parse('2025-04-25T21:00:00+03:00'));
});

test.each([
  ['en', /journal|diary|mood|feel|writ|entr|streak|gratitude|maknun/i],
  ['ar', /يوميات|مذكر|مزاج|شعور|كتاب|اكتب|تدوين|امتنان|مكنون/],
])('the %s text reveals nothing about a journal or mood', (language, revealingWords) => {
  const { title, body, channelName } = createReminderAt('2027-02-12T12:00:00Z', { language });

  expect([title, body, channelName].join(' ')).not.toMatch(revealingWords);
});
