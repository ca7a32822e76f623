import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import {
  navigationRef,
  renderScreens,
  setUpApp,
} from '@/dev/testing/renderApp';

import { ProviderApplicationScreen } from './ProviderApplicationScreen';

const REJECTED_PROFILE = {
  status: 'rejected',
  statusReason: 'The photo is blurred',
  kinds: ['teacher'],
  bio: 'I teach families',
  signLanguages: ['emirati'],
  spokenLanguages: ['ar'],
  gender: null,
};

async function press(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function openApplication(profile) {
  const { api } = await setUpApp();
  api.addRoute('get', '/me/provider', () => ({ profile }));
  await renderScreens({
    Home: () => null,
    ProviderApplication: ProviderApplicationScreen,
  });
  await act(async () => navigationRef.navigate('ProviderApplication'));
  return api;
}

async function openDocumentsOfSecondApplication() {
  const api = await openApplication(REJECTED_PROFILE);
  await press('Apply again');
  for (let index = 0; index < 3; index++) {
    await press('Continue');
  }
  return api;
}

test('a step with a missing answer does not continue', async () => {
  await openApplication(null);

  await press('Continue');

  expect(await screen.findByText('Choose at least one')).toBeOnTheScreen();
});

test('leaving a started application asks first', async () => {
  await openApplication(null);
  await press(/^Teacher/, 'checkbox');

  await press('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('an application without an ID photo is not sent', async () => {
  const api = await openDocumentsOfSecondApplication();

  await press('Send application');

  await screen.findByText('Add a photo of your ID');
  expect(api.findRequests('post', '/me/provider/application')).toEqual([]);
});

test('a failed second application keeps the earlier answers and the photo', async () => {
  const api = await openDocumentsOfSecondApplication();
  api.addRoute('post', '/me/provider/application', () =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await press('Pick photo');

  await press('Send application');

  await screen.findByText(/The service is down/);
  expect(screen.getByText('Photo uploaded')).toBeOnTheScreen();
  expect(api.requests.at(-1).body).toMatchObject({ bio: 'I teach families' });
});
