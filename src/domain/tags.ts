import { TEXT_LIMITS, type Tag } from './records';
import { normalizeSearchText } from './search';
import { countCharacters, sanitizeText } from './text';

export function cleanTagName(name: string): string {
  return sanitizeText(name).replace(/\s+/g, ' ').trim();
}

/** Two tags with the same normalized name are the same tag. */
export function normalizeTagName(name: string): string {
  return normalizeSearchText(cleanTagName(name));
}

export function isValidTagName(name: string): boolean {
  return (
    normalizeTagName(name) !== '' && countCharacters(cleanTagName(name)) <= TEXT_LIMITS.tagName
  );
}

export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  const normalizedName = normalizeTagName(name);
  return tags.find((tag) => normalizeTagName(tag.name) === normalizedName);
}
