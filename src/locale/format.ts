/** Dates and prices in the current language. Dates are in the phone's time zone. */
import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';

import { formatAmount } from '@/src/helpers/money';

import { getLanguage, i18n } from './i18n';

type DateInput = Date | string | number;

const DATE_LOCALES = { ar, en: enGB };

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(
  date: DateInput,
  pattern: string = 'EEEE d MMMM',
): string {
  return format(date, pattern, { locale: DATE_LOCALES[getLanguage()] });
}

export function formatTime(date: DateInput): string {
  // The no-break space keeps the period on the line of its time.
  return formatDate(date, 'h:mm\u00A0a');
}

export function formatDateTime(date: DateInput): string {
  return `${formatDate(date)} · ${formatTime(date)}`;
}

export function formatRelativeTime(date: DateInput): string {
  return formatDistanceToNow(date, {
    addSuffix: true,
    locale: DATE_LOCALES[getLanguage()],
  });
}

export function formatPrice(fils: number): string {
  return i18n.t('common.price', { amount: formatAmount(fils) });
}
