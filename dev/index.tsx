/** The browser preview's entry point: the real app and server, with fake device adapters. */
import { useEffect } from 'react';
import { View } from 'react-native';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createNetworkTransport } from '@/src/api/transport';
import { usePreferencesStore } from '@/src/store/preferencesStore';

import { fakeAdapters } from './fakes/browser/fakeAdapters';
import { getPorts } from './ports';

import './preview.css';

const ports = getPorts(Number(location.port) - getPorts(0).preview);
const dependencies = {
  adapters: fakeAdapters,
  transport: createNetworkTransport(`http://127.0.0.1:${ports.api}`),
};

function Preview() {
  const language = usePreferencesStore((state) => state.language);
  // react-native-web resolves `start` and `end` from the `dir` prop, not from the direction style.
  const localeProps = {
    lang: language,
    dir: language === 'ar' ? 'rtl' : 'ltr',
  };

  useEffect(() => {
    Object.assign(document.documentElement, localeProps);
  });

  return (
    <View {...localeProps} style={{ flex: 1 }}>
      <App dependencies={dependencies} />
    </View>
  );
}

registerRootComponent(Preview);
