import { MAX_JSON_IMPORT_BYTE_COUNT } from '@/domain/importLimits';
import { splitProgress } from '@/lib/splitProgress';

import { parseJson, parseJsonExport } from './parseJsonExport';
import type { ImportSource } from '../importSource';
import { readFileText } from '../readFileText';

export const maknunJsonSource: ImportSource = {
  id: 'maknunJson',
  badge: { icon: 'archive', tone: 'primary' },
  conflictRule: 'newerWins',
  maxByteCount: MAX_JSON_IMPORT_BYTE_COUNT,
  matchesFile: ({ text }) => /^\s*\{/.test(text),

  async readContent(file, _services, onProgress) {
    const [reportDecoding, reportValidation] = splitProgress(onProgress, 0.3);
    // No variable holds the text, so its memory is free before validation copies the records.
    const json = await readFileText(file, reportDecoding).then(parseJson);
    const journal = await parseJsonExport(json, reportValidation);
    const { tags, moodLogs, entries, gratitudeNotes, settings } = journal;
    const records = { tags, moodLogs, entries, gratitudeNotes };
    return { records, preferences: settings, unknownMoods: [], notices: [] };
  },
};
