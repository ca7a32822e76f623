import { useTranslation } from 'react-i18next';

import Scissors from 'lucide-react-native/icons/scissors';

import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { Slider } from '@/src/components/atoms/Slider';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { formatDuration } from '@/src/helpers/duration';

import { type TrimRange, moveTrimEnd } from './trimRange';

const ENDS = [
  { end: 'startMs', labelKey: 'invite.trimStart' },
  { end: 'endMs', labelKey: 'invite.trimEnd' },
] as const;

interface TrimControlsProps {
  durationMs: number;
  range: TrimRange;
  onChange: (range: TrimRange) => void;
}

export function TrimControls({
  durationMs,
  range,
  onChange,
}: TrimControlsProps) {
  const { t } = useTranslation();
  return (
    <Card tint="accentSurface" gap="xxs">
      <Row gap="xs">
        <Icon icon={Scissors} size={20} color="accent" />
        <Text role="alert" variant="bodyStrong" color="accent">
          {t('invite.trimPrompt')}
        </Text>
      </Row>
      {ENDS.map(({ end, labelKey }) => (
        <Row key={end} gap="md">
          <Text variant="captionStrong" style={{ minWidth: 40 }}>
            {t(labelKey)}
          </Text>
          <Slider
            label={t(labelKey)}
            value={range[end] / durationMs}
            onChange={(fraction) =>
              onChange(
                moveTrimEnd(range, end, fraction * durationMs, durationMs),
              )
            }
          />
          <Text variant="caption" style={{ minWidth: 40 }}>
            {formatDuration(range[end] / 1000)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
