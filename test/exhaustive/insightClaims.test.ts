import { addScoreTotals, analyzeRhythm, calculateTagImpacts, DAY_PARTS } from '@/domain/insights';
import { MOOD_SCORES } from '@/domain/records';
import { groupItems } from '@/lib/groupItems';

import { createRandom } from '../../bench/random';

const JOURNAL_COUNT = 200;
const MAX_FALSE_CLAIM_COUNT = 10;
const MIN_DETECTION_COUNT = 180;
const TAG_IDS = Array.from({ length: 20 }, (_, index) => index);

const SKEWED_SCORES = [1, 2, 3, 3, ...Array(10).fill(4), ...Array(6).fill(5)];

/** Each returns a score that depends on no tag, weekday or time. `dayValue` is 0 to 2, drawn daily. */
const RANDOM_SCORES = {
  uniform: (random) => 1 + random.nextInteger(5),
  skewed: (random) => SKEWED_SCORES[random.nextInteger(SKEWED_SCORES.length)],
  'alike within a day': (random, { dayValue }) => 1 + dayValue + random.nextInteger(3),
};

/** Tag 0 is on all the logs of a day or on none, as travel is. The others are drawn for each log. */
function generateLogs(random, { dayCount, logsPerDay }, getScore) {
  return Array.from({ length: dayCount }).flatMap((_, dayIndex) => {
    const dayValue = random.nextInteger(3);
    const dayTagIds = random.nextInteger(5) === 0 ? [0] : [];
    return Array.from({ length: logsPerDay }, () => {
      const logTagIds = [1, 2].map(() => random.pickItem(TAG_IDS.slice(1)));
      const log = {
        dayIndex,
        dayValue,
        weekdayIndex: dayIndex % 7,
        dayPart: DAY_PARTS[random.nextInteger(DAY_PARTS.length)],
        tagIds: [...dayTagIds, ...logTagIds],
      };
      return { ...log, logCount: 1, scoreSum: getScore(random, log) };
    });
  });
}

function analyzeLogs(logs) {
  const mean = addScoreTotals(logs).scoreSum / logs.length;
  const days = [...groupItems(logs, (log) => log.dayIndex).values()].map(addScoreTotals);
  const population = {
    scoreCounts: Object.fromEntries(
      MOOD_SCORES.map((score) => [score, logs.filter((log) => log.scoreSum === score).length]),
    ),
    dailySquaredDeviation: days.reduce(
      (sum, day) => sum + (day.scoreSum - day.logCount * mean) ** 2,
      0,
    ),
  };
  const tagTotals = TAG_IDS.map((id) => ({
    id,
    ...addScoreTotals(logs.filter((log) => log.tagIds.includes(id))),
  }));
  return {
    tagClaim: calculateTagImpacts(tagTotals, population).find((impact) => impact.isSignificant),
    patterns: analyzeRhythm(logs, population).patterns,
  };
}

function analyzeJournals(size, getScore) {
  const random = createRandom();
  return Array.from({ length: JOURNAL_COUNT }, () =>
    analyzeLogs(generateLogs(random, size, getScore)),
  );
}

describe.each(Object.keys(RANDOM_SCORES))('of 200 journals whose random scores are %s', (name) => {
  test.each([
    { dayCount: 7, logsPerDay: 8 },
    { dayCount: 30, logsPerDay: 1 },
    { dayCount: 30, logsPerDay: 3 },
    { dayCount: 90, logsPerDay: 3 },
    { dayCount: 365, logsPerDay: 2 },
  ])('with $logsPerDay logs on $dayCount days, at most 10 get a claim on each card', (size) => {
    const journals = analyzeJournals(size, RANDOM_SCORES[name]);

    const claimCounts = [
      journals.filter(({ tagClaim }) => tagClaim).length,
      journals.filter(({ patterns }) => patterns.length > 0).length,
    ];

    expect(Math.max(...claimCounts)).toBeLessThanOrEqual(MAX_FALSE_CLAIM_COUNT);
  });
});

describe('an effect of one point in 90 days of 3 logs is found in at least 180 of 200 journals', () => {
  test.each([
    ['a tag', (log) => log.tagIds.includes(1), ({ tagClaim }) => tagClaim?.tag.id === 1],
    [
      'a weekday',
      (log) => log.weekdayIndex === 5,
      ({ patterns }) => patterns.some((pattern) => pattern.weekdayIndex === 5),
    ],
    [
      'a part of the day',
      (log) => log.dayPart === 'evening',
      ({ patterns }) => patterns.some((pattern) => pattern.dayPart === 'evening'),
    ],
  ])('on %s', (_name, hasEffect, isFound) => {
    const getScore = (random, log) => 1 + random.nextInteger(4) + Number(hasEffect(log));

    const journals = analyzeJournals({ dayCount: 90, logsPerDay: 3 }, getScore);

    expect(journals.filter(isFound).length).toBeGreaterThanOrEqual(MIN_DETECTION_COUNT);
  });
});
