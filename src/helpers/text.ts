/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Removes whitespace and the direction marks that pasted text carries. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}

/** Folds case, diacritics, hamza forms, tatweel and digits, so that spellings compare equal. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text.toLowerCase().normalize('NFKD'))
    .replace(
      /[\u0300-\u036f\u064b-\u065f\u0670]|[\u0640\u200b-\u200f\u202a-\u202e]/g,
      '',
    )
    .replace(/ٱ/g, 'ا')
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/\s+/g, ' ')
    .trim();
}

export function matchesSearch(text: string, searchText: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchText));
}

/** Keeps a phone number, code or timer left to right inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
