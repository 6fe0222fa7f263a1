import { getTimeOfDay, type Moment } from '@/domain/moment';
import { TEXT_LIMITS, type EntryContent } from '@/domain/records';
import { isBlank, isWithinLimit, sanitizeText } from '@/domain/text';

export type ValidationError = 'titleTooLong' | 'bodyTooLong' | 'blankBody';

/** Returns the reason why the entry cannot be saved, or null when it can. */
export function validateEntry(
  { title, body, photoIds }: EntryContent,
  savedEntry: EntryContent | null,
): ValidationError | null {
  if (!isWithinLimit(title, TEXT_LIMITS.entryTitle)) return 'titleTooLong';
  if (!isWithinLimit(body, TEXT_LIMITS.entryBody)) return 'bodyTooLong';
  // Only an import creates an entry without text, and it stays editable.
  const canOmitBody = savedEntry !== null && isBlank(savedEntry.body) && photoIds.length > 0;
  return isBlank(body) && !canOmitBody ? 'blankBody' : null;
}

export function hasEntryText({ title, body }: EntryContent): boolean {
  return !isBlank(body) || !isBlank(title);
}

/** Compares at the resolution of the pickers, which drop seconds and the UTC offset. */
function isSameLocalMinute(first: Moment, second: Moment): boolean {
  return first.day === second.day && getTimeOfDay(first) === getTimeOfDay(second);
}

/** `savedEntry` is null for a new entry, whose date alone is not worth a draft or a question. */
export function hasEntryChanges(entry: EntryContent, savedEntry: EntryContent | null): boolean {
  const { title, body, moodScore, tagIds, photoIds, moment } = entry;
  if (savedEntry === null) {
    return hasEntryText(entry) || moodScore !== null || tagIds.length > 0 || photoIds.length > 0;
  }
  return (
    title !== savedEntry.title ||
    body !== savedEntry.body ||
    moodScore !== savedEntry.moodScore ||
    !isSameLocalMinute(moment, savedEntry.moment) ||
    photoIds.join() !== savedEntry.photoIds.join() ||
    tagIds.length !== savedEntry.tagIds.length ||
    tagIds.some((tagId) => !savedEntry.tagIds.includes(tagId))
  );
}

/** Whether saving `draft` would store what `savedEntry` already holds. */
export function isDraftCommitted(draft: EntryContent, savedEntry: EntryContent): boolean {
  const storedText = { title: sanitizeText(draft.title).trim(), body: sanitizeText(draft.body) };
  return !hasEntryChanges({ ...draft, ...storedText }, savedEntry);
}
