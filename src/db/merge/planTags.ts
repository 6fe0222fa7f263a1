import type { ExportedTag } from '@/domain/exportFormat';
import { normalizeTagName } from '@/domain/tags';
import type { SqlExecutor } from '@/services/databaseFile';

import type { ConflictRule } from './mergeContext';
import type { MergeOutcome } from './mergeSummary';
import { upsertRows } from '../table';
import { TAG_TABLE } from '../tags';

export interface TagPlan {
  /** The rows to write, in an order that keeps names unique after every row. */
  rows: ExportedTag[];
  /** Stored tags that take the id of the file's tag. Links use `row_id`, so they stay. */
  idChanges: { storedId: string; id: string }[];
  /** Starter tags that the file's own tags supersede. One that a record has is kept. */
  supersededIds: string[];
  /** Maps the id of a tag of the file to the id of the stored tag that stands for it. */
  replacementIds: Map<string, string>;
  /** The normalized name of every tag after the merge. */
  namesById: Map<string, string>;
  outcomes: MergeOutcome[];
}

function isEdited(tag: ExportedTag): boolean {
  return Date.parse(tag.updatedAt) > Date.parse(tag.createdAt);
}

function isLaterEdit(tag: ExportedTag, storedTag: ExportedTag): boolean {
  const isComparable = tag.id === storedTag.id || isEdited(tag);
  return isComparable && Date.parse(tag.updatedAt) > Date.parse(storedTag.updatedAt);
}

/** True for a starter tag on a new phone, when `tag` is from the previous phone. */
function isLaterUneditedCopy(storedTag: ExportedTag, tag: ExportedTag): boolean {
  return !isEdited(storedTag) && Date.parse(storedTag.createdAt) > Date.parse(tag.createdAt);
}

/** Returns `tag` under `id`, with the former ids and names of both tags. */
function combineTags(id: string, tag: ExportedTag, otherTag: ExportedTag): ExportedTag {
  const formerIds = new Set([...tag.formerIds, ...otherTag.formerIds, tag.id, otherTag.id]);
  formerIds.delete(id);
  const formerNames = new Set([...tag.formerNames, ...otherTag.formerNames]);
  return { ...tag, id, formerIds: [...formerIds], formerNames: [...formerNames] };
}

/** The tags as the plan leaves them so far. */
function createTagIndex(storedTags: ExportedTag[], plan: TagPlan) {
  const tagsByName = new Map<string, ExportedTag>();

  function indexTag(tag: ExportedTag, replacedId = tag.id): void {
    tagsByName.delete(plan.namesById.get(replacedId) ?? '');
    const name = normalizeTagName(tag.name);
    tagsByName.set(name, tag);
    plan.namesById.set(tag.id, name);
  }

  storedTags.forEach((tag) => indexTag(tag));
  return {
    findByName: (name: string) => tagsByName.get(normalizeTagName(name)),
    findById: (id?: string) => tagsByName.get(plan.namesById.get(id ?? '') ?? ''),
    writeTag(tag: ExportedTag, replacedId?: string): void {
      indexTag(tag, replacedId);
      plan.rows.push(tag);
    },
  };
}

type TagIndex = ReturnType<typeof createTagIndex>;

/** A rename waits until its name is free, and is skipped when another tag keeps that name. */
function planEdits(editedTags: ExportedTag[], index: TagIndex, plan: TagPlan): void {
  const pendingTags = new Set(editedTags);
  let previousCount = Infinity;
  while (pendingTags.size < previousCount) {
    previousCount = pendingTags.size;
    for (const tag of pendingTags) {
      if ((index.findByName(tag.name)?.id ?? tag.id) !== tag.id) continue;
      index.writeTag(tag);
      plan.outcomes.push({ type: 'updated' });
      pendingTags.delete(tag);
    }
  }
}

