import { createStyles, radii, sizes, spacing } from '@/src/theme';

import { Icon, type IconComponent } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  /** Makes the chip a radio button, or a checkbox with `role="checkbox"`. */
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, style, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'text';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...props}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
