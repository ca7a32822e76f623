import type { DocumentsAdapter } from '@/src/device/documents/types';

export function createFakeDocuments(): DocumentsAdapter {
  return {};
}
