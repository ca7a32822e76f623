import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/src/theme';

import { Pressable } from './Pressable';
import { Row } from './Stack';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xxs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'onBrand' : 'text'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.brand },
}));
