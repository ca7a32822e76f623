import { normalizeDigits, removeInvisibleCharacters } from './text';

/** Formats fils as dirhams with two decimals: 3000 gives "30.00". */
export function formatAmount(fils: number): string {
  return (fils / 100).toFixed(2);
}

/** Parses typed dirhams, such as "2.5" or "٢٫٥٠", to fils. Returns undefined if invalid. */
export function parseAmount(text: string): number | undefined {
  const amount = normalizeDigits(removeInvisibleCharacters(text)).replace(
    /[٫,]/,
    '.',
  );
  return /^(\d{1,7}(\.\d{0,2})?|\.\d{1,2})$/.test(amount)
    ? Math.round(Number(amount) * 100)
    : undefined;
}
