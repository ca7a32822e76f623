import { useTranslation } from 'react-i18next';

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { isUnreachableError } from '@/src/api/errors';
import { Badge } from '@/src/components/atoms/Badge';
import { Notice } from '@/src/components/atoms/Notice';
import { Row } from '@/src/components/atoms/Stack';
import { getErrorMessage } from '@/src/locale/errorMessages';
import type { OwnedRecord } from '@/src/store/ownedRecords';
import { useIsSignedIn } from '@/src/store/sessionStore';

interface SyncStatusProps {
  records: OwnedRecord<unknown>[];
  /** The failure of the last sync. */
  error: unknown;
}

/** Says where `records` are stored: on the phone only, waiting to sync, or in the account. */
export function SyncStatus({ records, error }: SyncStatusProps) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isSynced = records.every((record) => record.isSynced);
  const isLocal = !isSignedIn || records.some(({ ownerId }) => !ownerId);

  if (!isSynced && !isLocal && error && !isUnreachableError(error)) {
    const reason = getErrorMessage(error);
    return <Notice tone="danger" message={t('sync.refused', { reason })} />;
  }
  return (
    <Row justify="center">
      {isSynced ? (
        <Badge label={t('sync.synced')} tone="success" icon={CloudCheck} />
      ) : (
        <Badge
          label={t(isLocal ? 'sync.local' : 'sync.pending')}
          icon={isLocal ? Smartphone : CloudUpload}
        />
      )}
    </Row>
  );
}
