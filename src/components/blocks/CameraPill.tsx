import { View } from 'react-native';

import { Spinner } from '@/src/components/atoms/Spinner';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import {
  type ColorRole,
  createStyles,
  radii,
  spacing,
  useTheme,
} from '@/src/theme';

interface CameraPillProps {
  label: string;
  dotColor?: ColorRole;
  isLoading?: boolean;
}

/** A status over a camera picture. Its text grows little, so that it covers no hand. */
export function CameraPill({ label, dotColor, isLoading }: CameraPillProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" gap="xs" style={styles.pill}>
      {isLoading && <Spinner color="onDark" />}
      {dotColor && (
        <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      )}
      <Text variant="caption" color="onDark" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.videoOverlay,
  },
  dot: { width: 10, height: 10, borderRadius: radii.round },
}));
