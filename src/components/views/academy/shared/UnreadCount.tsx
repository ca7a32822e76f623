import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { createStyles, radii, spacing } from '@/src/theme';

const MAX_SHOWN_COUNT = 99;

export function UnreadCount({ count }: { count: number }) {
  const styles = useStyles();
  return count === 0 ? null : (
    <Column style={styles.badge}>
      <Text
        variant="captionStrong"
        color="onDark"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {Math.min(count, MAX_SHOWN_COUNT)}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.emergency,
  },
}));
