import { sizes, spacing, useTheme } from '@/src/theme';

import { type ButtonVariant, getButtonAppearance } from './Button.styles';
import { Gradient } from './Gradient';
import { Icon, type IconComponent } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  icon?: IconComponent;
  isLoading?: boolean;
  isCompact?: boolean;
  /** Shares the width of a Row. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  isCompact,
  grow,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { foreground, container } = getButtonAppearance(variant, useTheme());
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      onPress={isLoading ? undefined : onPress}
      style={[
        container,
        {
          // A pill on one line, and no rounder when large text wraps.
          borderRadius: sizes.button / 2,
          gap: spacing.xs,
          minHeight: isCompact ? sizes.touchTarget : sizes.button,
          paddingHorizontal: grow
            ? spacing.sm
            : isCompact
              ? spacing.md
              : spacing.lg,
          paddingVertical: spacing.xxs,
        },
        grow && { flex: 1 },
        style,
      ]}
    >
      {variant === 'primary' && (
        <Gradient from="primaryStart" to="primaryEnd" />
      )}
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon icon={icon} size={20} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'label'}
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
