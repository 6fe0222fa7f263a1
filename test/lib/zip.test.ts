import fc from 'fast-check';

import { createZipWriter } from '@/lib/zip/createZipWriter';
import { listZipMembers } from '@/lib/zip/listZipMembers';
import { readZipMember } from '@/lib/zip/readZipMember';
import { ZipError } from '@/lib/zip/zipError';

import { createMemoryFile } from '../../dev/fakes/importFiles';
import { buildZip, corruptContent, extractZip, setMemberField } from '../support/zipFiles';

async function readAllMembers(zip) {
  const file = createMemoryFile('archive.zip', zip);
  const contents = {};
  for (const member of await listZipMembers(file)) {
    contents[member.name] = Buffer.from(await readZipMember(file, member)).toString();
  }
  return contents;
}

async function writeZip(contents, modifiedAt = Date.UTC(2027, 1, 12)) {
  const chunks = [];
  const writer = createZipWriter(async (bytes) => void chunks.push(bytes), modifiedAt);
  for (const [name, text] of Object.entries(contents)) {
    await writer.addMember(name, (appendBytes) => appendBytes(Buffer.from(text)));
  }
  await writer.finishArchive();
  return new Uint8Array(Buffer.concat(chunks));
}

describe('reading', () => {
  test.each([0, 6])('returns the members of an archive of level %i', async (level) => {
    const longText = Array.from({ length: 300_000 }, (_, index) => index * 7_919).join();
    const contents = { 'يوميات.json': 'نور', 'photos/long': longText, empty: '' };

    expect(await readAllMembers(buildZip(contents, level))).toEqual(contents);
  });

  test('a zip signature inside a member does not end it', async () => {
    const contents = { first: 'a PK\x07\x08 b PK\x03\x04 c PK\x05\x06 d', second: 'e' };

    expect(await readAllMembers(await writeZip(contents))).toEqual(contents);
  });

  test('finds the directory before an archive comment', async () => {
    const zip = Buffer.concat([buildZip({ a: 'text' }), Buffer.from('comment')]);
    zip.writeUInt16LE(7, zip.length - 9);

    expect(await readAllMembers(zip)).toEqual({ a: 'text' });
  });

  test('a backslash in a name is a separator', async () => {
    expect(await readAllMembers(buildZip({ 'photos\\a': 'text' }))).toEqual({ 'photos/a': 'text' });
  });

  test('takes sizes and offsets from the Zip64 field', async () => {
    const zip = Buffer.from(buildZip({ a: 'text' }, 0));
    const [directoryOffset, endOffset] = [zip.indexOf('PK\x01\x02'), zip.length - 22];
    const zip64Field = Buffer.alloc(20);
    zip64Field.writeUInt16LE(1, 0);
    zip64Field.writeUInt16LE(16, 2);
    zip64Field.writeBigUInt64LE(4n, 4);
    zip.writeUInt32LE(0xffffffff, directoryOffset + 24);
    zip.writeUInt32LE(0xffffffff, directoryOffset + 42);
    zip.writeUInt16LE(zip64Field.length, directoryOffset + 30);
    zip.writeUInt32LE(endOffset - directoryOffset + zip64Field.length, endOffset + 12);

    const zip64 = Buffer.concat([zip.subarray(0, endOffset), zip64Field, zip.subarray(endOffset)]);

    expect(await readAllMembers(zip64)).toEqual({ a: 'text' });
  });

  test.each([
    ['corrupt', 'a changed byte', corruptContent(buildZip({ a: 'text' }, 0), 'text')],
    [
      'corrupt',
      'more content than declared',
      setMemberField(buildZip({ a: 'text' }), 'byteCount', 3),
    ],
    [
      'corrupt',
      'less content than declared',
      setMemberField(buildZip({ a: 'text' }), 'byteCount', 5),
    ],
    ['encrypted', 'a password', setMemberField(buildZip({ a: 'text' }), 'flags', 1)],
    ['unsupported', 'bzip2', setMemberField(buildZip({ a: 'text' }), 'compressionMethod', 12)],
  ])('rejects as %s an archive with %s', async (code, _description, zip) => {
    await expect(readAllMembers(zip)).rejects.toMatchObject({ code });
  });

  test('rejects an archive that is truncated at any offset', async () => {
    const zip = buildZip({ a: 'first', b: 'second' });

    for (let byteCount = 0; byteCount < zip.length; byteCount += 1) {
      await expect(readAllMembers(zip.subarray(0, byteCount))).rejects.toMatchObject({
        code: 'corrupt',
      });
    }
  });

  test('a changed byte gives a ZipError or the original content', async () => {
    const text = 'a line of text '.repeat(20);
    const zip = buildZip({ a: text });
    const changes = fc.record({
      index: fc.nat(zip.length - 1),
      mask: fc.integer({ min: 1, max: 15 }),
    });

    await fc.assert(
      fc.asyncProperty(changes, async ({ index, mask }) => {
        const result = await readAllMembers(zip.with(index, zip[index] ^ mask)).catch(
          (error) => error,
        );
        return result instanceof ZipError || Object.values(result).every((value) => value === text);
      }),
      { numRuns: 500, seed: 1 },
    );
  });
});

describe('writing', () => {
  test('another reader extracts the members', async () => {
    const members = extractZip(await writeZip({ 'a.json': '{}', 'photos/b.jpg': 'bytes' }));

    expect(Buffer.from(members['photos/b.jpg']).toString()).toBe('bytes');
  });

  test('an archive can have more than 65,535 members', async () => {
    const contents = Object.fromEntries(Array.from({ length: 66_000 }, (_, index) => [index, '']));
    const file = createMemoryFile('archive.zip', await writeZip(contents));

    expect(await listZipMembers(file)).toHaveLength(66_000);
  });

  test.each([1970, 5025])('a clock in the year %i does not fail it', async (year) => {
    expect(await readAllMembers(await writeZip({ a: 'b' }, Date.UTC(year, 0)))).toEqual({ a: 'b' });
  });
});
