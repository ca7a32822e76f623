import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { updateProviderSettings } from '@/src/api/providerAccount';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { Toggle } from '@/src/components/atoms/Toggle';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { useAction } from '@/src/hooks/useAction';
import { formatDate, formatTime } from '@/src/locale/format';
import { createStyles, sizes, spacing } from '@/src/theme';

import { DaysOff } from './DaysOff';
import { type ApprovedAccount, ProviderScreen } from './ProviderScreen';
import { WeekdaySheet } from './WeekdaySheet';
import { type Interval, WEEKDAYS, convertToDate } from './weeklyHours';

function formatInterval({ startMinute, endMinute }: Interval): string {
  return [startMinute, endMinute]
    .map((minute) => formatTime(convertToDate(0, minute)))
    .join(' – ');
}

function WeeklyHours(account: ApprovedAccount) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [editedWeekday, setEditedWeekday] = useState<number>();
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {t('providerHours.prompt')}
      </Text>
      <Card padding="xxs" style={{ gap: 0 }}>
        {WEEKDAYS.map((weekday) => {
          const lines = account.profile.weeklyHours
            .filter((interval) => interval.weekday === weekday)
            .map(formatInterval);
          return (
            <Pressable
              key={weekday}
              disabled={account.isReadOnly}
              onPress={() => setEditedWeekday(weekday)}
              style={[styles.day, weekday > 0 && styles.divider]}
            >
              <Text variant="bodyStrong">
                {formatDate(convertToDate(weekday), 'EEEE')}
              </Text>
              <Column grow>
                <Text
                  align="end"
                  color={lines.length > 0 ? 'brand' : 'secondaryText'}
                >
                  {lines.join('\n') || t('providerHours.notWorking')}
                </Text>
              </Column>
              <Icon
                icon={ChevronRight}
                size={20}
                color="secondaryText"
                isDirectional
              />
            </Pressable>
          );
        })}
      </Card>
      {editedWeekday !== undefined && (
        <WeekdaySheet
          account={account}
          weekday={editedWeekday}
          onClose={() => setEditedWeekday(undefined)}
        />
      )}
    </>
  );
}

function AutomaticAcceptance({
  profile,
  isReadOnly,
  applyChange,
}: ApprovedAccount) {
  const { t } = useTranslation();
  const change = useAction((acceptsAutomatically: boolean) =>
    applyChange(updateProviderSettings({ acceptsAutomatically })),
  );
  return (
    <Card tint="brandSurface">
      <Toggle
        kind="switch"
        label={t('providerHours.autoAccept')}
        description={t('providerHours.autoAcceptDescription')}
        value={profile.acceptsAutomatically}
        disabled={isReadOnly || change.isPending}
        onChange={change.run}
      />
      <ErrorNotice error={change.error} />
    </Card>
  );
}

export function ProviderHoursScreen() {
  const { t } = useTranslation();
  return (
    <ProviderScreen title={t('providerHours.title')}>
      {(account) => (
        <>
          <WeeklyHours {...account} />
          <AutomaticAcceptance {...account} />
          <DaysOff {...account} />
        </>
      )}
    </ProviderScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
    marginHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
