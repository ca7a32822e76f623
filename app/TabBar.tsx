import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { Pressable } from '@/src/components/atoms/Pressable';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { createStyles, fontFamilies, radii, sizes, spacing } from '@/src/theme';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <Row
      role="tablist"
      align="stretch"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isFocused = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Column
              style={[styles.indicator, isFocused && styles.activeIndicator]}
            >
              {options?.tabBarIcon?.({
                focused: isFocused,
                color: '',
                size: 22,
              })}
            </Column>
            <Text
              variant="tab"
              align="center"
              color={isFocused ? 'brand' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={isFocused && { fontFamily: fontFamilies.semiBold }}
            >
              {options?.title}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.touchTarget },
  indicator: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  activeIndicator: { backgroundColor: colors.brandTint },
}));
