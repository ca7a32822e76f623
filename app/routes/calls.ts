import { BlockedUsersScreen } from '@/src/components/views/blockedUsers/BlockedUsersScreen';
import { ProviderApplicationScreen } from '@/src/components/views/provider/ProviderApplicationScreen';
import { ProviderDashboardScreen } from '@/src/components/views/provider/ProviderDashboardScreen';
import { ProviderHoursScreen } from '@/src/components/views/provider/ProviderHoursScreen';
import { ProviderPresence } from '@/src/components/views/provider/ProviderPresence';
import { ProviderProfileScreen } from '@/src/components/views/provider/ProviderProfileScreen';
import { ProviderServicesScreen } from '@/src/components/views/provider/ProviderServicesScreen';

import type { FeatureRoutes } from './types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ProviderApplication: undefined;
      ProviderDashboard: undefined;
      ProviderProfile: undefined;
      ProviderServices: undefined;
      ProviderHours: undefined;
      BlockedUsers: undefined;
      Ring: { bookingId: string };
      Call: { bookingId: string };
    }
  }
}

export const callsRoutes: FeatureRoutes = {
  screens: {
    ProviderApplication: { component: ProviderApplicationScreen },
    ProviderDashboard: { component: ProviderDashboardScreen },
    ProviderProfile: { component: ProviderProfileScreen },
    ProviderServices: { component: ProviderServicesScreen },
    ProviderHours: { component: ProviderHoursScreen },
    BlockedUsers: { component: BlockedUsersScreen },
  },
  overlays: [ProviderPresence],
};
