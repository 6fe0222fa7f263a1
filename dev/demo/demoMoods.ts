import { getWeekdayIndex } from '@/domain/day';
import { convertToHijri } from '@/domain/hijri';
import { getTimeOfDay, parseTimeOfDay, type Moment } from '@/domain/moment';
import { roundMoodScore, type MoodScore } from '@/domain/records';

const FRIDAY_INDEX = 5;
const RAMADAN_MONTH = 9;

interface Situation {
  isWeekend: boolean;
  hour: number;
}

/** Each starter activity's effect on the score, and its probability in a situation. */
const ACTIVITIES: [key: string, effect: number, getChance: (situation: Situation) => number][] = [
  ['work', -0.8, ({ isWeekend, hour }) => (!isWeekend && hour < 17 ? 0.55 : 0)],
  ['family', 1.2, ({ isWeekend, hour }) => (isWeekend || hour >= 17 ? 0.35 : 0.08)],
  ['friends', 0.5, ({ hour }) => (hour >= 17 ? 0.25 : 0.04)],
  ['study', -0.3, ({ hour }) => (hour >= 12 ? 0.1 : 0)],
  ['exercise', 0.6, ({ hour }) => (hour < 12 ? 0.3 : 0.03)],
  ['sleep', 0.1, ({ hour }) => (hour < 12 ? 0.15 : 0)],
  ['food', 0, ({ hour }) => (hour >= 12 ? 0.12 : 0)],
  ['reading', 0.3, ({ hour }) => (hour >= 21 ? 0.25 : 0)],
];

/** For each score, the feelings that it can come with. Neighboring scores share some. */
const FEELINGS: Record<MoodScore, string[]> = {
  1: ['anxious', 'tired', 'sad'],
  2: ['tired', 'stressed', 'hopeful'],
  3: ['tired', 'calm', 'hopeful', 'content'],
  4: ['calm', 'grateful', 'tired', 'hopeful', 'content'],
  5: ['grateful', 'calm', 'joyful'],
};

/** Returns a generator of fractions from 0 to 1 that depends only on `seed`. */
function createFractionGenerator(seed: number): () => number {
  let drawCount = 0;
  return () => {
    drawCount += 1;
    return Math.abs(Math.sin(seed * 12.9898 + drawCount * 78.233) * 43_758.5453) % 1;
  };
}

/** A score that follows its activities, Fridays, Ramadan and a slow drift, with the tags' starter keys. */
export function generateDemoMood(moment: Moment, dayOffset: number) {
  const { hour } = parseTimeOfDay(getTimeOfDay(moment));
  const weekdayIndex = getWeekdayIndex(moment.day);
  const situation = { isWeekend: weekdayIndex >= FRIDAY_INDEX, hour };
  const nextFraction = createFractionGenerator(dayOffset * 24 + hour);

  const activities = ACTIVITIES.filter(([, , getChance]) => nextFraction() < getChance(situation));
  const effects = [
    ...activities.map(([, effect]) => effect),
    weekdayIndex === FRIDAY_INDEX ? 0.9 : 0,
    convertToHijri(moment.day, 0).month === RAMADAN_MONTH ? 0.4 : 0,
    Math.cos(dayOffset / 4.5) * 0.3 + Math.cos(dayOffset / 19) * 0.25,
    nextFraction() - 0.5,
  ];
  const score = roundMoodScore(effects.reduce((sum, effect) => sum + effect, 3.35));

  const feelings = FEELINGS[score];
  // Half of the indexes are past the end, so half of the logs have no feeling.
  const feeling = feelings[Math.floor(nextFraction() * feelings.length * 2)];
  return { score, starterKeys: [...activities.map(([key]) => key), ...(feeling ? [feeling] : [])] };
}
