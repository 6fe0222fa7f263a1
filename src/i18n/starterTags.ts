import type { TFunction } from 'i18next';

import { FEELING_KEYS } from '@/domain/feelings';
import type { Tag } from '@/domain/records';

type StarterTag = Pick<Tag, 'name' | 'emoji' | 'kind' | 'starterKey'>;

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

export function listStarterTags(t: TFunction): StarterTag[] {
  const activities = STARTER_ACTIVITIES.map(([starterKey, emoji]): StarterTag => ({
    name: t(`onboarding.starterTags.${starterKey}`),
    emoji,
    kind: 'activity',
    starterKey,
  }));
  const feelings = FEELING_KEYS.map((starterKey): StarterTag => ({
    name: t(`tags.feelings.${starterKey}`),
    emoji: null,
    kind: 'feeling',
    starterKey,
  }));
  return [...activities, ...feelings];
}
