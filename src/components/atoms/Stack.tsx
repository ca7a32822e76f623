import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Spacing, spacing } from '@/src/theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the free space of the parent. */
  grow?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  grow,
  style,
  ...props
}: StackProps) {
  return (
    <View
      {...props}
      style={[
        {
          gap: gap && spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  return (
    <Column
      {...props}
      align={align}
      style={[
        { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
    />
  );
}
