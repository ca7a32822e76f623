import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { CampaignBanner } from '@/src/components/blocks/CampaignBanner';
import { NotificationBell } from '@/src/components/blocks/NotificationBell';
import { Screen } from '@/src/components/blocks/Screen';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { useProfile, useRefreshAllQueries } from '@/src/hooks/useProfile';
import type { TranslationKey } from '@/src/locale/i18n';

import { ServiceTiles, ShortcutTiles } from './HomeTiles';
import { TranslateHero } from './TranslateHero';

function getGreetingKey(hour: number): TranslationKey {
  if (hour >= 4 && hour < 12) {
    return 'home.morning';
  }
  return hour >= 12 && hour < 17 ? 'home.afternoon' : 'home.evening';
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const refreshAllQueries = useRefreshAllQueries();
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
  const hour = new Date(useCurrentTime(60_000)).getHours();

  return (
    <Screen onRefresh={refreshAllQueries}>
      <Row gap="xs" wrap={isTextLarge}>
        <Column grow={!isTextLarge} style={isTextLarge && { width: '100%' }}>
          <Text variant="caption" color="secondaryText">
            {t(getGreetingKey(hour))}
          </Text>
          <Text
            role="heading"
            variant="title"
            color="brand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {profile.data?.name ?? t('common.appName')}
          </Text>
        </Column>
        <NotificationBell />
        <Button
          isCompact
          grow={isTextLarge}
          variant="emergency"
          icon={Siren}
          label={t('home.emergency')}
          onPress={() => navigation.navigate('Emergency')}
        />
      </Row>
      {!isOnline && <Notice icon={WifiOff} message={t('home.offline')} />}
      <TranslateHero />
      <ServiceTiles />
      <ShortcutTiles />
      <CampaignBanner onPress={() => navigation.navigate('Contribute')} />
    </Screen>
  );
}
