import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoute } from '@react-navigation/native';

import { PaymentList } from '@/src/components/blocks/PaymentList';
import { Screen } from '@/src/components/blocks/Screen';
import { SessionList } from '@/src/components/blocks/SessionList';

import { type ActivityTab, ActivityTabs } from './ActivityTabs';
import { NotificationList } from './NotificationList';
import { SavedList } from './SavedList';

const LISTS: Record<ActivityTab, ComponentType> = {
  Notifications: NotificationList,
  Sessions: SessionList,
  Payments: PaymentList,
  Saved: SavedList,
};

/** Serves four routes, each of which opens on the tab of its name. */
export function ActivityScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState(useRoute().name as ActivityTab);
  const List = LISTS[tab];
  return (
    <Screen title={t('activity.title')} isScrollable={false}>
      <ActivityTabs selectedTab={tab} onSelect={setTab} />
      <List />
    </Screen>
  );
}
