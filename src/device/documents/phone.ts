import type { DocumentsAdapter } from './types';

export const documentsAdapter: DocumentsAdapter = {};
