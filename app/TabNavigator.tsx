import { useTranslation } from 'react-i18next';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import User from 'lucide-react-native/icons/user';

import { Icon } from '@/src/components/atoms/Icon';
import { AcademyScreen } from '@/src/components/views/academy/catalog/AcademyScreen';
import { AccountScreen } from '@/src/components/views/account/AccountScreen';
import { BoardsScreen } from '@/src/components/views/boards/BoardsScreen';
import { HomeScreen } from '@/src/components/views/home/HomeScreen';
import { TranslateScreen } from '@/src/components/views/translate/TranslateScreen';

import { TabBar } from './TabBar';

export type TabParamList = Record<
  'Home' | 'Translate' | 'Boards' | 'Academy' | 'Account',
  undefined
>;

const TABS = [
  { name: 'Home', titleKey: 'tabs.home', icon: House, component: HomeScreen },
  {
    name: 'Translate',
    titleKey: 'tabs.translate',
    icon: Hand,
    component: TranslateScreen,
  },
  {
    name: 'Boards',
    titleKey: 'tabs.boards',
    icon: LayoutGrid,
    component: BoardsScreen,
  },
  {
    name: 'Academy',
    titleKey: 'tabs.academy',
    icon: GraduationCap,
    component: AcademyScreen,
  },
  {
    name: 'Account',
    titleKey: 'tabs.account',
    icon: User,
    component: AccountScreen,
  },
] as const;

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, titleKey, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused, size }) => (
              <Icon
                icon={icon}
                size={size}
                color={focused ? 'brand' : 'secondaryText'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
