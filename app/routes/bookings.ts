import { BookProviderScreen } from '@/src/components/views/bookings/BookProviderScreen';
import { BookScreen } from '@/src/components/views/bookings/BookScreen';
import { BookingDetailScreen } from '@/src/components/views/bookings/BookingDetailScreen';
import { InterpreterNowScreen } from '@/src/components/views/bookings/InterpreterNowScreen';
import { ProviderEarningsScreen } from '@/src/components/views/bookings/ProviderEarningsScreen';
import { ProviderRequestsScreen } from '@/src/components/views/bookings/ProviderRequestsScreen';
import { ProviderScheduleScreen } from '@/src/components/views/bookings/ProviderScheduleScreen';

import type { FeatureRoutes } from './types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      InterpreterNow: { isEmergency?: boolean } | undefined;
      Book: undefined;
      BookProvider: { providerId: string; mode?: 'remote' | 'in_person' };
      BookingDetail: { bookingId: string };
      ProviderRequests: undefined;
      ProviderSchedule: undefined;
      ProviderEarnings: undefined;
    }
  }
}

export const bookingsRoutes: FeatureRoutes = {
  screens: {
    InterpreterNow: { component: InterpreterNowScreen },
    Book: { component: BookScreen },
    BookProvider: { component: BookProviderScreen },
    BookingDetail: { component: BookingDetailScreen },
    ProviderRequests: { component: ProviderRequestsScreen },
    ProviderSchedule: { component: ProviderScheduleScreen },
    ProviderEarnings: { component: ProviderEarningsScreen },
  },
};
