import { Asset } from 'expo-asset';

import type { DocumentsAdapter } from '@/src/device/documents/types';

/** Opens the document's HTML in a new tab, from which the browser prints the PDF. */
async function openDocument(uri: string): Promise<void> {
  window.open(uri);
}

export const fakeDocuments: DocumentsAdapter = {
  async readAsset(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(
      Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''),
    );
  },
  createPdf: async ({ html }) =>
    URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  previewPdf: openDocument,
  sharePdf: openDocument,
  deletePdfs: () => undefined,
};
