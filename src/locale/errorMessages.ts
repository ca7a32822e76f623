import { ApiError } from '@/src/api/errors';

import { i18n } from './i18n';

/** Returns the locale entry `errors.<code>`. The server's technical message is never shown. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors.unknown');
  return error instanceof ApiError
    ? i18n.t(`errors.${error.code}`, { ...error.details, defaultValue })
    : defaultValue;
}
