import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import alarmClock from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import handshake from '@iconify-icons/fluent-emoji-flat/handshake';
import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import telephoneReceiver from '@iconify-icons/fluent-emoji-flat/telephone-receiver';
import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Users from 'lucide-react-native/icons/users';

import { type Booking, rateBooking } from '@/src/api/bookings';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Notice } from '@/src/components/atoms/Notice';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { Illustration } from '@/src/components/blocks/Illustration';
import { AmountRow } from '@/src/components/blocks/PriceBreakdown';
import { RatingPrompt } from '@/src/components/blocks/RatingPrompt';
import { ReportSheet } from '@/src/components/blocks/ReportSheet';
import { Screen } from '@/src/components/blocks/Screen';
import { formatPrice } from '@/src/locale/format';

import { getOtherParty, getOutcome } from './callRules';

const EMOJIS = {
  completed: handshake,
  connectionLost: satelliteAntenna,
  noAnswer: alarmClock,
  declined: telephoneReceiver,
  neverConnected: satelliteAntenna,
  absent: alarmClock,
  cancelled: telephoneReceiver,
};

interface CallSummaryProps {
  booking: Booking;
  isCaller: boolean;
}

function Settlement({ booking, isCaller }: CallSummaryProps) {
  const { t } = useTranslation();
  const { billedMinutes, paidAmount, refundedAmount, price } = booking;
  const formatMinutes = (count: number) => t('common.minutes', { count });
  return (
    <Card tint="inset">
      <AmountRow
        label={t('callSummary.billedTime')}
        value={formatMinutes(billedMinutes ?? 0)}
      />
      {isCaller && price.emergencyMinutes > 0 && (
        <AmountRow
          label={t('callSummary.freeMinutes')}
          value={formatMinutes(price.emergencyMinutes)}
        />
      )}
      {isCaller && refundedAmount > 0 && (
        <AmountRow
          label={t('callSummary.paid')}
          value={formatPrice(paidAmount)}
        />
      )}
      <AmountRow
        variant="label"
        label={t(isCaller ? 'callSummary.cost' : 'callSummary.earning')}
        value={formatPrice(
          isCaller ? paidAmount - refundedAmount : booking.providerEarning,
        )}
      />
    </Card>
  );
}

export function CallSummary({ booking, isCaller }: CallSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);
  const [selectedRating, setSelectedRating] = useState<number>();
  const { id, status, mode, isEmergency, paidAmount, refundedAmount } = booking;
  const otherParty = getOtherParty(booking, isCaller);
  const outcome = getOutcome(booking);
  const isCompleted = status === 'completed';
  const offersAnother = isCaller && outcome !== 'completed';
  const anotherKey = isCompleted ? 'callSummary.callAgain' : 'ring.pickAnother';

  function leaveSummary(): void {
    if (selectedRating && booking.rating === null) {
      // After a failure, Sessions still offers the rating.
      rateBooking(id, selectedRating).catch(() => {});
    }
    if (isCaller && mode === 'instant') {
      navigation.dispatch(StackActions.popToTop());
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      footer={
        <>
          {offersAnother && (
            <Button
              icon={Users}
              label={t(mode === 'instant' ? anotherKey : 'callSummary.callNow')}
              onPress={() =>
                navigation.dispatch(
                  StackActions.popTo('InterpreterNow', { isEmergency }),
                )
              }
            />
          )}
          <Button
            label={t('common.done')}
            variant={offersAnother ? 'neutral' : 'primary'}
            onPress={leaveSummary}
          />
        </>
      }
    >
      <Column gap="sm" justify="center" style={{ flexGrow: 1 }}>
        <Illustration emoji={EMOJIS[outcome]} />
        <Column>
          <Text role="heading" variant="heading" color="brand" align="center">
            {t(
              outcome === 'noAnswer' && !isCaller
                ? 'callSummary.missed'
                : `callSummary.outcome.${outcome}`,
            )}
          </Text>
          {otherParty && (
            <Text color="secondaryText" align="center">
              {otherParty.name}
            </Text>
          )}
        </Column>
        {isCaller && refundedAmount > 0 && (
          <Notice
            tone="success"
            icon={RotateCcw}
            message={t('callSummary.refunded', {
              price: formatPrice(refundedAmount),
            })}
          />
        )}
        {isCaller && !isCompleted && paidAmount === 0 && (
          <Notice tone="success" message={t('callSummary.nothingUsed')} />
        )}
        {isCompleted && <Settlement booking={booking} isCaller={isCaller} />}
        {isCompleted && isCaller && (
          <RatingPrompt booking={booking} onSelect={setSelectedRating} />
        )}
      </Column>
      {otherParty && (
        <>
          <Button
            isCompact
            variant="link"
            icon={Flag}
            label={t('report.title')}
            onPress={() => setIsReporting(true)}
          />
          <ReportSheet
            isOpen={isReporting}
            onClose={() => setIsReporting(false)}
            user={otherParty}
            bookingId={id}
          />
        </>
      )}
    </Screen>
  );
}
