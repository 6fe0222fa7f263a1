import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { ExportedTag } from '@/domain/exportFormat';
import { normalizeTagName } from '@/domain/tags';
import { groupItems } from '@/lib/groupItems';
import type { SqlExecutor } from '@/services/databaseFile';

import {
  getDay,
  getMainRow,
  getTimestamp,
  IS_LISTED,
  listTexts,
  selectVersions,
  type Version,
} from './versions';

const PAGE_SIZE = 1_000;

/** A row without an id of its own gets a version 8 UUID from its content, which a rename changes. */
const DERIVED_ID = /^.{8}-.{4}-8/;
const HAS_DERIVED_ID = `id LIKE '________-____-8%'`;

const MARKUP_OR_NON_ALPHANUMERIC = /&#?\w{1,8};|<\/?\w{1,8}\s?\/?>|[^\p{L}\p{N}]/gu;

type PairListener = (version: Version, stored: Version) => void;

/** Returns null for a version that this key must not pair. */
type KeyBuilder = (version: Version, isStored: boolean) => string | null;

/** An import sets `updatedAt` to the record's own time, and a later one adds a millisecond. */
export function isUneditedImport(version: Version): boolean {
  const editTimestamp = Date.parse(getMainRow(version).updatedAt);
  return Math.abs(editTimestamp - getTimestamp(version)) < millisecondsInSecond;
}

function getId(version: Version): string {
  return getMainRow(version).id;
}

/** Stays the same when a file without time zones is imported again in another zone. */
function getLocalMinute(version: Version): number {
  const utcMinute = Math.floor(getTimestamp(version) / millisecondsInMinute);
  return utcMinute + getMainRow(version).utcOffsetMinutes;
}

/** Ignores markup, of which each release and each file format leaves a different amount. */
function buildTextKey(version: Version): string {
  const text = listTexts(version).join('').replace(MARKUP_OR_NON_ALPHANUMERIC, '');
  return `${getLocalMinute(version)} ${text}`;
}

/** From the strictest to the loosest, so that rows which share a minute find their own records. */
function listKeyBuilders(tags: ExportedTag[]): KeyBuilder[] {
  const namesById = new Map(tags.map((tag) => [tag.id, normalizeTagName(tag.name)]));
  const buildTagKey = (version: Version) =>
    JSON.stringify(
      getMainRow(version)
        .tagIds.map((id) => namesById.get(id))
        .sort(),
    );
  return [
    (version) => `${version.moodLog?.score} ${buildTagKey(version)} ${buildTextKey(version)}`,
    (version) => `${buildTagKey(version)} ${buildTextKey(version)}`,
    buildTextKey,
    (version, isStored) =>
      isStored && isUneditedImport(version) ? null : `${getLocalMinute(version)}`,
  ];
}

/** Pairs versions of equal keys in their order, and removes each pair from both sets. */
function pairByKey(
  versions: Set<Version>,
  storedVersions: Set<Version>,
  buildKey: KeyBuilder,
  onPair: PairListener,
): void {
  if (versions.size === 0 || storedVersions.size === 0) return;
  const candidatesByKey = groupItems([...storedVersions].reverse(), (stored) =>
    buildKey(stored, true),
  );
  for (const version of versions) {
    const stored = candidatesByKey.get(buildKey(version, false))?.pop();
    if (!stored) continue;
    versions.delete(version);
    storedVersions.delete(stored);
    onPair(version, stored);
  }
}

/** A day is never split, because the rows of one minute compete for the same records. */
function splitIntoDayPages(versions: Version[]): Version[][] {
  const pages: Version[][] = [];
  let page: Version[] = [];
  for (const dayVersions of groupItems(versions, getDay).values()) {
    for (const version of dayVersions) page.push(version);
    if (page.length < PAGE_SIZE) continue;
    pages.push(page);
    page = [];
  }
  return page.length > 0 ? [...pages, page] : pages;
}

async function selectDerivedVersions(sql: SqlExecutor, days: string[]): Promise<Version[]> {
  // Two statements, because the index of days starts with `deleted_at`.
  const selectWhere = (condition: string) =>
    selectVersions(sql, `${condition} AND day ${IS_LISTED} AND ${HAS_DERIVED_ID}`, [
      JSON.stringify([...new Set(days)]),
    ]);
  return [...(await selectWhere('deleted_at IS NULL')), ...(await selectWhere('deleted_at > 0'))];
}

/**
 * Passes each of `versions` that an earlier import stored to `onPair` with that record, which pairs
 * only once. One page of stored records is in memory at a time. `tags` has the file's and the stored.
 */
export async function pairImportedVersions(
  sql: SqlExecutor,
  tags: ExportedTag[],
  versions: Version[],
  onPair: PairListener,
): Promise<void> {
  const fileIds = new Set(versions.map(getId));
  const keyBuilders = listKeyBuilders(tags);

  for (const page of splitIntoDayPages(versions)) {
    const unpairedVersions = new Set(page);
    const sameIdVersions = await selectVersions(sql, `id ${IS_LISTED}`, [
      JSON.stringify(page.map(getId)),
    ]);
    pairByKey(unpairedVersions, new Set(sameIdVersions), getId, onPair);

    const derivedVersions = [...unpairedVersions].filter((version) =>
      DERIVED_ID.test(getId(version)),
    );
    if (derivedVersions.length === 0) continue;
    const sameDayVersions = await selectDerivedVersions(sql, derivedVersions.map(getDay));
    const remainingVersions = new Set(derivedVersions);
    const candidates = new Set(sameDayVersions.filter((stored) => !fileIds.has(getId(stored))));
    for (const buildKey of keyBuilders) pairByKey(remainingVersions, candidates, buildKey, onPair);
  }
}
