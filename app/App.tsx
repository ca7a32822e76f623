import { useEffect, useState } from 'react';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { fontAssets } from '@/src/theme';

import { Providers } from './Providers';
import { RootNavigator } from './RootNavigator';
import { type AppDependencies, initializeApp } from './initializeApp';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isInitialized, setIsInitialized] = useState(false);
  const isReady = isInitialized && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void initializeApp(dependencies).then(() => setIsInitialized(true));
  }, [dependencies]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    isReady && (
      <Providers>
        <RootNavigator />
      </Providers>
    )
  );
}
