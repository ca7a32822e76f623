/** Renders screens in English inside the app's real providers, on the fake API and adapters. */
import type { ComponentType, ReactElement } from 'react';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNetInfo } from '@react-native-community/netinfo';
import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, render } from '@testing-library/react-native';

import { Providers } from '@/app/Providers';
import { initializeApp } from '@/app/initializeApp';
import { eraseLocalData } from '@/src/store/localData';
import { updatePreferences } from '@/src/store/preferencesStore';
import { startSession, useSessionStore } from '@/src/store/sessionStore';
import { hideToast } from '@/src/store/toastStore';

import { FakeApi } from '../fakes/jest/FakeApi';
import {
  type FakeAdapters,
  createFakeAdapters,
} from '../fakes/jest/fakeAdapters';

configure({ asyncUtilTimeout: 10_000 });

export interface TestContext {
  api: FakeApi;
  adapters: FakeAdapters;
}

/** Takes effect at the next render. */
export function setIsOnline(isOnline: boolean): void {
  jest.mocked(useNetInfo).mockReturnValue({ isConnected: isOnline } as never);
}

/** Resets the app to a first launch, signed in as `api.user` unless `isSignedIn` is false. */
export async function setUpApp({
  isSignedIn = true,
} = {}): Promise<TestContext> {
  const api = new FakeApi();
  const adapters = createFakeAdapters();
  setIsOnline(true);
  hideToast();
  await AsyncStorage.clear();
  await initializeApp({ adapters, transport: api });
  useSessionStore.setState({ token: null, userId: null });
  await eraseLocalData('signedOut');
  updatePreferences({ language: 'en', colorScheme: 'light' });
  if (isSignedIn) {
    await startSession({ token: 'token', user: api.user });
  }
  return { api, adapters };
}

export async function renderWithProviders(
  element: ReactElement,
): Promise<void> {
  render(<Providers>{element}</Providers>);
  // Lets the first requests settle inside act.
  await act(() => new Promise<void>((resolve) => process.nextTick(resolve)));
}

export const navigationRef = createNavigationContainerRef();

const Stack = createNativeStackNavigator();

/** Renders a stack that opens on the first of `screens`, with `params` as its route parameters. */
export function renderScreens(
  screens: Record<string, ComponentType>,
  params?: object,
): Promise<void> {
  return renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component], index) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            initialParams={index === 0 ? params : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
}
