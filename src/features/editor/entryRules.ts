import { TEXT_LIMITS, type Entry } from '@/domain/records';
import { countCharacters, isBlank } from '@/domain/text';

export function canSaveEntry({ title, body }: Entry): boolean {
  return (
    !isBlank(body) &&
    countCharacters(title) <= TEXT_LIMITS.entryTitle &&
    countCharacters(body) <= TEXT_LIMITS.entryBody
  );
}

/** `savedEntry` is null for a new entry, whose date alone is not worth a draft or a question. */
export function hasEntryChanges(entry: Entry, savedEntry: Entry | null): boolean {
  const { title, body, moodScore, tagIds, moment } = entry;
  if (savedEntry === null) return !isBlank(title + body) || moodScore !== null || tagIds.length > 0;
  return (
    title !== savedEntry.title ||
    body !== savedEntry.body ||
    moodScore !== savedEntry.moodScore ||
    moment.timestamp !== savedEntry.moment.timestamp ||
    tagIds.length !== savedEntry.tagIds.length ||
    tagIds.some((tagId) => !savedEntry.tagIds.includes(tagId))
  );
}
