import {
  getMainRow,
  getTimestamp,
  isLive,
  listTexts,
  listVersionPhotoIds,
  type Version,
} from './versions';

/** Has no id, because two journals can give one tag or one owned log different ids. */
function buildContentKey(version: Version, tagNamesById: ReadonlyMap<string, string>): string {
  const { tagIds, utcOffsetMinutes } = getMainRow(version);
  const photoIds = listVersionPhotoIds(version);
  return JSON.stringify([
    isLive(version),
    listTexts(version).map((text) => text.trim()),
    // The key with more photos sorts later, so an import supplies those that an earlier one lacked.
    '+'.repeat(photoIds.length),
    photoIds,
    version.moodLog?.score,
    version.entry?.isFavorite,
    getTimestamp(version),
    utcOffsetMinutes,
    [...new Set(tagIds.map((id) => tagNamesById.get(id)))].sort(),
  ]);
}

/** Equal edit times are ordered by content, so that two journals choose the same version. */
export function isLaterVersion(
  version: Version,
  other: Version,
  tagNamesById: ReadonlyMap<string, string>,
): boolean {
  const timeDifference =
    Date.parse(getMainRow(version).updatedAt) - Date.parse(getMainRow(other).updatedAt);
  if (timeDifference !== 0) return timeDifference > 0;
  return buildContentKey(version, tagNamesById) > buildContentKey(other, tagNamesById);
}
