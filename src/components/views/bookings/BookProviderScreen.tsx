import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { yupResolver } from '@hookform/resolvers/yup';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import { StackActions, useNavigation } from '@react-navigation/native';
import { object, string } from 'yup';

import type { Pin } from '@/src/api/bookings';
import { fetchProvider, findService } from '@/src/api/providers';
import { Button } from '@/src/components/atoms/Button';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ChipGroup } from '@/src/components/blocks/ChipGroup';
import { DiscardGuard } from '@/src/components/blocks/DiscardGuard';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { ProviderCard } from '@/src/components/blocks/ProviderCard';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { getDeviceAdapters } from '@/src/device/adapters';
import { useQuery } from '@/src/hooks/useQuery';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { formatDateTime } from '@/src/locale/format';

import { ModePicker, SCHEDULED_MODES, SERVICE_TYPES } from './ModePicker';
import { PinField } from './PinField';
import { type BookingDraft, ReviewSheet } from './ReviewSheet';
import { SlotPicker } from './SlotPicker';

const DURATIONS = [15, 30, 45, 60, 90, 120, 180];
const DEFAULT_DURATION = 30;
const MAX_ADDRESS_LENGTH = 300;

export function BookProviderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = useRouteParams<'BookProvider'>();
  const { providerId } = params;
  const query = useQuery(`providers/${providerId}`, () =>
    fetchProvider(providerId),
  );
  const [requestedMode, setRequestedMode] = useState(params.mode);
  const [requestedDuration, setRequestedDuration] = useState(DEFAULT_DURATION);
  const [startAt, setStartAt] = useState<string>();
  const [pin, setPin] = useState<Pin>();
  const [draft, setDraft] = useState<BookingDraft>();
  const [bookingId, setBookingId] = useState<string>();
  const { control, handleSubmit } = useForm({
    defaultValues: { address: '' },
    resolver: yupResolver(
      object({ address: string().trim().required(t('book.addressRequired')) }),
    ),
  });
  const typedAddress = useWatch({ control, name: 'address' });

  const provider = query.data;
  const modes = SCHEDULED_MODES.filter(
    (value) => provider && findService(provider, SERVICE_TYPES[value]),
  );
  const mode = modes.find((value) => value === requestedMode) ?? modes[0];
  const service =
    provider && mode && findService(provider, SERVICE_TYPES[mode]);
  const minMinutes = service?.minMinutes ?? DEFAULT_DURATION;
  const durations = [
    minMinutes,
    ...DURATIONS.filter((minutes) => minutes > minMinutes),
  ];
  const durationMin = durations.includes(requestedDuration)
    ? requestedDuration
    : minMinutes;

  // An effect, so that DiscardGuard has let go before the screen is removed.
  useEffect(() => {
    if (bookingId) {
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate('BookingDetail', { bookingId });
      void getDeviceAdapters().localNotifications.requestPermission();
    }
  }, [bookingId, navigation]);

  function reviewBooking(): void {
    if (!mode || !startAt) {
      return;
    }
    const input = { providerId, mode, durationMin, startAt };
    if (mode === 'in_person') {
      void handleSubmit(({ address }) =>
        setDraft({ input, location: { address, pin } }),
      )();
    } else {
      setDraft({ input });
    }
  }

  return (
    <Screen
      title={t('book.title')}
      footer={
        mode && (
          <>
            {startAt && (
              <Text variant="captionStrong" align="center">
                {formatDateTime(startAt)}
              </Text>
            )}
            <Button
              label={t(startAt ? 'book.review' : 'book.pickTime')}
              disabled={!startAt || query.isReadOnly}
              onPress={reviewBooking}
            />
          </>
        )
      }
    >
      <QueryState query={query}>
        {(loadedProvider) => (
          <ProviderCard
            isExpanded
            provider={loadedProvider}
            serviceType={service?.type}
          />
        )}
      </QueryState>
      {provider && !mode && (
        <EmptyState emoji={spiralCalendar} title={t('book.noSlots')} />
      )}
      {mode && (
        <Column gap="md">
          <ModePicker
            modes={modes}
            value={mode}
            onChange={(value) => {
              setRequestedMode(value);
              setStartAt(undefined);
            }}
          />
          {mode === 'in_person' && (
            <Column gap="xs">
              <FormTextField
                control={control}
                name="address"
                label={t('book.address')}
                hint={t('book.addressHint')}
                maxLength={MAX_ADDRESS_LENGTH}
                textContentType="fullStreetAddress"
              />
              <PinField value={pin} onChange={setPin} />
            </Column>
          )}
          <ChipGroup
            kind="radio"
            label={t('book.duration')}
            values={durations}
            selectedValues={[durationMin]}
            getLabel={(count) => t('common.minutes', { count })}
            onPress={(minutes) => {
              setRequestedDuration(minutes);
              setStartAt(undefined);
            }}
          />
          <SlotPicker
            providerId={providerId}
            durationMin={durationMin}
            value={startAt}
            onChange={setStartAt}
          />
        </Column>
      )}
      {provider && draft && !bookingId && (
        <ReviewSheet
          {...draft}
          provider={provider}
          onPaid={setBookingId}
          onClose={() => {
            setDraft(undefined);
            invalidateQueries('slots');
          }}
        />
      )}
      <DiscardGuard isDirty={typedAddress.trim() !== '' && !bookingId} />
    </Screen>
  );
}
