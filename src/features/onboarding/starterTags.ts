import type { TFunction } from 'i18next';

import type { TagContent } from '@/db/tags';
import { FEELING_KEYS } from '@/domain/feelings';

const STARTER_ACTIVITIES = [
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
  const activities = STARTER_ACTIVITIES.map(([starterKey, emoji]): TagContent => ({
    name: t(`onboarding.starterTags.${starterKey}`),
    emoji,
    kind: 'activity',
    starterKey,
  }));
  const feelings = FEELING_KEYS.map((starterKey): TagContent => ({
    name: t(`tags.feelings.${starterKey}`),
    emoji: null,
    kind: 'feeling',
    starterKey,
  }));
  return [...activities, ...feelings];
}
