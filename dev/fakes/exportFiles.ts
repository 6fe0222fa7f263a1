import type { ExportFileWriter } from '@/services/exportFiles';

export interface SharedFile {
  uri: string;
  mimeType: string;
  /** For a PDF, the HTML that was printed. */
  text: string;
}

export function createFakeExportFiles() {
  /** The chunks of each file by URI, partial files included. */
  const files = new Map<string, string[]>();
  const sharedFiles: SharedFile[] = [];

  return {
    files,
    sharedFiles,
    async createWriter(fileName: string): Promise<ExportFileWriter> {
      const partialUri = `${fileName}.partial`;
      const chunks: string[] = [];
      files.set(partialUri, chunks);
      return {
        append: async (content) =>
          void chunks.push(
            typeof content === 'string' ? content : new TextDecoder().decode(content),
          ),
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
      sharedFiles.push({ uri, mimeType, text: chunks.join('') });
    },
    deleteAll: async () => files.clear(),
  };
}
