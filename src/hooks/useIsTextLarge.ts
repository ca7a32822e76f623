import { useWindowDimensions } from 'react-native';

const MAX_NORMAL_FONT_SCALE = 1.25;

/** True when the phone's text size calls for fewer columns and less decoration. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_NORMAL_FONT_SCALE;
}
