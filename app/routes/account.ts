import type { ContactKind } from '@/src/components/blocks/ContactForm';
import { ActivityScreen } from '@/src/components/views/account/ActivityScreen';
import { ChangeContactScreen } from '@/src/components/views/account/ChangeContactScreen';
import { CountryPickerScreen } from '@/src/components/views/account/CountryPickerScreen';
import { CreditsScreen } from '@/src/components/views/account/CreditsScreen';
import { EditProfileScreen } from '@/src/components/views/account/EditProfileScreen';
import { ErasureListener } from '@/src/components/views/account/ErasureListener';
import { ErasureScreen } from '@/src/components/views/account/ErasureScreen';
import { PrivacyScreen } from '@/src/components/views/account/PrivacyScreen';

import type { FeatureRoutes } from './types';
import { withRootRoute } from './withRootRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
      Sessions: undefined;
      Payments: undefined;
      Saved: undefined;
      /** The picker returns its choice as `countryCode`. */
      EditProfile: { countryCode: string } | undefined;
      CountryPicker: { selectedCode: string };
      ChangeContact: { kind: ContactKind };
      Erasure: { scope: 'data' | 'account' };
      Privacy: undefined;
      Credits: undefined;
    }
  }
}

export const accountRoutes: FeatureRoutes = {
  screens: {
    Notifications: { component: ActivityScreen },
    Sessions: { component: ActivityScreen },
    Payments: { component: ActivityScreen },
    Saved: { component: ActivityScreen },
    EditProfile: { component: EditProfileScreen },
    CountryPicker: { component: CountryPickerScreen },
    ChangeContact: { component: ChangeContactScreen },
    Erasure: { component: ErasureScreen },
    Credits: { component: CreditsScreen },
  },
  publicScreens: { Privacy: { component: withRootRoute(PrivacyScreen) } },
  overlays: [ErasureListener],
};
