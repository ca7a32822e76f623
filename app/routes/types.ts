import type { ComponentType } from 'react';

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export type ScreenMap = {
  [Name in keyof ReactNavigation.RootParamList]?: {
    component: ComponentType;
    options?: NativeStackNavigationOptions;
  };
};

/** What one feature adds to the navigators. Its file also declares its route parameters. */
export interface FeatureRoutes {
  /** Screens that need an account. */
  screens?: ScreenMap;
  /** Screens that also open without an account. */
  publicScreens?: ScreenMap;
  /** Mounted above every screen while signed in, such as the incoming call. */
  overlays?: ComponentType[];
}
