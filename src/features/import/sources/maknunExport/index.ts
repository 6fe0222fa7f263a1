import { ARCHIVE_JSON_NAME, ARCHIVE_PHOTO_DIRECTORY_NAME } from '@/domain/exportArchive';
import { EXPORT_FORMAT } from '@/domain/exportFormat';
import { MAX_JSON_IMPORT_BYTE_COUNT } from '@/domain/importLimits';
import { splitProgress } from '@/lib/splitProgress';

import { parseJsonExport } from './parseJsonExport';
import { getNameStem, listPhotoMembers, type ArchiveMember } from '../archive';
import type { ImportSource } from '../importSource';
import { parseJson, readDocuments } from '../readDocuments';

/** Also matches an export whose fields a JSON tool has sorted. */
const EXPORT_HEAD = new RegExp(
  `^\\s*\\{.*"(?:${EXPORT_FORMAT}"|(?:formatVersion|exportedAt|body)"\\s*:)`,
  's',
);

function isExportDocument({ baseName }: ArchiveMember): boolean {
  return baseName === ARCHIVE_JSON_NAME;
}

export const maknunExportSource: ImportSource = {
  id: 'maknunExport',
  badge: { icon: 'archive', tone: 'primary' },
  conflictRule: 'newerWins',
  maxByteCount: MAX_JSON_IMPORT_BYTE_COUNT,
  matchesFile: ({ headText, members }) =>
    EXPORT_HEAD.test(headText) || members.filter(isExportDocument).length === 1,

  async readContent(file, _services, onProgress) {
    const [reportDecoding, reportValidation] = splitProgress(onProgress, 0.3);
    const parseText = (text: string) => parseJson(text, EXPORT_FORMAT);
    const [json] = await readDocuments(file, isExportDocument, parseText, reportDecoding);
    const journal = await parseJsonExport(json, reportValidation);
    const { tags, moodLogs, entries, gratitudeNotes, settings } = journal;
    const photoMembers = listPhotoMembers(file.members, ARCHIVE_PHOTO_DIRECTORY_NAME);
    return {
      records: { tags, moodLogs, entries, gratitudeNotes },
      preferences: settings,
      unknownMoods: [],
      notices: [],
      omissionCounts: {},
      photoMembersById: new Map(photoMembers.map((member) => [getNameStem(member), member])),
    };
  },
};
