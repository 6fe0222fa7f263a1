import { formatInstant, TAG_DEFAULTS, type ExportedTag } from '@/domain/exportFormat';
import { cleanTagName, normalizeTagName } from '@/domain/tags';
import { memoize } from '@/lib/memoize';

import type { SourceServices } from '../sources/importSource';

/** Creates one tag for each distinct name. The merge matches it to a stored tag by that name. */
export function createTagCollector({ clock, cryptography }: SourceServices) {
  const now = formatInstant(clock.getTimestamp());
  const tagsByName = new Map<string, ExportedTag>();

  function resolveTagId(name: string): string {
    const normalizedName = normalizeTagName(name);
    const tag = tagsByName.get(normalizedName) ?? {
      ...TAG_DEFAULTS,
      id: cryptography.createUuid(),
      name: cleanTagName(name),
      emoji: null,
      archived: false,
      createdAt: now,
      updatedAt: now,
    };
    tagsByName.set(normalizedName, tag);
    return tag.id;
  }

  return { listTags: () => [...tagsByName.values()], resolveTagId: memoize(resolveTagId) };
}
