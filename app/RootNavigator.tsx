import type { ReactElement } from 'react';

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { PendingCode } from '@/src/components/blocks/ContactForm';
import { SignInCodeScreen } from '@/src/components/views/signIn/SignInCodeScreen';
import { SignInScreen } from '@/src/components/views/signIn/SignInScreen';
import { SignUpScreen } from '@/src/components/views/signIn/SignUpScreen';
import { WelcomeScreen } from '@/src/components/views/signIn/WelcomeScreen';
import { useProfile } from '@/src/hooks/useProfile';
import { useIsSignedIn } from '@/src/store/sessionStore';
import { useTheme } from '@/src/theme';

import { TabNavigator, type TabParamList } from './TabNavigator';
import { featureRoutes } from './routes';
import type { ScreenMap } from './routes/types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Welcome: undefined;
      SignIn: undefined;
      SignInCode: PendingCode;
      SignUp: undefined;
      Tabs: NavigatorScreenParams<TabParamList> | undefined;
    }
  }
}

const Stack = createNativeStackNavigator();

// The first screen of each stage is the one that it opens on.
const SCREENS_BY_STAGE: Record<
  'signedOut' | 'signUp' | 'signedIn',
  (ScreenMap | undefined)[]
> = {
  signedOut: [
    {
      Welcome: { component: WelcomeScreen },
      SignIn: { component: SignInScreen },
      SignInCode: { component: SignInCodeScreen },
    },
  ],
  signUp: [{ SignUp: { component: SignUpScreen } }],
  signedIn: [
    { Tabs: { component: TabNavigator } },
    ...featureRoutes.map((routes) => routes.screens),
  ],
};
const PUBLIC_SCREENS = featureRoutes.map((routes) => routes.publicScreens);
const OVERLAYS = featureRoutes.flatMap((routes) => routes.overlays ?? []);

function renderScreens(screenMaps: (ScreenMap | undefined)[]): ReactElement[] {
  return screenMaps
    .flatMap((screenMap) => Object.entries(screenMap ?? {}))
    .map(([name, screen]) => (
      <Stack.Screen key={name} name={name} {...screen} />
    ));
}

export function RootNavigator() {
  const { colors, direction, isDark } = useTheme();
  const isSignedIn = useIsSignedIn();
  const needsName = useProfile().data?.name === '';
  const signedInStage = needsName ? 'signUp' : 'signedIn';
  const stage = isSignedIn ? signedInStage : 'signedOut';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      direction={direction}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.page },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { direction },
          // iOS 26 otherwise takes any horizontal drag, such as on a slider, as a swipe back.
          fullScreenGestureEnabled: false,
        }}
      >
        {renderScreens(SCREENS_BY_STAGE[stage])}
        {renderScreens(PUBLIC_SCREENS)}
      </Stack.Navigator>
      {stage === 'signedIn' &&
        OVERLAYS.map((Overlay, index) => <Overlay key={index} />)}
    </NavigationContainer>
  );
}
