import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Video from 'lucide-react-native/icons/video';

import { fetchProviderAvailability } from '@/src/api/providers';
import { Card } from '@/src/components/atoms/Card';
import { Icon, type IconComponent } from '@/src/components/atoms/Icon';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { useOffers } from '@/src/hooks/useOffers';
import { useQuery } from '@/src/hooks/useQuery';
import { type Tone, createStyles, radii, spacing } from '@/src/theme';

/** Below this width, in points at normal text size, four labels do not fit in one row. */
const MIN_FOUR_COLUMN_WIDTH = 360;
// Refetching on each `presence:update` would make every open app call the server at once.
const AVAILABILITY_REFRESH_MS = 30_000;

interface ServiceTileProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  children: ReactNode;
  onPress: () => void;
}

function ServiceTile({
  icon,
  tone,
  title,
  children,
  onPress,
}: ServiceTileProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card
      gap="sm"
      onPress={onPress}
      style={
        isTextLarge ? { width: '100%', flexDirection: 'row' } : { flex: 1 }
      }
    >
      <IconTile icon={icon} tone={tone} />
      <Column grow={isTextLarge}>
        <Text variant="label">{title}</Text>
        {children}
      </Column>
    </Card>
  );
}

export function ServiceTiles() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasDiscount = useOffers().data?.hasDiscount;
  const availability = useQuery(
    'providers/availability',
    fetchProviderAvailability,
    { isCachedOffline: false, refreshIntervalMs: AVAILABILITY_REFRESH_MS },
  );
  const availableCount = availability.isReadOnly
    ? 0
    : (availability.data?.availableCount ?? 0);

  return (
    <Row gap="xs" align="stretch" wrap>
      <ServiceTile
        icon={Video}
        tone="accent"
        title={t('home.interpreterNow')}
        onPress={() => navigation.navigate('InterpreterNow')}
      >
        <Row gap="xxs">
          {availableCount > 0 && <View style={styles.presence} />}
          <Text variant="caption" color="secondaryText">
            {availableCount > 0
              ? t('home.availableCount', { count: availableCount })
              : t('home.interpreterNowHint')}
          </Text>
        </Row>
      </ServiceTile>
      <ServiceTile
        icon={CalendarDays}
        tone="brand"
        title={t('home.book')}
        onPress={() => navigation.navigate('Book')}
      >
        <Text
          variant="caption"
          color={hasDiscount ? 'accent' : 'secondaryText'}
        >
          {t(hasDiscount ? 'home.discount' : 'home.bookHint')}
        </Text>
      </ServiceTile>
    </Row>
  );
}

export function ShortcutTiles() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '40%' : 'auto';
  const shortcuts = [
    {
      icon: MessagesSquare,
      label: t('home.conversation'),
      onPress: () => navigation.navigate('Conversation'),
    },
    {
      icon: LayoutGrid,
      label: t('home.boards'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Boards' }),
    },
    {
      icon: GraduationCap,
      label: t('home.academy'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Academy' }),
    },
    {
      icon: HeartHandshake,
      label: t('home.contribute'),
      onPress: () => navigation.navigate('Contribute'),
    },
  ];

  return (
    <Row gap="xs" align="stretch" wrap>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Card
          key={label}
          tint="inset"
          onPress={onPress}
          style={[styles.shortcut, { flexBasis }]}
        >
          <Icon icon={icon} size={26} color="brand" />
          <Text
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={1.7}
          >
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  presence: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.online,
  },
  shortcut: {
    flexGrow: 1,
    minWidth: '19%',
    alignItems: 'center',
    padding: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
}));
