/** The feeling words that a journal starts with, each with the score that it usually goes with. */
export const FEELING_SCORES = {
  joyful: 5,
  excited: 5,
  proud: 4.5,
  grateful: 4.5,
  calm: 4,
  hopeful: 4,
  content: 3.5,
  bored: 3,
  confused: 3,
  tired: 2.5,
  stressed: 2,
  anxious: 1.5,
  sad: 1.5,
  angry: 1.5,
  lonely: 1.5,
} as const;

export type FeelingKey = keyof typeof FEELING_SCORES;

export const FEELING_KEYS = Object.keys(FEELING_SCORES) as FeelingKey[];

export function isFeelingKey(key: string | null): key is FeelingKey {
  return key !== null && Object.hasOwn(FEELING_SCORES, key);
}
