import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';

import { type ReportReason, blockUser, reportUser } from '@/src/api/moderation';
import { Button } from '@/src/components/atoms/Button';
import { Chip } from '@/src/components/atoms/Chip';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { TextField } from '@/src/components/atoms/TextField';
import { Toggle } from '@/src/components/atoms/Toggle';
import { useAction } from '@/src/hooks/useAction';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { showToast } from '@/src/store/toastStore';

import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

const REASONS: ReportReason[] = [
  'abuse',
  'privacy',
  'poor_service',
  'fraud',
  'other',
];

interface ReportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  user: { id: string; name: string };
  bookingId?: string;
}

/** Reports `user`, blocks them, or both. Closing the sheet keeps what was typed. */
export function ReportSheet({
  isOpen,
  onClose,
  user,
  bookingId,
}: ReportSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason>();
  const [details, setDetails] = useState('');
  const [shouldBlock, setShouldBlock] = useState(false);
  const hasReport = reason !== undefined || details.trim() !== '';
  const isBlockOnly = shouldBlock && !hasReport;

  const submission = useAction(async () => {
    // Blocking is idempotent, so it goes first: a retry cannot send the report twice.
    if (shouldBlock) {
      await blockUser(user.id);
      invalidateQueries('providers');
      invalidateQueries('bookings');
    }
    if (hasReport) {
      await reportUser({
        userId: user.id,
        bookingId,
        reason: reason ?? 'other',
        details,
      });
    }
    showToast(t(isBlockOnly ? 'report.blocked' : 'report.sent'));
    setReason(undefined);
    setDetails('');
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('report.title')}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={t(isBlockOnly ? 'report.block' : 'report.submit')}
            icon={isBlockOnly ? Ban : Flag}
            variant="emergency"
            disabled={!hasReport && !shouldBlock}
            isLoading={submission.isPending}
            onPress={() => submission.run()}
          />
        </>
      }
    >
      <Text variant="bodyStrong">
        {t('report.prompt', { name: user.name })}
      </Text>
      <Row wrap gap="xs" role="radiogroup" aria-label={t('report.title')}>
        {REASONS.map((value) => (
          <Chip
            key={value}
            label={t(`report.reason.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value === reason ? undefined : value)}
          />
        ))}
      </Row>
      <TextField
        label={t('report.details')}
        hint={t('report.detailsHint')}
        multiline
        maxLength={1000}
        value={details}
        onChangeText={setDetails}
      />
      <Toggle
        kind="switch"
        label={t('report.blockUser', { name: user.name })}
        description={t('report.blockDescription')}
        value={shouldBlock}
        onChange={setShouldBlock}
      />
    </Sheet>
  );
}
