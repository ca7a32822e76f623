import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { addDayOff, removeDayOff } from '@/src/api/providerAccount';
import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { DateTimeField } from '@/src/components/blocks/DateTimeField';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { useAction } from '@/src/hooks/useAction';
import { formatDate } from '@/src/locale/format';

import type { ApprovedAccount } from './ProviderScreen';

const HORIZON_DAYS = 365;

export function DaysOff({ daysOff, isReadOnly, applyChange }: ApprovedAccount) {
  const { t } = useTranslation();
  const [today] = useState(() => new Date());
  const [newDay, setNewDay] = useState<Date>();
  const removal = useAction((day: string) => applyChange(removeDayOff(day)));

  return (
    <>
      <Text role="heading" variant="subheading" color="brand">
        {t('providerHours.daysOff')}
      </Text>
      {daysOff.map((day) => {
        const dayText = formatDate(parseISO(day));
        return (
          <ListRow
            key={day}
            title={dayText}
            leading={<IconTile icon={CalendarOff} tone="accent" />}
            trailing={
              <IconButton
                icon={Trash2}
                label={t('providerHours.removeDayOff', { day: dayText })}
                disabled={isReadOnly || removal.isPending}
                onPress={() => removal.run(day)}
              />
            }
          />
        );
      })}
      <ErrorNotice error={removal.error} />
      <Button
        variant="outline"
        icon={Plus}
        label={t('providerHours.addDayOff')}
        disabled={isReadOnly}
        onPress={() => setNewDay(addDays(today, 1))}
      />
      {newDay && (
        <ConfirmSheet
          isOpen
          onClose={() => setNewDay(undefined)}
          title={t('providerHours.addDayOff')}
          message={t('providerHours.dayOffMessage')}
          confirmLabel={t('common.save')}
          onConfirm={() => applyChange(addDayOff(format(newDay, 'yyyy-MM-dd')))}
        >
          <DateTimeField
            mode="date"
            label={t('providerHours.day')}
            value={newDay}
            minimumDate={today}
            maximumDate={addDays(today, HORIZON_DAYS)}
            onChange={setNewDay}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
