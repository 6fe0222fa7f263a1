import type { ExportedTag } from '@/domain/exportFormat';
import { normalizeTagName } from '@/domain/tags';

import type { StoredTag } from './storedRecords';

export interface TagPlan {
  /** Newer edits of stored tags, in an order that keeps names unique after every row. */
  updatedTags: ExportedTag[];
  addedTags: ExportedTag[];
  /** For a tag of the file that merges into a namesake: the id of that namesake. */
  replacementIds: Map<string, string>;
}

/** The owner of each normalized name, as the plan leaves it so far. */
type TagIdsByName = Map<string, string>;

/** A rename waits until its name is free, and is skipped when another tag keeps that name. */
function planUpdates(
  editedTags: ExportedTag[],
  storedTagsById: Map<string, StoredTag>,
  idsByName: TagIdsByName,
): ExportedTag[] {
  const pendingTags = new Set(editedTags);
  const updatedTags: ExportedTag[] = [];
  const findApplicableTag = () =>
    [...pendingTags].find(({ id, name }) => (idsByName.get(normalizeTagName(name)) ?? id) === id);

  for (let tag = findApplicableTag(); tag; tag = findApplicableTag()) {
    idsByName.delete(storedTagsById.get(tag.id)?.normalizedName ?? '');
    idsByName.set(normalizeTagName(tag.name), tag.id);
    pendingTags.delete(tag);
    updatedTags.push(tag);
  }
  return updatedTags;
}

/** True for a starter tag on a new phone, when `tag` is its namesake from the previous phone. */
function isLaterUneditedCopy(storedTag: StoredTag, tag: ExportedTag): boolean {
  return (
    storedTag.updatedAt === storedTag.createdAt && storedTag.createdAt > Date.parse(tag.createdAt)
  );
}

/** Matches tags by id, so that a rename is followed, and then by normalized name. */
export function planTags(
  tags: ExportedTag[],
  storedTags: StoredTag[],
  canReplace: boolean,
): TagPlan {
  const fileIds = new Set(tags.map((tag) => tag.id));
  const storedTagsById = new Map(storedTags.map((tag) => [tag.id, tag]));
  const idsByName: TagIdsByName = new Map(storedTags.map((tag) => [tag.normalizedName, tag.id]));

  const editedTags = tags.filter((tag) => {
    const storedTag = storedTagsById.get(tag.id);
    return canReplace && storedTag && Date.parse(tag.updatedAt) > storedTag.updatedAt;
  });
  const updatedTags = planUpdates(editedTags, storedTagsById, idsByName);

  function canReplaceNamesake(namesakeId: string, tag: ExportedTag): boolean {
    const namesake = storedTagsById.get(namesakeId);
    if (!canReplace || !namesake || fileIds.has(namesakeId)) return false;
    return isLaterUneditedCopy(namesake, tag);
  }

  const addedTags: ExportedTag[] = [];
  const replacementIds = new Map<string, string>();
  for (const tag of tags.filter(({ id }) => !storedTagsById.has(id))) {
    const name = normalizeTagName(tag.name);
    const namesakeId = idsByName.get(name);
    if (namesakeId === undefined || canReplaceNamesake(namesakeId, tag)) {
      idsByName.set(name, tag.id);
      addedTags.push(tag);
    } else {
      replacementIds.set(tag.id, namesakeId);
    }
  }
  return { updatedTags, addedTags, replacementIds };
}
