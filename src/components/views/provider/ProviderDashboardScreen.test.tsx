import { screen } from '@testing-library/react-native';

import { renderScreens, setUpApp } from '@/dev/testing/renderApp';

import { ProviderDashboardScreen } from './ProviderDashboardScreen';

test('the requests shortcut counts the requests that wait for an answer', async () => {
  const { api } = await setUpApp();
  api.addRoute('get', '/me/provider', () => ({
    profile: {
      status: 'approved',
      kinds: ['interpreter'],
      services: [],
      weeklyHours: [],
      ratingAvg: null,
      ratingCount: 0,
    },
  }));
  api.addRoute('get', '/bookings', () => ({
    items: [{ id: 'booking', serverTime: new Date().toISOString() }],
    nextCursor: null,
  }));

  await renderScreens({ ProviderDashboardScreen });

  expect(
    await screen.findByRole('button', { name: 'Requests (1)' }),
  ).toBeOnTheScreen();
});
