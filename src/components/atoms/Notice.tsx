import type { ReactNode } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import { type Tone, radii, spacing, tones, useTheme } from '@/src/theme';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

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
  const { foreground, background } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      style={{
        padding: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors[background],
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
      {action}
    </Row>
  );
}
