import { sizes, useTheme } from '@/src/theme';

import { type ButtonVariant, getButtonAppearance } from './Button.styles';
import { Icon, type IconComponent } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Spinner } from './Spinner';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  size?: number;
  isDirectional?: boolean;
  isFilled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'neutral',
  size = sizes.touchTarget,
  isDirectional,
  isFilled,
  isLoading,
  onPress,
  style,
  ...props
}: IconButtonProps) {
  const { foreground, container } = getButtonAppearance(variant, useTheme());
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      onPress={isLoading ? undefined : onPress}
      style={[container, { width: size, height: size }, style]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        <Icon
          icon={icon}
          size={Math.round(size * 0.46)}
          color={foreground}
          isDirectional={isDirectional}
          isFilled={isFilled}
        />
      )}
    </Pressable>
  );
}
