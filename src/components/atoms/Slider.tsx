import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import {
  type ColorRole,
  createStyles,
  radii,
  sizes,
  useTheme,
} from '@/src/theme';

const THUMB_SIZE = 16;
const ACCESSIBILITY_STEP = 0.05;

interface SliderProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  value: number;
  onChange: (value: number) => void;
  trackColor?: ColorRole;
}

/** A position in time, which runs left to right in both languages. */
export function Slider({
  label,
  value,
  onChange,
  trackColor = 'inputBorder',
}: SliderProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const percent = Math.min(Math.max(value, 0), 1) * 100;

  function changeValue(newValue: number): void {
    onChange(Math.min(Math.max(newValue, 0), 1));
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    changeValue(nativeEvent.locationX / width);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(
          value +
            (nativeEvent.actionName === 'increment' ? 1 : -1) *
              ACCESSIBILITY_STEP,
        )
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        handleTouch(event);
        // Stops an enclosing ScrollView on Android from taking over the drag.
        return true;
      }}
      onResponderMove={handleTouch}
      style={styles.touchArea}
    >
      <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
        <View style={styles.thumb} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchArea: {
    flexGrow: 1,
    justifyContent: 'center',
    height: sizes.touchTarget,
    direction: 'ltr',
  },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 4,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
  fill: {
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.primaryStart,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radii.round,
    backgroundColor: colors.primaryStart,
  },
}));
