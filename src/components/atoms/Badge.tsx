import { type Tone, radii, spacing, tones, useTheme } from '@/src/theme';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap="xxs"
      style={{
        flexShrink: 1,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xxs,
        borderRadius: radii.card,
        backgroundColor: colors[background],
      }}
    >
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}
