import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { type ColorRole, useTheme } from '@/src/theme';
import { buildLogoMarkup } from '@/src/theme/logo';

interface LogoProps {
  size: number;
  color?: ColorRole;
}

export function Logo({ size, color = 'brand' }: LogoProps) {
  const markup = buildLogoMarkup(useTheme().colors[color]);
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="10 14 74 74">${markup}</svg>`}
        width={size}
        height={size}
      />
    </View>
  );
}
