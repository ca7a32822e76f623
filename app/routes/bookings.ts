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

export const bookingsRoutes: FeatureRoutes = {};
