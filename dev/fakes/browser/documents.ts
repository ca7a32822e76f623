import type { DocumentsAdapter } from '@/src/device/documents/types';

export const fakeDocuments: DocumentsAdapter = {};
