import { useTranslation } from 'react-i18next';

import { useIsFocused, useNavigation } from '@react-navigation/native';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';

import { updateProviderSettings } from '@/src/api/providerAccount';
import { findService } from '@/src/api/providers';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconTile } from '@/src/components/atoms/IconTile';
import { KeepAwake } from '@/src/components/atoms/KeepAwake';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { Toggle } from '@/src/components/atoms/Toggle';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { getDeviceAdapters } from '@/src/device/adapters';
import { useAction } from '@/src/hooks/useAction';
import { formatPrice } from '@/src/locale/format';

import type { ApprovedAccount } from './ProviderScreen';

const SWITCH_OFF_RING_COUNT = 2;

export function AvailabilityCard({
  profile,
  terms,
  isReadOnly,
  applyChange,
}: ApprovedAccount) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isSwitchedOn } = profile;

  const switching = useAction(async (value: boolean) => {
    if (value) {
      // Asked now, so that no prompt covers the first call.
      const { media, localNotifications } = getDeviceAdapters();
      await media.requestCameraPermission();
      await media.requestMicrophonePermission();
      await localNotifications.requestPermission();
    }
    await applyChange(updateProviderSettings({ isSwitchedOn: value }));
  });
  const dutyChange = useAction((hasEmergencyDuty: boolean) =>
    applyChange(updateProviderSettings({ hasEmergencyDuty })),
  );

  if (!findService(profile, 'instant')) {
    return (
      <Card tint="accentSurface" gap="sm">
        <Row gap="sm">
          <IconTile icon={Video} tone="accent" />
          <Text variant="label">{t('providerDashboard.setRatePrompt')}</Text>
        </Row>
        <Button
          label={t('providerDashboard.setRate')}
          onPress={() => navigation.navigate('ProviderServices')}
        />
      </Card>
    );
  }

  return (
    <Card gap="sm">
      {isSwitchedOn && isFocused && <KeepAwake />}
      <Row gap="sm">
        <IconTile
          icon={isSwitchedOn ? Video : VideoOff}
          tone={isSwitchedOn ? 'success' : 'neutral'}
        />
        <Column grow>
          <Toggle
            kind="switch"
            label={t('providerDashboard.takeCalls')}
            description={t(
              isSwitchedOn
                ? 'providerDashboard.switchedOn'
                : 'providerDashboard.switchedOff',
            )}
            value={isSwitchedOn}
            disabled={isReadOnly || switching.isPending}
            onChange={switching.run}
          />
        </Column>
      </Row>
      {!isSwitchedOn && profile.missedRingCount >= SWITCH_OFF_RING_COUNT && (
        <Notice icon={PhoneMissed} message={t('providerDashboard.missed')} />
      )}
      <ErrorNotice error={switching.error} />
      <Toggle
        kind="switch"
        label={t('providerDashboard.emergencyDuty')}
        description={t('providerDashboard.emergencyDutyDescription', {
          price: formatPrice(terms.maxEmergencyRate),
        })}
        value={profile.hasEmergencyDuty}
        disabled={isReadOnly || dutyChange.isPending}
        onChange={dutyChange.run}
      />
      <ErrorNotice error={dutyChange.error} />
    </Card>
  );
}
