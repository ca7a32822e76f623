import { useTranslation } from 'react-i18next';

import { type BlockMinutes, CALL_BLOCK_MINUTES } from '@/src/api/bookings';
import { Chip } from '@/src/components/atoms/Chip';
import { Row } from '@/src/components/atoms/Stack';
import { radii, sizes, spacing } from '@/src/theme';

interface BlockPickerProps {
  value: BlockMinutes;
  onChange: (minutes: BlockMinutes) => void;
  isDisabled: boolean;
}

/** Chooses the prepaid length of a call. */
export function BlockPicker({ value, onChange, isDisabled }: BlockPickerProps) {
  const { t } = useTranslation();
  return (
    <Row
      role="radiogroup"
      aria-label={t('book.duration')}
      gap="xs"
      align="stretch"
    >
      {CALL_BLOCK_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          label={t('common.minutes', { count: minutes })}
          isSelected={minutes === value}
          disabled={isDisabled && minutes !== value}
          onPress={() => onChange(minutes)}
          style={{
            flex: 1,
            minHeight: sizes.button,
            paddingHorizontal: spacing.xxs,
            borderRadius: radii.card,
          }}
        />
      ))}
    </Row>
  );
}
