import { Notice } from '@/src/components/atoms/Notice';
import { getErrorMessage } from '@/src/locale/errorMessages';

/** Shows `error` in the user's language, or nothing when it is undefined. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error === undefined ? null : (
    <Notice tone="danger" message={getErrorMessage(error)} />
  );
}
