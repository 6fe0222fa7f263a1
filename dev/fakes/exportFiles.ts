import type { ExportFileWriter } from '@/services/exportFiles';

/** Only a zip has chunks of bytes. */
type FileChunk = string | Uint8Array<ArrayBuffer>;

export interface SharedFile {
  uri: string;
  mimeType: string;
  /** For a PDF, the HTML that was printed. */
  text: string;
  chunks: FileChunk[];
}

export function createFakeExportFiles() {
  /** The chunks of each file by URI, partial files included. */
  const files = new Map<string, FileChunk[]>();
  const sharedFiles: SharedFile[] = [];

  return {
    files,
    sharedFiles,
    async createWriter(fileName: string): Promise<ExportFileWriter> {
      const partialUri = `${fileName}.partial`;
      const chunks: FileChunk[] = [];
      files.set(partialUri, chunks);
      return {
        async append(content) {
          if (typeof content === 'string') chunks.push(content);
          else if (fileName.endsWith('.zip')) chunks.push(new Uint8Array(content));
          else chunks.push(new TextDecoder().decode(content));
        },
        async commit() {
          files.delete(partialUri);
          files.set(fileName, chunks);
          return fileName;
        },
      };
    },
    readAssetBase64: async (assetId: number) => btoa(`asset ${assetId}`),
    async printPdf(html: string, fileName: string) {
      files.set(fileName, [html]);
      return fileName;
    },
    async share(uri: string, mimeType: string) {
      const chunks = files.get(uri);
      if (!chunks) throw new Error(`No export file has the URI ${uri}.`);
      const text = chunks.filter((chunk) => typeof chunk === 'string').join('');
      sharedFiles.push({ uri, mimeType, text, chunks });
    },
    deleteAll: async () => files.clear(),
  };
}
