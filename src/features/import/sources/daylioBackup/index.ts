import { toByteArray } from 'base64-js';

import { MAX_JSON_IMPORT_BYTE_COUNT } from '@/domain/importLimits';
import type { ProgressListener } from '@/lib/batches';
import { splitProgress } from '@/lib/splitProgress';

import { backupSchema, createEntryParser } from './parseDaylioEntry';
import { convertForeignEntries } from '../../conversion/convertForeignEntries';
import { ImportFileError } from '../../importFileError';
import type { ArchiveMember } from '../archive';
import type { ImportSource } from '../importSource';
import { parseJson, readDocuments } from '../readDocuments';
import { decodeText } from '../readFileText';

/** The start of a JSON object in base64, when the user picks the archive's member alone. */
const BASE64_JSON_HEAD = /^e[wy][A-Za-z\d+/]{14}/;

function isBackupDocument({ baseName }: ArchiveMember): boolean {
  return baseName === 'backup.daylio';
}

function decodeBase64(text: string): Uint8Array {
  const base64 = text.replace(/\s+/g, '');
  if (base64.length % 4 !== 0) throw new ImportFileError({ cause: 'truncated' });
  return toByteArray(base64);
}

async function parseBackup(text: string, onProgress: ProgressListener) {
  const json = parseJson(await decodeText(decodeBase64(text), onProgress), 'customMoods');
  return backupSchema.safeParse(json).data;
}

export const daylioBackupSource: ImportSource = {
  id: 'daylioBackup',
  badge: { icon: 'happy', tone: 'accent' },
  conflictRule: 'keepStored',
  maxByteCount: MAX_JSON_IMPORT_BYTE_COUNT,
  matchesFile: ({ headText, members }) =>
    BASE64_JSON_HEAD.test(headText) || members.filter(isBackupDocument).length === 1,

  async readContent(file, services, onProgress) {
    const [reportReading, reportConversion] = splitProgress(onProgress, 0.5);
    const [reportInflating, reportDecoding] = splitProgress(reportReading, 0.6);
    const parseText = (text: string) => parseBackup(text, reportDecoding);
    const [backup] = await readDocuments(file, isBackupDocument, parseText, reportInflating);
    if (!backup) throw new ImportFileError({ cause: 'wrongFile' });
    return convertForeignEntries(
      {
        items: backup.dayEntries,
        parseEntry: createEntryParser(backup, file.members, services.clock),
        omissionsMessageKey: 'daylioBackupOmissions',
      },
      services,
      reportConversion,
    );
  },
};
