import { Zip, ZipPassThrough } from 'fflate';

/** A zip date is between 1980 and 2099 in the local zone, and a phone's clock may not be. */
const MIN_TIMESTAMP = Date.UTC(1980, 0, 2);
const MAX_TIMESTAMP = Date.UTC(2099, 11, 30);

export type ByteAppender = (bytes: Uint8Array) => Promise<void>;

/**
 * Streams an archive to `appendOutput`, with Zip64 where it needs it. Members are stored without
 * compression, which gains nothing on JPEG and is slow without a JIT.
 */
export function createZipWriter(appendOutput: ByteAppender, modifiedAt: number) {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await appendOutput(chunk);
  }

  return {
    /** Adds a member with the bytes that `writeContent` appends. Await it before the next call. */
    async addMember<Result>(
      name: string,
      writeContent: (appendBytes: ByteAppender) => Promise<Result>,
    ): Promise<Result> {
      const member = new ZipPassThrough(name);
      member.mtime = Math.min(Math.max(modifiedAt, MIN_TIMESTAMP), MAX_TIMESTAMP);
      zip.add(member);
      const result = await writeContent((bytes) => {
        member.push(bytes);
        return flushChunks();
      });
      member.push(new Uint8Array(), true);
      await flushChunks();
      return result;
    },

    /** Writes the central directory. */
    finishArchive(): Promise<void> {
      zip.end();
      return flushChunks();
    },
  };
}
