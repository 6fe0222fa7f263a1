import { z } from 'zod';

import { CALENDARS } from './calendar';
import { MIN_DAY } from './day';
import { MAX_ENTRY_PHOTO_COUNT } from './photos';
import { MOOD_SCORES, TAG_KINDS, TEXT_LIMITS } from './records';
import {
  COLOR_SCHEME_SETTINGS,
  DEFAULT_SETTINGS,
  DIGIT_SETS,
  HIJRI_OFFSETS,
  ICON_IDS,
  LANGUAGES,
  MONTH_NAME_SETS,
  THEME_IDS,
  type HijriAdjustment,
} from './settings';
import { isValidTagName } from './tags';
import { isBlank, isWithinLimit, sanitizeText } from './text';

/** Identifies a JSON file as an export of this app. */
export const EXPORT_FORMAT = 'maknun-journal';

/** Increment it for any change that the previous release would misread or refuse. */
export const EXPORT_FORMAT_VERSION = 2;

export const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** Formats `timestamp` as the export stores every instant: ISO 8601 in UTC, with milliseconds. */
export function formatInstant(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

function createTextSchema(maxCharacterCount: number) {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine((text) => isWithinLimit(text, maxCharacterCount));
}

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const instantSchema = z.iso.datetime({ offset: true });
const daySchema = z.iso.date().refine((day) => day >= MIN_DAY);
const utcOffsetSchema = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);
const gratitudeItemSchema = createTextSchema(TEXT_LIMITS.gratitudeItem);

const tagNameSchema = z.string().refine(isValidTagName);

/** The fields that an older export, another app or a new tag can lack. */
const optionalTagFieldsSchema = z.object({
  kind: z.enum(TAG_KINDS).default('activity'),
  starterKey: idSchema.nullable().default(null),
  /** Names before a rename, by which an import from another app still finds the tag. */
  formerNames: z.array(tagNameSchema).default([]),
  /** The ids of the tags that were merged into this one. */
  formerIds: z.array(idSchema).default([]),
});
export const TAG_DEFAULTS = optionalTagFieldsSchema.parse({});

const tagSchema = optionalTagFieldsSchema.extend({
  id: idSchema,
  name: tagNameSchema,
  emoji: createTextSchema(TEXT_LIMITS.tagEmoji).nullable(),
  archived: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

const moodLogSchema = z.object({
  id: idSchema,
  loggedAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  /** The local day of `loggedAt` at `utcOffsetMinutes`. */
  day: daySchema,
  score: z.literal(MOOD_SCORES),
  tagIds: z.array(idSchema),
  note: createTextSchema(TEXT_LIMITS.moodNote).nullable(),
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

/** The fields that an older export, another app or a new entry can lack. */
const optionalEntryFieldsSchema = z.object({
  isFavorite: z.boolean().default(false),
  /** In display order. The bytes are outside the JSON. */
  photoIds: z
    .array(idSchema)
    .max(MAX_ENTRY_PHOTO_COUNT)
    .refine((ids) => ids.every((id, index) => ids.indexOf(id) === index))
    .default([]),
});
export const ENTRY_DEFAULTS = optionalEntryFieldsSchema.parse({});

const entryFieldsSchema = optionalEntryFieldsSchema.extend({
  id: idSchema,
  /** The date and time that the user gave the entry. `createdAt` is when it was first saved. */
  writtenAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  /** The local day of `writtenAt` at `utcOffsetMinutes`. */
  entryDate: daySchema,
  title: createTextSchema(TEXT_LIMITS.entryTitle),
  body: createTextSchema(TEXT_LIMITS.entryBody),
  /** The log in `moodLogs` that this entry owns. */
  moodLogId: idSchema.nullable(),
  tagIds: z.array(idSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

const entrySchema = entryFieldsSchema.refine(
  ({ body, photoIds }) => photoIds.length > 0 || !isBlank(body),
  { path: ['body'] },
);

const gratitudeNoteSchema = z.object({
  id: idSchema,
  day: daySchema,
  items: z
    .tuple([gratitudeItemSchema, gratitudeItemSchema, gratitudeItemSchema])
    .refine((items) => !items.every(isBlank)),
  updatedAt: instantSchema,
});

function isAscendingByMonth(adjustments: HijriAdjustment[]): boolean {
  const monthNumbers = adjustments.map(({ year, month }) => year * 12 + month);
  return monthNumbers.every((monthNumber, index) => monthNumber > (monthNumbers[index - 1] ?? 0));
}

const hijriAdjustmentSchema = z.object({
  year: z.int().min(1).max(9999),
  month: z.int().min(1).max(12),
  offset: z.literal(HIJRI_OFFSETS),
});

/** The settings that move with the journal. Lock settings belong to one phone. */
export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES),
  hijriOffset: z.literal(HIJRI_OFFSETS),
  hijriAdjustments: z.array(hijriAdjustmentSchema).refine(isAscendingByMonth).default([]),
  primaryCalendar: z.enum(CALENDARS),
  arabicDigits: z.enum(DIGIT_SETS).default(DEFAULT_SETTINGS.arabicDigits),
  monthNameSet: z.enum(MONTH_NAME_SETS).nullable().default(DEFAULT_SETTINGS.monthNameSet),
  faithPromptsOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  colorScheme: z.enum(COLOR_SCHEME_SETTINGS).default(DEFAULT_SETTINGS.colorScheme),
  themeId: z.enum(THEME_IDS),
  iconId: z.enum(ICON_IDS),
});

/** Informative only: an import never reads Premium from a file. */
const purchaseSchema = z.object({
  productId: z.string(),
  state: z.enum(['none', 'pending', 'owned']),
  verifiedAt: instantSchema.nullable(),
});

/** The two fields that every version of the format has. */
export const exportSignatureSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  formatVersion: z.int().positive(),
});

const exportHeaderSchema = exportSignatureSchema.extend({
  formatVersion: z.literal(EXPORT_FORMAT_VERSION),
  exportedAt: instantSchema,
  settings: preferencesSchema,
  purchase: purchaseSchema,
});

/** `moodLogs` and `entries` include soft-deleted records. */
export const journalExportSchema = exportHeaderSchema.extend({
  tags: z.array(tagSchema),
  moodLogs: z.array(moodLogSchema),
  entries: z.array(entrySchema),
  gratitudeNotes: z.array(gratitudeNoteSchema),
});

export type ExportedTag = z.infer<typeof tagSchema>;
export type ExportedMoodLog = z.infer<typeof moodLogSchema>;
export type ExportedEntry = z.infer<typeof entrySchema>;
export type ExportedGratitudeNote = z.infer<typeof gratitudeNoteSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type ExportHeader = z.infer<typeof exportHeaderSchema>;
export type JournalExport = z.infer<typeof journalExportSchema>;
export type ExportedRecords = Omit<JournalExport, keyof ExportHeader>;
