import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { saveWeeklyHours } from '@/src/api/providerAccount';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Toggle } from '@/src/components/atoms/Toggle';
import { DateTimeField } from '@/src/components/blocks/DateTimeField';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Sheet } from '@/src/components/blocks/Sheet';
import { useAction } from '@/src/hooks/useAction';
import { formatDate } from '@/src/locale/format';

import type { ApprovedAccount } from './ProviderScreen';
import {
  type Interval,
  MAX_DAILY_INTERVAL_COUNT,
  STEP_MINUTES,
  WORKING_WEEKDAYS,
  convertToDate,
  convertToMinute,
  findIntervalProblem,
  replaceIntervals,
  suggestInterval,
} from './weeklyHours';

const BOUNDS = ['startMinute', 'endMinute'] as const;

interface WeekdaySheetProps {
  account: ApprovedAccount;
  weekday: number;
  onClose: () => void;
}

export function WeekdaySheet({ account, weekday, onClose }: WeekdaySheetProps) {
  const { t } = useTranslation();
  const { weeklyHours } = account.profile;
  const [intervals, setIntervals] = useState<Interval[]>(() => {
    const saved = weeklyHours.filter((item) => item.weekday === weekday);
    return saved.length > 0 ? saved : [suggestInterval([])];
  });
  const [shouldCopy, setShouldCopy] = useState(false);
  const problems = intervals.map((_interval, index) =>
    findIntervalProblem(intervals, index),
  );

  const submission = useAction(async () => {
    const weekdays = shouldCopy ? WORKING_WEEKDAYS : [weekday];
    await account.applyChange(
      saveWeeklyHours(replaceIntervals(weeklyHours, weekdays, intervals)),
    );
    onClose();
  });

  function setBound(index: number, bound: keyof Interval, date: Date): void {
    setIntervals(
      intervals.map((interval, otherIndex) =>
        otherIndex === index
          ? { ...interval, [bound]: convertToMinute(date, bound) }
          : interval,
      ),
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={formatDate(convertToDate(weekday), 'EEEE')}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={t('common.save')}
            disabled={problems.some(Boolean)}
            isLoading={submission.isPending}
            onPress={() => submission.run()}
          />
        </>
      }
    >
      <Toggle
        kind="switch"
        label={t('providerHours.isWorking')}
        value={intervals.length > 0}
        onChange={(isWorking) =>
          setIntervals(isWorking ? [suggestInterval([])] : [])
        }
      />
      {intervals.map((interval, index) => (
        <Card key={index} padding="sm">
          {BOUNDS.map((bound) => (
            <DateTimeField
              key={bound}
              mode="time"
              label={t(`providerHours.${bound}`)}
              minuteInterval={STEP_MINUTES}
              value={convertToDate(weekday, interval[bound])}
              onChange={(date) => setBound(index, bound, date)}
              error={
                bound === 'endMinute' && problems[index]
                  ? t(`providerHours.${problems[index]}`)
                  : undefined
              }
            />
          ))}
          {intervals.length > 1 && (
            <Button
              isCompact
              variant="danger"
              icon={Trash2}
              label={t('providerHours.removeInterval')}
              onPress={() =>
                setIntervals(intervals.filter((item) => item !== interval))
              }
            />
          )}
        </Card>
      ))}
      {intervals.length > 0 && intervals.length < MAX_DAILY_INTERVAL_COUNT && (
        <Button
          isCompact
          variant="link"
          icon={Plus}
          label={t('providerHours.addInterval')}
          onPress={() =>
            setIntervals([...intervals, suggestInterval(intervals)])
          }
        />
      )}
      {WORKING_WEEKDAYS.includes(weekday) && (
        <Toggle
          kind="checkbox"
          label={t('providerHours.copy')}
          value={shouldCopy}
          onChange={setShouldCopy}
        />
      )}
    </Sheet>
  );
}
