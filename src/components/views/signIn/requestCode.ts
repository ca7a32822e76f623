import { type Contact, requestSignInCode } from '@/src/api/accounts';
import type { Schemas } from '@/src/api/client';
import { getLanguage } from '@/src/locale/i18n';

export function requestCode(
  contact: Contact,
): Promise<Schemas['CodeDelivery']> {
  return requestSignInCode({ ...contact, language: getLanguage() });
}
