import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';

import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { getDeviceAdapters } from '@/src/device/adapters';
import type { DatePickerProps } from '@/src/device/datePicker/types';
import { formatDate, formatTime } from '@/src/locale/format';
import { getLanguage } from '@/src/locale/i18n';
import { createStyles, radii, sizes, spacing, useTheme } from '@/src/theme';

interface DateTimeFieldProps extends Pick<
  DatePickerProps,
  | 'label'
  | 'mode'
  | 'value'
  | 'onChange'
  | 'minimumDate'
  | 'maximumDate'
  | 'minuteInterval'
> {
  error?: string;
}

/** Edits the date or the time of `value`. It needs the full width: iOS draws its wheel in place. */
export function DateTimeField({ error, ...props }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { DatePicker, isDialog } = getDeviceAdapters().datePicker;
  const { label, mode, value } = props;
  const text = mode === 'date' ? formatDate(value) : formatTime(value);
  const picker = (
    <DatePicker
      {...props}
      language={getLanguage()}
      isDark={isDark}
      onClose={() => setIsOpen(false)}
    />
  );

  return (
    <Column gap="xxs">
      <Text variant="captionStrong">{label}</Text>
      <Pressable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        style={[styles.field, isOpen && styles.open, !!error && styles.invalid]}
      >
        <Icon
          icon={mode === 'date' ? Calendar : Clock}
          size={20}
          color="secondaryText"
        />
        <Text>{text}</Text>
      </Pressable>
      {isOpen && isDialog && picker}
      {isOpen && !isDialog && (
        <Card tint="brandSurface" padding="xxs">
          {picker}
          <Button
            label={t('common.done')}
            variant="link"
            isCompact
            onPress={() => setIsOpen(false)}
          />
        </Card>
      )}
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  open: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
}));
