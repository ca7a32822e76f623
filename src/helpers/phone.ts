import { parsePhoneNumberFromString } from 'libphonenumber-js';

import {
  isolateLeftToRight,
  normalizeDigits,
  removeInvisibleCharacters,
} from './text';

/** Returns `text` in E.164, read as a UAE number unless it has a prefix, or undefined if invalid. */
export function parsePhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(
    normalizeDigits(removeInvisibleCharacters(text)),
    'AE',
  );
  return phone?.isValid() ? phone.number : undefined;
}

export function formatPhone(phone: string): string {
  return isolateLeftToRight(
    parsePhoneNumberFromString(phone)?.formatInternational() ?? phone,
  );
}
