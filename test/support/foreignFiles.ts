import { buildZip, type ZipContents } from './zipFiles';

type Fields = Record<string, unknown>;

export function buildDayOneJson(...entries: Fields[]): string {
  const defaults = { creationDate: '2024-03-31T17:05:00Z', timeZone: 'Asia/Riyadh' };
  return JSON.stringify({
    metadata: { version: '1.0' },
    entries: entries.map((entry, index) => ({ ...defaults, uuid: `UUID${index}`, ...entry })),
  });
}

/** Returns the fields of a Day One entry with one linked photo for each name, which is its MD5. */
export function buildDayOnePhotoFields(names: string[]) {
  return {
    text: names.map((name) => `![](dayone-moment://ID${name})`).join('\n\n'),
    photos: names.map((name) => ({ identifier: `ID${name}`, md5: name, type: 'jpeg' })),
  };
}

/** Mood 1 is the best and mood 5 the worst. Mood 6 is a custom one in the fourth group. */
const DAYLIO_TABLES = {
  customMoods: [
    ...[1, 2, 3, 4, 5].map((id) => ({ id, custom_name: '', mood_group_id: id })),
    { id: 6, custom_name: 'tired', mood_group_id: 4 },
  ],
  tags: [
    { id: 1, name: 'gym' },
    { id: 2, name: 'قراءة' },
  ],
  assets: [
    { id: 1, type: 1, checksum: 'aaaa' },
    { id: 2, type: 1, checksum: 'bbbb' },
    { id: 3, type: 2, checksum: 'cccc' },
  ],
};

/** An entry's default is a good mood at 20:05 on 2024-03-31 in Riyadh. */
export function encodeDaylioBackup(entries: Fields[]): string {
  const defaults = {
    datetime: Date.parse('2024-03-31T17:05:21Z'),
    timeZoneOffset: 10_800_000,
    mood: 2,
  };
  const dayEntries = entries.map((entry, id) => ({ id, ...defaults, ...entry }));
  const json = JSON.stringify({ version: 15, ...DAYLIO_TABLES, dayEntries });
  return Buffer.from(json).toString('base64').replace(/.{76}/g, '$&\n');
}

export function buildDaylioBackup(entries: Fields[], assets: ZipContents = {}): Uint8Array {
  return buildZip({ 'backup.daylio': encodeDaylioBackup(entries), ...assets });
}
