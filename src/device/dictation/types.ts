export type DictationAdapter = object;
