import { NotificationDelivery } from '@/src/components/views/notifications/NotificationDelivery';

import type { FeatureRoutes } from './types';

export const notificationsRoutes: FeatureRoutes = {
  overlays: [NotificationDelivery],
};
