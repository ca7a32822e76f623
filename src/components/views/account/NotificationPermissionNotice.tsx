import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import useSWR from 'swr';

import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { getDeviceAdapters } from '@/src/device/adapters';

/** Offers the system's prompt while notifications are off, and the settings once it is refused. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { localNotifications } = getDeviceAdapters();
  const [wasRefused, setWasRefused] = useState(false);
  // SWR reads the permission again when the user returns from the settings.
  const { data: permission, mutate } = useSWR(
    'notification-permission',
    () => localNotifications.getPermission(),
    { focusThrottleInterval: 0 },
  );

  async function requestPermission(): Promise<void> {
    setWasRefused((await localNotifications.requestPermission()) === 'denied');
    await mutate();
  }

  return (
    permission === 'denied' && (
      <Card tint="accentSurface">
        <Row gap="sm">
          <Icon icon={BellOff} color="accent" />
          <Text variant="captionStrong">{t('notifications.disabled')}</Text>
        </Row>
        <Button
          isCompact
          label={t(wasRefused ? 'common.openSettings' : 'notifications.enable')}
          onPress={wasRefused ? () => openSettings() : requestPermission}
        />
      </Card>
    )
  );
}
