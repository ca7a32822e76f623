import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';

import { ErrorBoundary } from '@sentry/react-native';
import { StatusBar } from 'expo-status-bar';

import { Toast } from '@/src/components/blocks/Toast';
import { i18n } from '@/src/locale/i18n';
import { usePreferencesStore } from '@/src/store/preferencesStore';
import { ThemeProvider, darkColors, lightColors } from '@/src/theme';

import { CrashScreen } from './CrashScreen';
import { ServerSession } from './ServerSession';

export function Providers({ children }: { children: ReactNode }) {
  const { language, colorScheme } = usePreferencesStore();
  const systemColorScheme = useColorScheme();
  const isDark =
    (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';
  // A style, unlike I18nManager, changes the direction without a restart.
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  const backgroundColor = (isDark ? darkColors : lightColors).page;

  return (
    <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider isDark={isDark} direction={direction}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <ErrorBoundary
              fallback={({ resetError }) => (
                <CrashScreen onRetry={resetError} />
              )}
            >
              <ServerSession>{children}</ServerSession>
            </ErrorBoundary>
            <Toast />
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
