import type { TagSummary } from '@/domain/insights';

export function formatTagLabel({ emoji, name }: Pick<TagSummary, 'emoji' | 'name'>): string {
  return emoji ? `${emoji} ${name}` : name;
}
