import { TEXT_LIMITS, type Tag } from './records';
import { normalizeSearchText } from './search';
import { countCharacters, sanitizeText } from './text';

export function cleanTagName(name: string): string {
  return sanitizeText(name).replace(/\s+/g, ' ').trim();
}

/** Two tags with the same normalized name are the same tag. */
export function normalizeTagName(name: string): string {
  return cleanTagName(normalizeSearchText(name));
}

export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  const normalizedName = normalizeTagName(name);
  return tags.find((tag) => normalizeTagName(tag.name) === normalizedName);
}

export type TagNameError = 'blank' | 'tooLong' | 'duplicate' | 'archivedDuplicate';

/** Returns null when `name` is valid and none of `otherTags` has it. */
export function findTagNameError(name: string, otherTags: Tag[]): TagNameError | null {
  if (normalizeTagName(name) === '') return 'blank';
  if (countCharacters(cleanTagName(name)) > TEXT_LIMITS.tagName) return 'tooLong';
  const duplicate = findTagByName(otherTags, name);
  if (!duplicate) return null;
  return duplicate.archived ? 'archivedDuplicate' : 'duplicate';
}

export function isValidTagName(name: string): boolean {
  return findTagNameError(name, []) === null;
}
