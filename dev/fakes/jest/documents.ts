import type { DocumentsAdapter } from '@/src/device/documents/types';

export function createFakeDocuments(): jest.Mocked<DocumentsAdapter> {
  return {
    readAsset: jest.fn(async (_assetModule) => 'AAAA'),
    createPdf: jest.fn(async ({ fileName }) => `file:///pdf/${fileName}`),
    previewPdf: jest.fn(),
    sharePdf: jest.fn(),
    deletePdfs: jest.fn(),
  };
}
