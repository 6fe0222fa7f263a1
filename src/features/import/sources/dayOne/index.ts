import { z } from 'zod';

import { MAX_JSON_IMPORT_BYTE_COUNT } from '@/domain/importLimits';
import { splitProgress } from '@/lib/splitProgress';

import { createEntryParser } from './parseDayOneEntry';
import { convertForeignEntries } from '../../conversion/convertForeignEntries';
import { ImportFileError } from '../../importFileError';
import type { ArchiveMember } from '../archive';
import type { ImportSource } from '../importSource';
import { parseJson, readDocuments } from '../readDocuments';

const DATE_FIELD = 'creationDate';

const documentSchema = z.object({ entries: z.array(z.unknown()) });

function isJsonMember({ baseName }: ArchiveMember): boolean {
  return baseName.toLowerCase().endsWith('.json');
}

/** Returns null for JSON that is not a Day One journal. */
function parseJournalItems(text: string): unknown[] | null {
  const items = documentSchema.safeParse(parseJson(text, DATE_FIELD)).data?.entries;
  const requiredField = items?.length === 0 ? 'metadata' : DATE_FIELD;
  return items && text.includes(`"${requiredField}"`) ? items : null;
}

export const dayOneSource: ImportSource = {
  id: 'dayOne',
  badge: { icon: 'bookmark', tone: 'primary' },
  conflictRule: 'keepStored',
  maxByteCount: MAX_JSON_IMPORT_BYTE_COUNT,
  // The format has no signature, and its fields are in any order.
  matchesFile: ({ headText, members }) => /^\s*\{/.test(headText) || members.some(isJsonMember),

  async readContent(file, services, onProgress) {
    const [reportDecoding, reportConversion] = splitProgress(onProgress, 0.5);
    const documents = await readDocuments(file, isJsonMember, parseJournalItems, reportDecoding);
    const journals = documents.filter((items) => items !== null);
    if (journals.length === 0) {
      throw new ImportFileError({ cause: file.type === 'zip' ? 'zipFile' : 'wrongFile' });
    }
    return convertForeignEntries(
      {
        items: journals.flat(),
        parseEntry: createEntryParser(file.members, services.clock),
        entryIdPrefix: 'dayone-',
        omissionsMessageKey: 'dayOneOmissions',
      },
      services,
      reportConversion,
    );
  },
};