/** Matches tags by id or former id, then by name, starter key or, for another app, former name. */
export function planTags(
  tags: ExportedTag[],
  storedTags: ExportedTag[],
  conflictRule: ConflictRule,
): TagPlan {
  const canReplace = conflictRule === 'newerWins';
  const plan: TagPlan = {
    rows: [],
    idChanges: [],
    supersededIds: [],
    replacementIds: new Map(),
    namesById: new Map(),
    outcomes: [],
  };
  const index = createTagIndex(storedTags, plan);
  const idsByFormerId = new Map(
    storedTags.flatMap(({ id, formerIds }) => formerIds.map((formerId) => [formerId, id])),
  );
  const idsByFormerName = new Map(
    storedTags.flatMap(({ id, formerNames }) =>
      formerNames.map((name) => [normalizeTagName(name), id]),
    ),
  );
  /** Stored tags that a tag of the file stands for. Only that one can change them. */
  const matchedIds = new Set(tags.map((tag) => tag.id));

  const editedTags: ExportedTag[] = [];
  const unmatchedTags: ExportedTag[] = [];
  for (const tag of tags) {
    const candidateIds = [tag.id, idsByFormerId.get(tag.id), ...tag.formerIds];
    const storedTag = candidateIds.map(index.findById).find(Boolean);
    if (!storedTag) {
      unmatchedTags.push(tag);
      continue;
    }
    const canEdit = canReplace && (storedTag.id === tag.id || !matchedIds.has(storedTag.id));
    if (canEdit && isLaterEdit(tag, storedTag))
      editedTags.push(combineTags(storedTag.id, tag, storedTag));
    plan.replacementIds.set(tag.id, storedTag.id);
    matchedIds.add(storedTag.id);
  }
  planEdits(editedTags, index, plan);

  const fileNames = new Set(tags.map(({ name }) => normalizeTagName(name)));
  const starterTags = storedTags.filter(
    ({ name, starterKey }) => starterKey !== null && !fileNames.has(normalizeTagName(name)),
  );

  function findEquivalentTag({ name, starterKey }: ExportedTag): ExportedTag | undefined {
    return (
      index.findByName(name) ??
      (canReplace
        ? starterTags.find((tag) => tag.starterKey === starterKey && !matchedIds.has(tag.id))
        : index.findById(idsByFormerName.get(normalizeTagName(name))))
    );
  }

  function planEquivalentTag(tag: ExportedTag, storedTag: ExportedTag): void {
    const canEdit = canReplace && !matchedIds.has(storedTag.id);
    matchedIds.add(storedTag.id);
    if (canEdit && isLaterUneditedCopy(storedTag, tag)) {
      plan.idChanges.push({ storedId: storedTag.id, id: tag.id });
      index.writeTag(tag, storedTag.id);
      plan.outcomes.push({ type: 'added', collection: 'tags' });
      return;
    }
    plan.replacementIds.set(tag.id, storedTag.id);
    if (canEdit && isLaterEdit(tag, storedTag)) {
      index.writeTag(combineTags(storedTag.id, tag, storedTag));
      plan.outcomes.push({ type: 'updated' });
    } else if (canReplace) {
      index.writeTag(combineTags(storedTag.id, storedTag, tag));
    }
  }

  for (const tag of unmatchedTags) {
    const storedTag = findEquivalentTag(tag);
    if (storedTag) {
      planEquivalentTag(tag, storedTag);
    } else {
      index.writeTag(tag);
      plan.outcomes.push({ type: 'added', collection: 'tags' });
    }
  }

  const isSuperseded = (starterTag: ExportedTag) =>
    canReplace &&
    !matchedIds.has(starterTag.id) &&
    tags.some((tag) => tag.kind === starterTag.kind && isLaterUneditedCopy(starterTag, tag));
  plan.supersededIds = starterTags.filter(isSuperseded).map((tag) => tag.id);
  return plan;
}

export async function writeTagPlan(sql: SqlExecutor, plan: TagPlan): Promise<void> {
  for (const { storedId, id } of plan.idChanges) {
    await sql.query('UPDATE tags SET id = ? WHERE id = ?', [id, storedId]);
  }
  await upsertRows(sql, TAG_TABLE, plan.rows);
  if (plan.supersededIds.length === 0) return;
  await sql.query(
    `DELETE FROM tags WHERE id IN (SELECT value FROM json_each(?))
       AND row_id NOT IN (SELECT tag_row_id FROM entry_tags UNION SELECT tag_row_id FROM mood_log_tags)`,
    [JSON.stringify(plan.supersededIds)],
  );
}
