import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Phone from 'lucide-react-native/icons/phone';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { Badge } from '@/src/components/atoms/Badge';
import { Column, Row } from '@/src/components/atoms/Stack';
import { EmergencyInterpreterCard } from '@/src/components/blocks/EmergencyInterpreterCard';
import { Screen } from '@/src/components/blocks/Screen';
import { formatPhone } from '@/src/helpers/phone';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { usePoliceSmsNumber } from '@/src/hooks/usePoliceSmsNumber';
import { useMedicalDetails } from '@/src/store/medicalCardStore';
import { useIsSignedIn } from '@/src/store/sessionStore';

import { BystanderNumbers } from './BystanderNumbers';
import { EmergencyTile } from './EmergencyTile';
import { FailedContactSheet } from './FailedContactSheet';
import { PoliceSmsCard } from './PoliceSmsCard';
import { SmsNotice } from './SmsNotice';
import { useEmergencyActions } from './useEmergencyActions';

export function EmergencyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isTextLarge = useIsTextLarge();
  const details = useMedicalDetails();
  const policeNumber = usePoliceSmsNumber();
  const actions = useEmergencyActions();
  const { locatingFor, composedSms, failedContact } = actions;
  const contactPhone = details?.contactPhone ?? null;
  const isLocatingForContact = locatingFor?.number === contactPhone;
  const smsNotice = composedSms && (
    <SmsNotice
      sms={composedSms}
      onShowText={() => actions.setFailedContact(composedSms)}
    />
  );

  return (
    <Screen
      title={t('emergency.title')}
      headerActions={
        !isTextLarge && (
          <Badge label={t('emergency.worksOffline')} tone="success" />
        )
      }
      // In large text, a pinned notice would cover the actions.
      footer={!isTextLarge && smsNotice}
    >
      <Column gap="xs">
        <Row gap="xs" align="stretch">
          <EmergencyTile
            icon={MapPin}
            title={t('emergency.shareLocation')}
            subtitle={t(
              isLocatingForContact
                ? 'emergency.locating'
                : 'emergency.shareLocationHint',
            )}
            isSolid
            isLoading={isLocatingForContact}
            onPress={() => actions.shareLocation(contactPhone)}
          />
          <EmergencyTile
            icon={MessageSquareWarning}
            title={t('emergency.presetSms')}
            subtitle={details?.smsTemplate || t('emergency.presetSmsHint')}
            isSolid
            onPress={() => actions.composeSms(contactPhone)}
          />
        </Row>
        <Row gap="xs" align="stretch">
          {contactPhone ? (
            <EmergencyTile
              icon={Phone}
              title={t('emergency.callContact')}
              subtitle={details?.contactName || formatPhone(contactPhone)}
              onPress={() => actions.callNumber(contactPhone)}
            />
          ) : (
            <EmergencyTile
              icon={UserPlus}
              title={t('emergency.addContact')}
              subtitle={t('emergency.addContactHint')}
              onPress={() => navigation.navigate('MedicalCardEditor')}
            />
          )}
          <EmergencyTile
            icon={HeartPulse}
            title={t('emergency.medicalCard')}
            subtitle={t('emergency.medicalCardHint')}
            onPress={() => navigation.navigate('MedicalCard')}
          />
        </Row>
      </Column>
      {isTextLarge && smsNotice}
      {isSignedIn && <EmergencyInterpreterCard />}
      {!!policeNumber && (
        <PoliceSmsCard
          number={policeNumber}
          isLocating={locatingFor?.number === policeNumber}
          onShareLocation={() => actions.shareLocation(policeNumber)}
          onComposeSms={() => actions.composeSms(policeNumber)}
        />
      )}
      <BystanderNumbers onCall={actions.callNumber} />
      {/* Signed out, it needs a sign-in first, so what works at once precedes it. */}
      {!isSignedIn && <EmergencyInterpreterCard />}
      {failedContact && (
        <FailedContactSheet
          contact={failedContact}
          onClose={() => actions.setFailedContact(undefined)}
        />
      )}
    </Screen>
  );
}
