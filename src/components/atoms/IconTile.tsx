import { type Tone, radii, sizes, tones, useTheme } from '@/src/theme';

import { Icon, type IconComponent } from './Icon';
import { Column } from './Stack';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** An icon on a tinted square or circle. */
export function IconTile({
  icon,
  tone = 'brand',
  size = sizes.touchTarget,
  isRound,
}: IconTileProps) {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? radii.round : size * 0.3,
        backgroundColor:
          colors[tone === 'accent' ? 'accentTint' : tones[tone].background],
      }}
    >
      <Icon icon={icon} size={size / 2} color={tones[tone].foreground} />
    </Column>
  );
}
