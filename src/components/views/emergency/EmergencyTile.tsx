import { Icon, type IconComponent } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Spinner } from '@/src/components/atoms/Spinner';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { radii, spacing, useTheme } from '@/src/theme';

const ICON_SIZE = 44;

interface EmergencyTileProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  isSolid?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function EmergencyTile({
  icon,
  title,
  subtitle,
  isSolid,
  isLoading,
  onPress,
}: EmergencyTileProps) {
  const { colors } = useTheme();
  const color = isSolid ? 'onDark' : 'danger';
  return (
    <Pressable
      aria-label={title}
      accessibilityHint={subtitle}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={{
        flexGrow: 1,
        flexBasis: 0,
        justifyContent: 'space-between',
        alignItems: 'flex-start',
        gap: spacing.sm,
        minHeight: 168,
        padding: spacing.md,
        borderRadius: radii.hero,
        backgroundColor: isSolid ? colors.emergency : colors.dangerTint,
      }}
    >
      <Column justify="center" style={{ height: ICON_SIZE }}>
        {isLoading ? (
          <Spinner color={color} size="large" />
        ) : (
          <Icon icon={icon} size={ICON_SIZE} color={color} />
        )}
      </Column>
      <Column style={{ alignSelf: 'stretch' }}>
        <Text
          variant="subheading"
          color={color}
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={1.6}
        >
          {subtitle}
        </Text>
      </Column>
    </Pressable>
  );
}
