import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { pressControl } from '@/dev/testing/interactions';
import { renderWithProviders, setUpApp } from '@/dev/testing/renderApp';
import { savePhrase, usePhrasesStore } from '@/src/store/phrasesStore';

import { RootNavigator } from './RootNavigator';

let api;

beforeEach(async () => {
  ({ api } = await setUpApp({ isSignedIn: false }));
});

async function openSignIn() {
  await renderWithProviders(<RootNavigator />);
  await pressControl('Sign in or sign up');
}

async function submitPhone(phone) {
  await openSignIn();
  fireEvent.changeText(await screen.findByLabelText('Phone number'), phone);
  await pressControl('Send code');
}

async function submitCode(code) {
  await submitPhone('٠٥٠١٢٣٤٥٦٧');
  fireEvent.changeText(await screen.findByLabelText('Verification code'), code);
}

test('only email is offered without an SMS sender', async () => {
  api.addRoute('get', '/auth/methods', () => ({ phone: false }));

  await openSignIn();

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
});

test('the privacy page opens before signing in', async () => {
  await openSignIn();

  await pressControl('Privacy');

  expect(await screen.findByText('Identity documents')).toBeOnTheScreen();
});

test('an invalid phone shows its error beside the field', async () => {
  await submitPhone('123');

  expect(
    await screen.findByText('Enter a valid phone number'),
  ).toBeOnTheScreen();
});

test('Arabic digits are sent as ASCII digits', async () => {
  await submitCode('١٢٣ ٤٥٦');
  await screen.findByRole('heading', { name: 'Maryam' });

  expect(api.findRequests('post', '/auth/verify')[0].body).toMatchObject({
    phone: '+971501234567',
    code: '123456',
  });
});

test('a wrong code shows the refusal', async () => {
  api.addRoute('post', '/auth/verify', () =>
    createErrorResponse(422, 'code_incorrect'),
  );

  await submitCode('000000');

  expect(
    await screen.findByText('That code is wrong. Type it again.'),
  ).toBeOnTheScreen();
});

test('a code that was just sent can still be entered', async () => {
  api.addRoute('post', '/auth/request-code', () =>
    createErrorResponse(429, 'code_requested_too_soon', {
      retryAfterSeconds: 12,
    }),
  );

  await submitPhone('0501234567');

  expect(await screen.findByLabelText('Verification code')).toBeOnTheScreen();
});

test('a new user is asked for a name', async () => {
  api.user.name = '';

  await submitCode('123456');

  expect(await screen.findByText("What's your name?")).toBeOnTheScreen();
});

test('leaving the name form returns to Welcome and keeps what was entered signed out', async () => {
  await savePhrase({ textAr: 'ماء', textEn: '' });
  api.user.name = '';
  await submitCode('123456');

  await pressControl('Use another phone or email');

  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
  expect(usePhrasesStore.getState().records).toHaveLength(1);
});

test("signed out, Emergency's interpreter leads to the sign-in", async () => {
  await renderWithProviders(<RootNavigator />);
  await pressControl('Emergency');

  await pressControl('Sign in to call');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test('a 401 returns to Welcome with the reason', async () => {
  ({ api } = await setUpApp());
  api.addRoute('get', '/me', () => createErrorResponse(401, 'unauthorized'));

  await renderWithProviders(<RootNavigator />);

  expect(
    await screen.findByText('Your session ended. Please sign in again.'),
  ).toBeOnTheScreen();
});
