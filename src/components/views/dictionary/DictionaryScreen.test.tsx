import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '@/dev/testing/interactions';
import {
  navigationRef,
  renderScreens,
  setUpApp,
} from '@/dev/testing/renderApp';

import { DictionaryScreen } from './DictionaryScreen';

let api;

beforeEach(async () => {
  ({ api } = await setUpApp());
  api.addRoute('get', '/sign-categories', () => ({ items: [] }));
  api.addRoute('get', '/signs', () => ({ items: [], nextCursor: null }));
  await renderScreens({ DictionaryScreen, Contribute: () => null });
});

test('a search is sent without its surrounding spaces', async () => {
  typeText('Search for a sign', ' ماء ');

  await screen.findByText('No sign found');

  expect(api.findRequests('get', '/signs')[0].query.search).toBe('ماء');
});

test('a search without results leads to Contribute', async () => {
  typeText('Search for a sign', 'ماء');

  await pressControl('Teach it to us');

  expect(navigationRef.getCurrentRoute().name).toBe('Contribute');
});
