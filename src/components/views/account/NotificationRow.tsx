import { useTranslation } from 'react-i18next';

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wallet from 'lucide-react-native/icons/wallet';

import type { AppNotification } from '@/src/api/notifications';
import { Badge } from '@/src/components/atoms/Badge';
import { Card } from '@/src/components/atoms/Card';
import type { IconComponent } from '@/src/components/atoms/Icon';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { formatRelativeTime } from '@/src/locale/format';

/** The first pattern that matches a notification's `type` gives its icon. */
const ICONS_BY_TOPIC: [RegExp, IconComponent][] = [
  [/refund|payment|payout/, Wallet],
  [/message/, MessageCircle],
  [/booking|call|ring/, CalendarDays],
  [/course|lesson|certificate|submission|feedback|enroll/, GraduationCap],
  [/contribution/, HeartHandshake],
  [/provider|application/, BadgeCheck],
];

interface NotificationRowProps {
  notification: AppNotification;
  onPress: () => void;
}

export function NotificationRow({
  notification: { type, title, body, read, createdAt },
  onPress,
}: NotificationRowProps) {
  const { t } = useTranslation();
  const icon = ICONS_BY_TOPIC.find(([topic]) => topic.test(type))?.[1] ?? Bell;
  // The phone's clock may be behind the server's.
  const time = Math.min(Date.parse(createdAt), useCurrentTime(60_000));
  return (
    <Card
      padding="sm"
      tint={read ? undefined : 'brandSurface'}
      onPress={onPress}
    >
      <Row gap="sm" align="flex-start">
        <IconTile icon={icon} tone={read ? 'neutral' : 'brand'} isRound />
        <Column grow>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="label">{title}</Text>
            {!read && <Badge tone="brand" label={t('notifications.unread')} />}
          </Row>
          <Text color="secondaryText">{body}</Text>
          <Text variant="caption" color="lowConfidenceText">
            {formatRelativeTime(time)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
