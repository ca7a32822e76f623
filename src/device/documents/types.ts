export interface PdfDocument {
  html: string;
  /** The name that the recipient of a shared file sees, without a directory. */
  fileName: string;
  /** The page size in points (1/72 inch). */
  width: number;
  height: number;
}

export interface DocumentsAdapter {
  /** Returns a bundled asset as base64, since a printed page cannot load the app's files. */
  readAsset: (assetModule: number) => Promise<string>;
  /** Prints `document` to a stored PDF file and returns its URI. */
  createPdf: (document: PdfDocument) => Promise<string>;
  /** Opens the system's PDF preview, which also prints. */
  previewPdf: (uri: string) => Promise<void>;
  sharePdf: (uri: string, title: string) => Promise<void>;
  /** Deletes every file that `createPdf` stored. */
  deletePdfs: () => void;
}
