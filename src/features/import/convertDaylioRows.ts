import {
  ENTRY_DEFAULTS,
  formatInstant,
  TAG_DEFAULTS,
  type ExportedTag,
  type ExportedRecords,
} from '@/domain/exportFormat';
import type { MoodScore } from '@/domain/records';
import { cleanTagName, normalizeTagName } from '@/domain/tags';
import { createBatchRunner, type ProgressListener } from '@/lib/batches';
import { encodeHex } from '@/lib/hex';
import { resolveLocalTime } from '@/services/clock';
import type { Cryptography } from '@/services/cryptography';
import type { Services } from '@/services/services';

import { arrangeDaylioText } from './daylioText';
import type { DaylioRow } from './parseDaylioCsv';

export type ConversionServices = Pick<Services, 'clock' | 'cryptography'>;

/** A mood label that is not one of Daylio's defaults. */
export interface UnknownMood {
  label: string;
  moodLogIds: string[];
}

export interface DaylioConversion {
  /** The logs of `unknownMoods` have a provisional score until `applyMoodScores` replaces it. */
  records: ExportedRecords;
  unknownMoods: UnknownMood[];
  /** Activities that cannot be a tag name, and are kept in the text of their rows. */
  untaggedActivities: string[];
}

const BATCH_SIZE = 500;
const PROVISIONAL_SCORE: MoodScore = 3;
const DEFAULT_SCORES = new Map<string, MoodScore>([
  ['rad', 5],
  ['good', 4],
  ['meh', 3],
  ['bad', 2],
  ['awful', 1],
]);

function normalizeLabel(label: string): string {
  return label.normalize('NFKC').toLowerCase();
}

function formatUuidV8(bytes: Uint8Array): string {
  return encodeHex(bytes).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-8$3-8$4-$5');
}

/**
 * Daylio rows have no id, so ids are derived from the content, and from the occurrence number among
 * identical rows. Changing this derivation makes a repeated import add every row again.
 */
function createRowIdSource(cryptography: Cryptography) {
  const occurrenceCounts = new Map<string, number>();
  return async ({ day, time, moodLabel, activities, title, note }: DaylioRow) => {
    const activityNames = activities.map(normalizeLabel).sort();
    const key = JSON.stringify([day, time, normalizeLabel(moodLabel), activityNames, title, note]);
    const occurrenceNumber = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceNumber);
    const digest = await cryptography.digestSha256(
      new TextEncoder().encode(`${key}${occurrenceNumber}`),
    );
    return {
      moodLogId: formatUuidV8(digest.subarray(0, 16)),
      entryId: formatUuidV8(digest.subarray(16)),
    };
  };
}

function createTagCollector({ clock, cryptography }: ConversionServices) {
  const now = formatInstant(clock.getTimestamp());
  const tagsByName = new Map<string, ExportedTag>();
  return {
    listTags: () => [...tagsByName.values()],
    resolveTagId(name: string): string {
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
    },
  };
}

/** Daylio stores no time zone, so each time is read in the current zone of the device. */
export async function convertDaylioRows(
  rows: DaylioRow[],
  services: ConversionServices,
  onProgress?: ProgressListener,
): Promise<DaylioConversion> {
  const deriveRowIds = createRowIdSource(services.cryptography);
  const { listTags, resolveTagId } = createTagCollector(services);
  const records: ExportedRecords = { tags: [], moodLogs: [], entries: [], gratitudeNotes: [] };
  const unknownMoods = new Map<string, UnknownMood>();
  const untaggedActivities = new Set<string>();

  function resolveScore(label: string, moodLogId: string): MoodScore {
    const key = normalizeLabel(label);
    const defaultScore = DEFAULT_SCORES.get(key);
    if (defaultScore) return defaultScore;
    const unknownMood = unknownMoods.get(key) ?? { label, moodLogIds: [] };
    unknownMood.moodLogIds.push(moodLogId);
    unknownMoods.set(key, unknownMood);
    return PROVISIONAL_SCORE;
  }

  async function convertRow(row: DaylioRow) {
    const { moodLogId, entryId } = await deriveRowIds(row);
    const text = arrangeDaylioText(row);
    const { timestamp, utcOffsetMinutes } = resolveLocalTime(services.clock, row.day, row.time);
    const instant = formatInstant(timestamp);
    const tagIds = text.tagNames.map(resolveTagId);
    const commonFields = { utcOffsetMinutes, tagIds, updatedAt: instant, deletedAt: null };

    text.untaggedActivities.forEach((activity) => untaggedActivities.add(activity));
    records.moodLogs.push({
      ...commonFields,
      id: moodLogId,
      loggedAt: instant,
      day: row.day,
      score: resolveScore(row.moodLabel, moodLogId),
      note: text.isEntry || text.body === '' ? null : text.body,
    });
    if (!text.isEntry) return;
    records.entries.push({
      ...commonFields,
      ...ENTRY_DEFAULTS,
      id: entryId,
      writtenAt: instant,
      entryDate: row.day,
      title: text.title,
      body: text.body,
      moodLogId,
      createdAt: instant,
    });
  }

  await createBatchRunner(rows.length, onProgress)(rows, BATCH_SIZE, async (batch) => {
    for (const row of batch) await convertRow(row);
  });
  return {
    records: { ...records, tags: listTags() },
    unknownMoods: [...unknownMoods.values()],
    untaggedActivities: [...untaggedActivities],
  };
}

/** Throws when `scoresByLabel` lacks a label of `unknownMoods`. */
export function applyMoodScores(
  { records, unknownMoods }: DaylioConversion,
  scoresByLabel: ReadonlyMap<string, MoodScore>,
): ExportedRecords {
  const scoresById = new Map<string, MoodScore>();
  for (const [index, { label, moodLogIds }] of unknownMoods.entries()) {
    const score = scoresByLabel.get(label);
    if (!score) throw new Error(`scoresByLabel has no score for unknownMoods[${index}].`);
    for (const id of moodLogIds) scoresById.set(id, score);
  }
  const moodLogs = records.moodLogs.map((moodLog) => ({
    ...moodLog,
    score: scoresById.get(moodLog.id) ?? moodLog.score,
  }));
  return { ...records, moodLogs };
}
