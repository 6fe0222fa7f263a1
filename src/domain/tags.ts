import { normalizeUnicode } from '@/lib/normalizeUnicode';

import { TEXT_LIMITS, type Tag } from './records';
import { countCharacters, sanitizeText } from './text';

/** Invisible characters, tatweel and Arabic vowel marks. Hamza and madda are part of a letter. */
const IGNORED_CHARACTERS =
  /[\p{Default_Ignorable_Code_Point}\u0610-\u061a\u0640\u064b-\u0652\u0656-\u065f\u0670\u06d6-\u06ed]/gu;

export function cleanTagName(name: string): string {
  return sanitizeText(name).replace(/\s+/g, ' ').trim();
}

/** Two tags with the same normalized name are the same tag. A change here needs a migration. */
export function normalizeTagName(name: string): string {
  const letters = normalizeUnicode(
    normalizeUnicode(name, 'NFKD').replace(IGNORED_CHARACTERS, ''),
    'NFC',
  );
  return cleanTagName(letters).toLowerCase();
}

export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  const normalizedName = normalizeTagName(name);
  return tags.find((tag) => normalizeTagName(tag.name) === normalizedName);
}

export type TagNameError = 'blank' | 'tooLong' | 'duplicate' | 'archivedDuplicate';

/** Returns null when `name` is valid and none of `otherTags` has it. */
export function findTagNameError(name: string, otherTags: Tag[]): TagNameError | null {
  // First, because normalizing a long run of diacritics takes quadratic time.
  if (countCharacters(cleanTagName(name)) > TEXT_LIMITS.tagName) return 'tooLong';
  if (normalizeTagName(name) === '') return 'blank';
  const duplicate = findTagByName(otherTags, name);
  if (!duplicate) return null;
  return duplicate.archived ? 'archivedDuplicate' : 'duplicate';
}

export function isValidTagName(name: string): boolean {
  return findTagNameError(name, []) === null;
}
