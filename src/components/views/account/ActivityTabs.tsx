import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { CountBadge } from '@/src/components/atoms/CountBadge';
import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { useUnreadCount } from '@/src/hooks/useNotifications';
import { createStyles, radii, spacing } from '@/src/theme';

const TABS = [
  { name: 'Notifications', icon: Bell },
  { name: 'Sessions', icon: CalendarDays },
  { name: 'Payments', icon: ReceiptText },
  { name: 'Saved', icon: Bookmark },
] as const;

export type ActivityTab = (typeof TABS)[number]['name'];

interface ActivityTabsProps {
  /** Without a selection the tabs are plain buttons. */
  selectedTab?: ActivityTab;
  onSelect: (tab: ActivityTab) => void;
}

export function ActivityTabs({ selectedTab, onSelect }: ActivityTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  const isTextLarge = useIsTextLarge();
  return (
    <Row
      role={selectedTab && 'tablist'}
      gap="xs"
      align="stretch"
      wrap={isTextLarge}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedTab;
        const count = name === 'Notifications' ? unreadCount : 0;
        return (
          <View
            key={name}
            style={[styles.cell, isTextLarge && styles.wideCell]}
          >
            <Pressable
              role={selectedTab ? 'tab' : 'button'}
              aria-selected={selectedTab && isSelected}
              aria-label={
                count > 0
                  ? t('notifications.titleWithUnread', { unreadCount })
                  : t(`activity.${name}`)
              }
              onPress={() => onSelect(name)}
              style={[
                styles.tab,
                isTextLarge && styles.wideTab,
                isSelected && styles.selected,
              ]}
            >
              <Icon icon={icon} color={isSelected ? 'onBrand' : 'brand'} />
              <Text
                variant="captionStrong"
                color={isSelected ? 'onBrand' : 'text'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.5}
              >
                {t(`activity.${name}`)}
              </Text>
            </Pressable>
            <CountBadge count={count} />
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { flexGrow: 1, flexShrink: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs / 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  wideCell: { flexBasis: '40%' },
  wideTab: { flexDirection: 'row', justifyContent: 'center' },
  selected: { backgroundColor: colors.brand },
}));
