import { StyleSheet, TextInput } from 'react-native';

import { normalizeDigits } from '@/src/helpers/text';
import { createStyles, radii } from '@/src/theme';

import { Column, Row } from './Stack';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so that paste and SMS autofill work. */
export function CodeInput({
  label,
  value,
  isInvalid,
  onChange,
}: CodeInputProps) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={{ direction: 'ltr' }}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <Column
          key={index}
          aria-hidden
          grow
          justify="center"
          style={[
            styles.box,
            isInvalid && styles.invalid,
            index === value.length && styles.active,
          ]}
        >
          <Text variant="heading" align="center" maxFontSizeMultiplier={1.4}>
            {value[index]}
          </Text>
        </Column>
      ))}
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) =>
          onChange(
            normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH),
          )
        }
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    height: 64,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2, borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
