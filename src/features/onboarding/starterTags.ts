import type { TFunction } from 'i18next';

import type { TagContent } from '@/db/tags';

const STARTER_TAGS = [
  ['work', '💼'],
  ['family', '🏡'],
  ['friends', '☕'],
  ['study', '📚'],
  ['exercise', '🏃'],
  ['sleep', '😴'],
  ['food', '🍲'],
  ['reading', '📖'],
  ['travel', '✈️'],
  ['health', '🌿'],
] as const;

export function listStarterTags(t: TFunction): TagContent[] {
  return STARTER_TAGS.map(([key, emoji]) => ({ name: t(`onboarding.starterTags.${key}`), emoji }));
}
