import { InviteVideoScreen } from '@/src/components/views/invite/InviteVideoScreen';

import type { FeatureRoutes } from './types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      InviteVideo: undefined;
    }
  }
}

export const inviteRoutes: FeatureRoutes = {
  screens: { InviteVideo: { component: InviteVideoScreen } },
};
