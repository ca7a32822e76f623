import { View } from 'react-native';

import { createStyles, radii, useTheme } from '@/src/theme';

import { Column } from './Stack';
import { Text } from './Text';

const BACKGROUNDS = ['accentTint', 'brandTint', 'successTint'] as const;

interface AvatarProps {
  name: string;
  size?: number;
  isOnline?: boolean;
}

export function Avatar({ name, size = 56, isOnline }: AvatarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [initial = ''] = name.trim();
  const background =
    BACKGROUNDS[name.length % BACKGROUNDS.length] ?? 'brandTint';
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.round,
        backgroundColor: colors[background],
      }}
    >
      <Text
        variant="subheading"
        align="center"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
      >
        {initial.toUpperCase()}
      </Text>
      {isOnline && <View style={styles.presence} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  presence: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.round,
    backgroundColor: colors.online,
  },
}));
