import { Icon, type IconComponent } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Spinner } from '@/src/components/atoms/Spinner';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { type ColorRole, radii, spacing, useTheme } from '@/src/theme';

interface ControlButtonProps {
  icon: IconComponent;
  label: string;
  background?: ColorRole;
  size?: number;
  /** Inverts the colours of a control that is switched on. */
  isActive?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A round, labelled button on a dark surface. */
export function ControlButton({
  icon,
  label,
  background = 'videoControl',
  size = 60,
  isActive,
  isLoading,
  onPress,
}: ControlButtonProps) {
  const { colors } = useTheme();
  const foreground =
    isActive || background === 'online' ? 'onPrimary' : 'onDark';
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={{ flex: 1, maxWidth: size + spacing.lg, gap: spacing.xxs }}
    >
      <Column
        align="center"
        justify="center"
        style={{
          alignSelf: 'center',
          width: size,
          height: size,
          borderRadius: radii.round,
          backgroundColor: colors[isActive ? 'onDark' : background],
        }}
      >
        {isLoading ? (
          <Spinner color={foreground} />
        ) : (
          <Icon icon={icon} size={size * 0.45} color={foreground} />
        )}
      </Column>
      <Text
        variant="caption"
        color="onDark"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}
