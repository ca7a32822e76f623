import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import { parseISO } from 'date-fns/parseISO';

import { fetchSlots } from '@/src/api/bookings';
import { Chip } from '@/src/components/atoms/Chip';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { QueryState } from '@/src/components/blocks/QueryState';
import { useQuery } from '@/src/hooks/useQuery';
import { formatDate, formatTime } from '@/src/locale/format';
import { createStyles, radii, spacing } from '@/src/theme';

const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
const HOURS_PER_DAY_PART = 6;

interface SlotPickerProps {
  providerId: string;
  durationMin: number;
  value: string | undefined;
  onChange: (startAt: string | undefined) => void;
}

export function SlotPicker({
  providerId,
  durationMin,
  value,
  onChange,
}: SlotPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [requestedDay, setRequestedDay] = useState<string>();
  const query = useQuery(
    `slots/${providerId}/${durationMin}/${requestedDay}`,
    () => fetchSlots(providerId, durationMin, requestedDay),
    { isCachedOffline: false },
  );
  // The days stay on screen, at their scroll position, while another day's times load.
  const [days, setDays] = useState<string[]>([]);
  if (query.data && query.data.days !== days) {
    setDays(query.data.days);
  }
  const selectedDay = query.data?.day ?? requestedDay;

  function renderDay(day: string) {
    const isSelected = day === selectedDay;
    const color = isSelected ? 'onBrand' : 'text';
    const date = parseISO(day);
    return (
      <Pressable
        key={day}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date)}
        onPress={() => {
          setRequestedDay(day);
          onChange(undefined);
        }}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <Text variant="tab" color={color}>
          {formatDate(date, 'EEE')}
        </Text>
        <Text variant="subheading" color={color}>
          {formatDate(date, 'd')}
        </Text>
        <Text variant="tab" color={color}>
          {formatDate(date, 'LLL')}
        </Text>
      </Pressable>
    );
  }

  function renderDayPart(startTimes: string[], index: number) {
    const dayPart = DAY_PARTS[index];
    const times = startTimes.filter(
      (time) =>
        Math.floor(new Date(time).getHours() / HOURS_PER_DAY_PART) === index,
    );
    return (
      dayPart &&
      times.length > 0 && (
        <Column key={dayPart} gap="xxs">
          <Text variant="caption" color="secondaryText">
            {t(`book.${dayPart}`)}
          </Text>
          <Row wrap gap="xs">
            {times.map((time) => (
              <Chip
                key={time}
                label={formatTime(time)}
                isSelected={time === value}
                onPress={() => onChange(time)}
                style={styles.time}
              />
            ))}
          </Row>
        </Column>
      )
    );
  }

  return (
    <Column gap="xs">
      {days.length > 0 && (
        <>
          <Text variant="captionStrong">{t('book.day')}</Text>
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label={t('book.day')}
            showsHorizontalScrollIndicator={false}
            style={styles.dayStrip}
            contentContainerStyle={styles.days}
          >
            {days.map(renderDay)}
          </ScrollView>
        </>
      )}
      <QueryState query={query}>
        {({ startTimes }) =>
          startTimes.length > 0 ? (
            <Column role="radiogroup" aria-label={t('book.time')} gap="xs">
              {DAY_PARTS.map((_name, index) =>
                renderDayPart(startTimes, index),
              )}
            </Column>
          ) : (
            <EmptyState
              emoji={spiralCalendar}
              title={t('book.noSlots')}
              message={t('book.noSlotsHint')}
            />
          )
        }
      </QueryState>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dayStrip: { flexGrow: 0, marginHorizontal: -spacing.md },
  days: { gap: spacing.xs, paddingHorizontal: spacing.md },
  day: {
    alignItems: 'center',
    minWidth: 62,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedDay: { borderColor: colors.brand, backgroundColor: colors.brand },
  time: { minWidth: '23%', paddingHorizontal: spacing.xs },
}));
