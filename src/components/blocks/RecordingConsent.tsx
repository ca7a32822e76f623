import { useTranslation } from 'react-i18next';

import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Card } from '@/src/components/atoms/Card';
import { Notice } from '@/src/components/atoms/Notice';
import { Toggle } from '@/src/components/atoms/Toggle';

export interface ConsentProps {
  consentsToRecording: boolean;
  onConsentChange: (value: boolean) => void;
}

export function RecordingConsent({
  isEmergency,
  consentsToRecording,
  onConsentChange,
  isDisabled,
}: ConsentProps & { isEmergency?: boolean; isDisabled?: boolean }) {
  const { t } = useTranslation();
  return isEmergency ? (
    <Notice tone="brand" icon={ShieldCheck} message={t('call.neverRecorded')} />
  ) : (
    <Card padding="sm">
      <Toggle
        kind="switch"
        label={t('call.consent')}
        description={t('call.consentDescription')}
        value={consentsToRecording}
        disabled={isDisabled}
        onChange={onConsentChange}
      />
    </Card>
  );
}
