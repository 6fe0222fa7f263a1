/** A partial file. It has its final name only after `commit`. */
export interface ExportFileWriter {
  /** Appends text as UTF-8. The bytes of a text file must be whole characters. */
  append(content: string | Uint8Array): Promise<void>;
  /** Closes the file, moves it to its final name and resolves to its URI. */
  commit(): Promise<string>;
}

export interface ExportFiles {
  createWriter(fileName: string): Promise<ExportFileWriter>;
  /** Resolves to the content of a bundled file, such as a font, as base64. */
  readAssetBase64(assetId: number): Promise<string>;
  /** Renders `html` to an A4 PDF and resolves to its URI. */
  printPdf(html: string, fileName: string): Promise<string>;
  /** Opens the system share sheet. It resolves the same way when the user cancels. */
  share(uri: string, mimeType: string): Promise<void>;
  /** Deletes every export, partial file and print output. */
  deleteAll(): Promise<void>;
}
