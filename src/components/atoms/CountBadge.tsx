import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/src/theme';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** A number on the corner of its parent, whose label tells it to screen readers. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  return (
    count > 0 && (
      <View aria-hidden style={styles.badge}>
        <Text
          variant="tab"
          color="onDark"
          align="center"
          allowFontScaling={false}
        >
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Text>
      </View>
    )
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    end: -spacing.xxs,
    minWidth: 22,
    paddingHorizontal: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radii.round,
    backgroundColor: colors.emergency,
    pointerEvents: 'none',
  },
}));
