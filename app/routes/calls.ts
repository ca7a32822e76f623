import { BlockedUsersScreen } from '@/src/components/views/blockedUsers/BlockedUsersScreen';
import { ActiveCallOverlay } from '@/src/components/views/call/ActiveCallOverlay';
import { CallScreen } from '@/src/components/views/call/CallScreen';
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
      Ring: { bookingId: string; consentsToRecording?: boolean };
      Call: { bookingId: string };
    }
  }
}

// A signing hand near the screen's edge must not swipe the call away.
const CALL_SCREEN = {
  component: CallScreen,
  options: { gestureEnabled: false, animation: 'fade' },
} as const;

export const callsRoutes: FeatureRoutes = {
  screens: {
    ProviderApplication: { component: ProviderApplicationScreen },
    ProviderDashboard: { component: ProviderDashboardScreen },
    ProviderProfile: { component: ProviderProfileScreen },
    ProviderServices: { component: ProviderServicesScreen },
    ProviderHours: { component: ProviderHoursScreen },
    BlockedUsers: { component: BlockedUsersScreen },
    Ring: CALL_SCREEN,
    Call: CALL_SCREEN,
  },
  overlays: [ProviderPresence, ActiveCallOverlay],
};
