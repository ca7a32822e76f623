import { useTranslation } from 'react-i18next';

import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import memo from '@iconify-icons/fluent-emoji-flat/memo';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { useNavigation } from '@react-navigation/native';

import type { OwnProviderProfile } from '@/src/api/providerAccount';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { Illustration } from '@/src/components/blocks/Illustration';

const EMOJIS = {
  pending: hourglass,
  approved: partyPopper,
  rejected: memo,
  suspended: locked,
};

interface ApplicationStatusProps {
  profile: OwnProviderProfile;
  onApplyAgain?: () => void;
}

export function ApplicationStatus({
  profile: { status, statusReason },
  onApplyAgain,
}: ApplicationStatusProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="md" justify="center" style={{ flexGrow: 1 }}>
      <Illustration emoji={EMOJIS[status]} />
      <Column gap="xxs">
        <Text variant="heading" align="center">
          {t(`providerStatus.${status}`)}
        </Text>
        <Text color="secondaryText" align="center">
          {t(`providerStatus.${status}Message`)}
        </Text>
      </Column>
      {statusReason !== null && (
        <Card tint="dangerTint" gap="xxs">
          <Text variant="captionStrong" color="danger">
            {t('providerStatus.reason')}
          </Text>
          <Text color="danger">{statusReason}</Text>
        </Card>
      )}
      {status === 'approved' && (
        <Button
          label={t('providerStatus.openDashboard')}
          onPress={() => navigation.navigate('ProviderDashboard')}
        />
      )}
      {status === 'rejected' && onApplyAgain && (
        <Button label={t('providerStatus.applyAgain')} onPress={onApplyAgain} />
      )}
      {status === 'suspended' && (
        <Button
          label={t('providerDashboard.earnings')}
          variant="outline"
          onPress={() => navigation.navigate('ProviderEarnings')}
        />
      )}
    </Column>
  );
}
