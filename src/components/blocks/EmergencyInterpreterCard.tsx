import { useTranslation } from 'react-i18next';

import { StackActions, useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';

import { CALL_BLOCK_MINUTES } from '@/src/api/bookings';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useOffers } from '@/src/hooks/useOffers';
import { useIsSignedIn } from '@/src/store/sessionStore';

/** The interpreter call of the Emergency screen. Signed out, it leads to the sign-in. */
export function EmergencyInterpreterCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const minutesLeft = useOffers().data?.emergencyMinutesLeft;
  const isFree = (minutesLeft ?? 0) >= Math.min(...CALL_BLOCK_MINUTES);

  function getSubtitle(): string {
    if (!isOnline) {
      return t('emergencyCall.offline');
    }
    return minutesLeft === undefined
      ? t('emergencyCall.allowance')
      : t('emergencyCall.minutesLeft', { count: minutesLeft });
  }

  return (
    <Card gap="sm">
      <Row gap="sm">
        <IconTile icon={Video} />
        <Column grow>
          <Text variant="label">{t('emergencyCall.title')}</Text>
          <Text variant="caption" color="secondaryText">
            {getSubtitle()}
          </Text>
        </Column>
      </Row>
      {isSignedIn ? (
        <Button
          variant="brand"
          label={t(isFree ? 'emergencyCall.callFree' : 'emergencyCall.call')}
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate('InterpreterNow', { isEmergency: true })
          }
        />
      ) : (
        <Button
          variant="outline"
          label={t('emergencyCall.signIn')}
          disabled={!isOnline}
          // Left in the stack, Emergency would cover the name form that follows a first sign-in.
          onPress={() => navigation.dispatch(StackActions.replace('SignIn'))}
        />
      )}
    </Card>
  );
}
