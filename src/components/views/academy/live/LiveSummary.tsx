import { useTranslation } from 'react-i18next';

import Armchair from 'lucide-react-native/icons/armchair';
import Radio from 'lucide-react-native/icons/radio';

import type { LiveLesson } from '@/src/api/liveLessons';
import { Badge } from '@/src/components/atoms/Badge';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { formatDate, formatTime } from '@/src/locale/format';

import { TeacherName } from '../shared/TeacherName';

const SEAT_COUNT = 6;
const PHASE_TONES = {
  upcoming: 'brand',
  open: 'success',
  ended: 'neutral',
} as const;

export function LiveSummary({ lesson }: { lesson: LiveLesson }) {
  const { t } = useTranslation();
  const { liveAt, phase, freeSeatCount, isTeacherUnavailable } = lesson;
  return (
    <>
      <Card tint="accentTint" gap="sm">
        <Row gap="sm">
          <Column grow align="flex-start" gap="xxs">
            {!isTeacherUnavailable && (
              <Badge
                tone={PHASE_TONES[phase]}
                label={t(`liveLesson.phase.${phase}`)}
              />
            )}
            <Text variant="subheading">{formatDate(liveAt)}</Text>
            <Text>
              {formatTime(liveAt)} ·{' '}
              {t('common.minutes', { count: lesson.durationMinutes })}
            </Text>
            <TeacherName name={lesson.teacher.name} />
          </Column>
          <IconTile icon={Radio} size={72} isRound />
        </Row>
        {!!lesson.description && <Text>{lesson.description}</Text>}
      </Card>
      {phase !== 'ended' && !isTeacherUnavailable && (
        <Card>
          <Text variant="label">
            {t('liveLesson.freeSeats', { count: freeSeatCount })}
          </Text>
          <Row justify="space-between">
            {Array.from({ length: SEAT_COUNT }, (_, index) => {
              const isReserved = index < SEAT_COUNT - freeSeatCount;
              return (
                <Icon
                  key={index}
                  icon={Armchair}
                  size={36}
                  isFilled={isReserved}
                  color={isReserved ? 'brand' : 'inputBorder'}
                />
              );
            })}
          </Row>
        </Card>
      )}
    </>
  );
}
