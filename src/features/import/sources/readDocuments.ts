import { MAX_JSON_IMPORT_BYTE_COUNT } from '@/domain/importLimits';
import type { ProgressListener } from '@/lib/batches';
import { splitProgress } from '@/lib/splitProgress';

import { checkInflatedSize, type ArchiveMember } from './archive';
import type { InspectedFile } from './inspectFile';
import { decodeText, readFileText } from './readFileText';
import { ImportFileError } from '../importFileError';

async function readMemberText(member: ArchiveMember, onProgress: ProgressListener) {
  const [reportInflating, reportDecoding] = splitProgress(onProgress, 0.6);
  return decodeText(await member.readContent(reportInflating), reportDecoding);
}

/**
 * Parses the text of each member that passes `isDocument`, or of `file` itself when it is not an
 * archive. No variable holds a text, so its memory is free once `parseText` returns.
 */
export async function readDocuments<Document>(
  file: InspectedFile,
  isDocument: (member: ArchiveMember) => boolean,
  parseText: (text: string) => Document | Promise<Document>,
  onProgress: ProgressListener,
): Promise<Document[]> {
  if (file.type !== 'zip') return [await readFileText(file, onProgress).then(parseText)];

  const members = file.members.filter(isDocument);
  checkInflatedSize(members, MAX_JSON_IMPORT_BYTE_COUNT);
  const documents: Document[] = [];
  for (const [index, member] of members.entries()) {
    const reportMember = (fraction: number) => onProgress((index + fraction) / members.length);
    documents.push(await readMemberText(member, reportMember).then(parseText));
  }
  return documents;
}

/** Text that has the format's `marker` and is not JSON was truncated or damaged. */
export function parseJson(text: string, marker: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is dropped because its message quotes the file.
    throw new ImportFileError({ cause: text.includes(marker) ? 'truncated' : 'wrongFile' });
  }
}
