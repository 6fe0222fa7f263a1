import type { TFunction } from 'i18next';

import type { TagImpact } from '@/domain/insights';

export function classifyImpact(impact: number) {
  if (impact === 0) return 'neutral';
  return impact > 0 ? 'positive' : 'negative';
}

/** Names the first tag whose impact is significant, or says that there is no clear pattern. */
export function describeImpacts(t: TFunction, tagImpacts: TagImpact[]): string {
  const clearest = tagImpacts.find(({ isSignificant }) => isSignificant);
  if (!clearest) return t('insights.noPattern');
  const sentence = clearest.impact > 0 ? 'better' : 'lower';
  return t(`insights.impact.sentences.${sentence}`, { name: clearest.tag.name });
}
