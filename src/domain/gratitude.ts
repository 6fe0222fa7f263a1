import { countDaysBetween, MIN_DAY, type DayKey } from './day';
import { TEXT_LIMITS, type GratitudeItems } from './records';
import { isWithinLimit } from './text';

export const GRATITUDE_ITEM_INDEXES = [0, 1, 2] as const;
export type GratitudeItemIndex = (typeof GRATITUDE_ITEM_INDEXES)[number];

/** The unsaved items of each day whose text differs from its stored note. */
export type GratitudeEdits = Record<DayKey, GratitudeItems>;

/** Returns `edits` with `items` as the text of `day`. Text equal to `savedItems` is not an edit. */
export function applyGratitudeEdit(
  edits: GratitudeEdits,
  day: DayKey,
  items: GratitudeItems,
  savedItems: GratitudeItems,
): GratitudeEdits {
  const nextEdits = { ...edits, [day]: items };
  if (items.every((item, index) => item === savedItems[index])) delete nextEdits[day];
  return nextEdits;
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
