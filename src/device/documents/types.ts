export type DocumentsAdapter = object;
