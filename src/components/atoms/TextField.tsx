import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  createStyles,
  radii,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '@/src/theme';

import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search or chat field. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  hint?: string;
  error?: string;
  /** For phone numbers, email addresses and codes. */
  isLeftToRight?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  isLeftToRight,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const direction = isLeftToRight ? 'ltr' : theme.direction;
  return (
    <Column gap="xxs">
      {!isLabelHidden && <Text variant="captionStrong">{label}</Text>}
      <Row
        gap="xs"
        style={[
          styles.field,
          { direction },
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={20} color="secondaryText" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={theme.colors.lowConfidenceText}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { textAlign: direction === 'rtl' ? 'right' : 'left' },
            props.multiline && styles.multiline,
            style,
          ]}
        />
      </Row>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.label.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: sizes.button * 2,
    paddingTop: spacing.sm,
    textAlignVertical: 'top',
  },
}));
