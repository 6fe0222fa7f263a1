import { calculateGratitudeChecksum } from './contentChecksum';
import { countDaysBetween, MIN_DAY, type DayKey } from './day';
import { TEXT_LIMITS, type GratitudeItems } from './records';
import { isBlank, isWithinLimit, sanitizeText } from './text';

export const GRATITUDE_ITEM_INDEXES = [0, 1, 2] as const;
export type GratitudeItemIndex = (typeof GRATITUDE_ITEM_INDEXES)[number];

/** The unsaved items of each day whose text differs from its stored note. */
export type GratitudeEdits = Record<DayKey, GratitudeItems>;

export interface GratitudeDraft {
  edits: GratitudeEdits;
  /** For each day, the checksum of the stored items that its edit started from, where known. */
  baseChecksums: Record<DayKey, number>;
}

export function hasEdits(edits: GratitudeEdits): boolean {
  return Object.keys(edits).length > 0;
}

/** Returns `draft` with `items` as the text of `day`. Text equal to `savedItems` is not an edit. */
export function applyGratitudeEdit(
  draft: GratitudeDraft,
  day: DayKey,
  items: GratitudeItems,
  savedItems: GratitudeItems,
): GratitudeDraft {
  const edits = { ...draft.edits, [day]: items };
  if (items.every((item, index) => item === savedItems[index])) delete edits[day];
  const baseChecksums = { ...draft.baseChecksums };
  if (!(day in draft.edits)) baseChecksums[day] = calculateGratitudeChecksum(savedItems);
  return { edits, baseChecksums };
}

/** Whether saving `items` would store what `savedItems` already holds. */
export function isEditCommitted(items: GratitudeItems, savedItems: GratitudeItems): boolean {
  return items.every((item, index) => sanitizeText(item).trim() === savedItems[index]);
}

export function hasClearedItem(items: GratitudeItems, savedItems: GratitudeItems): boolean {
  return GRATITUDE_ITEM_INDEXES.some((index) => isBlank(items[index]) && savedItems[index] !== '');
}

/** Returns `items` with each blank item replaced by the saved one. */
export function restoreClearedItems(
  items: GratitudeItems,
  savedItems: GratitudeItems,
): GratitudeItems {
  const restoreItem = (index: GratitudeItemIndex) =>
    isBlank(items[index]) ? savedItems[index] : items[index];
  return [restoreItem(0), restoreItem(1), restoreItem(2)];
}

export function areItemsWithinLimit(items: GratitudeItems): boolean {
  return items.every((item) => isWithinLimit(item, TEXT_LIMITS.gratitudeItem));
}

/** Each day takes the next three of `prompts`, wrapping around at the end. */
export function selectPrompt(
  prompts: string[],
  day: DayKey,
  itemIndex: GratitudeItemIndex,
): string | undefined {
  const offset = countDaysBetween(MIN_DAY, day) * GRATITUDE_ITEM_INDEXES.length + itemIndex;
  return prompts.at(offset % prompts.length);
}
