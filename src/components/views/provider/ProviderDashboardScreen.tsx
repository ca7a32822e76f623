import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import SquarePlay from 'lucide-react-native/icons/square-play';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';

import { Avatar } from '@/src/components/atoms/Avatar';
import { Card } from '@/src/components/atoms/Card';
import { CountBadge } from '@/src/components/atoms/CountBadge';
import { Icon, type IconComponent } from '@/src/components/atoms/Icon';
import { IconButton } from '@/src/components/atoms/IconButton';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ProviderRating } from '@/src/components/blocks/ProviderRating';
import { useBookingList } from '@/src/hooks/useBooking';
import { useProfile } from '@/src/hooks/useProfile';

import { AvailabilityCard } from './AvailabilityCard';
import { type ApprovedAccount, ProviderScreen } from './ProviderScreen';

const INTERPRETER_SHORTCUTS = [
  { route: 'ProviderRequests', name: 'requests', icon: Inbox },
  { route: 'ProviderSchedule', name: 'schedule', icon: CalendarDays },
  { route: 'ProviderEarnings', name: 'earnings', icon: Wallet },
] as const;
const TEACHER_LINKS = [
  { route: 'TeacherCourses', name: 'courses', icon: BookOpen },
  { route: 'FeedbackQueue', name: 'feedback', icon: SquarePlay },
  { route: 'TeacherChats', name: 'chats', icon: MessagesSquare },
  { route: 'CourseEarnings', name: 'courseEarnings', icon: Banknote },
] as const;

interface ShortcutProps {
  label: string;
  icon: IconComponent;
  count: number;
  onPress: () => void;
}

function Shortcut({ label, icon, count, onPress }: ShortcutProps) {
  return (
    <Card
      tint="inset"
      padding="sm"
      gap="xxs"
      aria-label={count > 0 ? `${label} (${count})` : label}
      onPress={onPress}
      style={{ flex: 1, alignItems: 'center' }}
    >
      <Icon icon={icon} size={26} color="brand" />
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <CountBadge count={count} />
    </Card>
  );
}

function ProfileHeader({ profile }: ApprovedAccount) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useProfile().data?.name ?? '';
  return (
    <Card tint="brandSurface" padding="sm">
      <Row gap="sm">
        <Avatar name={name} isOnline={profile.isSwitchedOn} />
        <Column grow>
          <Row gap="xxs">
            <Text variant="label">{name}</Text>
            <Icon icon={BadgeCheck} size={18} color="brand" />
          </Row>
          <ProviderRating {...profile} />
        </Column>
        <IconButton
          icon={Pencil}
          variant="link"
          label={t('providerProfile.title')}
          onPress={() => navigation.navigate('ProviderProfile')}
        />
      </Row>
    </Card>
  );
}

function InterpreterSection(account: ApprovedAccount) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, weeklyHours } = account.profile;
  const requestCount = useBookingList('provider_requests').data?.length ?? 0;
  const workdayCount = new Set(weeklyHours.map(({ weekday }) => weekday)).size;
  return (
    <>
      <AvailabilityCard {...account} />
      <Row gap="xs" align="stretch">
        {INTERPRETER_SHORTCUTS.map(({ route, name, icon }) => (
          <Shortcut
            key={route}
            label={t(`providerDashboard.${name}`)}
            icon={icon}
            count={name === 'requests' ? requestCount : 0}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Row>
      <ListRow
        title={t('providerServices.title')}
        subtitle={
          services
            .map(({ type }) => t(`providerServices.${type}`))
            .join(' · ') || t('providerDashboard.noServices')
        }
        leading={<IconTile icon={Tag} tone="accent" />}
        onPress={() => navigation.navigate('ProviderServices')}
      />
      <ListRow
        title={t('providerHours.title')}
        subtitle={
          workdayCount > 0
            ? t('providerDashboard.workdays', { count: workdayCount })
            : t('providerDashboard.noHours')
        }
        leading={<IconTile icon={Clock} tone="accent" />}
        onPress={() => navigation.navigate('ProviderHours')}
      />
    </>
  );
}

function TeacherSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text role="heading" variant="subheading" color="brand">
        {t('providerDashboard.teaching')}
      </Text>
      {TEACHER_LINKS.map(({ route, name, icon }) => (
        <ListRow
          key={route}
          title={t(`providerDashboard.${name}`)}
          leading={<IconTile icon={icon} />}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </>
  );
}

export function ProviderDashboardScreen() {
  const { t } = useTranslation();
  return (
    <ProviderScreen title={t('providerDashboard.title')}>
      {(account) => (
        <>
          <ProfileHeader {...account} />
          {account.profile.kinds.includes('interpreter') && (
            <InterpreterSection {...account} />
          )}
          {account.profile.kinds.includes('teacher') && <TeacherSection />}
        </>
      )}
    </ProviderScreen>
  );
}
