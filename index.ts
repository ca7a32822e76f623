import { createElement } from 'react';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/app/App';
import { startCrashReporting } from '@/app/crashReporting';
import type { RuntimeSettings } from '@/environments/types';
import { createNetworkTransport } from '@/src/api/transport';
import { phoneAdapters } from '@/src/device/phoneAdapters';

const settings = Constants.expoConfig?.extra as RuntimeSettings;
const dependencies = {
  adapters: phoneAdapters,
  transport: createNetworkTransport(settings.apiUrl),
};

startCrashReporting(settings.sentryDsn, settings.variant);
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
