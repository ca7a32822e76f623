export type MediaAdapter = object;
