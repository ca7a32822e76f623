import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import { type Tone, radii, spacing, tones, useTheme } from '@/src/theme';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

// With less room than this, at the normal text size, the action moves under the message.
const MIN_MESSAGE_WIDTH = 160;

const DEFAULT_ICONS: Partial<Record<Tone, IconComponent>> = {
  danger: CircleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: ReactNode;
}

export function Notice({
  message,
  tone = 'accent',
  icon,
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      justify="flex-end"
      wrap
      style={{
        padding: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors[background],
      }}
    >
      <Row
        gap="sm"
        style={{
          flexGrow: 1,
          flexShrink: 1,
          flexBasis: MIN_MESSAGE_WIDTH * fontScale,
        }}
      >
        <Icon
          icon={icon ?? DEFAULT_ICONS[tone] ?? Info}
          size={22}
          color={foreground}
        />
        <Text variant="captionStrong" color={foreground} style={{ flex: 1 }}>
          {message}
        </Text>
      </Row>
      {action}
    </Row>
  );
}
