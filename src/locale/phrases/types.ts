import type { SymbolName } from './symbols';

export interface Wording {
  /** The short form on a tile. */
  label: string;
  text: string;
  /** A vowelled form for the speech engine, where it could misread `text`. */
  spokenText?: string;
}

export interface Phrase {
  id: string;
  symbol: SymbolName;
  en: Wording;
  ar: Wording;
  /** Replaces `ar` for a feminine speaker. */
  arFeminine?: Wording;
}
