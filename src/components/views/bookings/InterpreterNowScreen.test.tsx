import { Text } from 'react-native';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { pressControl } from '@/dev/testing/interactions';
import {
  navigationRef,
  renderScreens,
  setUpApp,
} from '@/dev/testing/renderApp';
import { PAYMENT_RESULT_TIMEOUT_MS } from '@/src/hooks/useCheckout';

import { InterpreterNowScreen } from './InterpreterNowScreen';

const PAYMENT = {
  id: 'payment',
  subjectId: 'booking',
  status: 'pending',
  failureReason: null,
};

let api;
let adapters;

function createProvider(name) {
  return {
    id: name,
    name,
    signLanguages: [],
    spokenLanguages: [],
    ratingAvg: null,
    ratingCount: 0,
    services: [{ type: 'instant', ratePerMinute: 200 }],
    isAvailable: true,
  };
}

function createQuote(id, discount) {
  return { id, price: { priceFull: 3000, discount, total: 3000 - discount } };
}

function setPaymentResult(action, result) {
  api.addRoute('post', `/payments/{payment_id}/${action}`, () => ({
    ...PAYMENT,
    ...result,
  }));
}

function renderList(params) {
  return renderScreens(
    { InterpreterNow: InterpreterNowScreen, Ring: () => <Text>Ringing</Text> },
    params,
  );
}

async function openPrice() {
  await renderList();
  fireEvent.press(await screen.findByText('Noura'));
  await screen.findByText('AED 15.00');
}

beforeEach(async () => {
  ({ api, adapters } = await setUpApp());
  api.addRoute('get', '/providers', () => ({
    items: ['Noura', 'Sara'].map(createProvider),
    nextCursor: null,
  }));
  api.addRoute('get', '/bookings/active', () => ({ booking: null }));
  api.addRoute('post', '/bookings/quote', () => createQuote('first', 1500));
  api.addRoute('post', '/bookings', () => ({ payment: PAYMENT }));
  api.addRoute('post', '/payments', () => ({
    payment: PAYMENT,
    sheet: { clientSecret: 'secret', publishableKey: 'key' },
  }));
  setPaymentResult('confirm', { status: 'succeeded' });
});

afterEach(() => jest.useRealTimers());

test('a double tap orders once and opens one sheet', async () => {
  await openPrice();

  const button = screen.getByRole('button', { name: 'Confirm and pay' });
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Ringing');
  expect(api.findRequests('post', '/bookings')).toHaveLength(1);
  expect(adapters.payments.presentSheet).toHaveBeenCalledTimes(1);
});

test('a dismissed sheet cancels the payment and says that nothing was charged', async () => {
  adapters.payments.presentSheet.mockResolvedValue('dismissed');
  setPaymentResult('cancel', { status: 'failed', failureReason: 'cancelled' });
  await openPrice();

  await pressControl('Confirm and pay');

  expect(await screen.findByText(/Nothing was charged/)).toBeOnTheScreen();
});

test('a changed price is shown and not paid without a new tap', async () => {
  await openPrice();
  api.addRoute('post', '/bookings', () =>
    createErrorResponse(409, 'price_changed'),
  );
  api.addRoute('post', '/bookings/quote', () => createQuote('second', 0));

  await pressControl('Confirm and pay');

  await screen.findByText(/The price changed/);
  expect(screen.getByText('AED 30.00')).toBeOnTheScreen();
  expect(adapters.payments.presentSheet).not.toHaveBeenCalled();
});

test('a payment without a result in 45 s stays pending, and a retry resumes it', async () => {
  setPaymentResult('confirm', { status: 'pending' });
  await openPrice();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  // Not pressControl, which would wait for the payment's result.
  fireEvent.press(screen.getByRole('button', { name: 'Confirm and pay' }));

  await act(() => jest.advanceTimersByTimeAsync(PAYMENT_RESULT_TIMEOUT_MS * 2));
  await screen.findByText(/No answer from the bank/);
  setPaymentResult('confirm', { status: 'succeeded' });
  await pressControl('Try again');

  await screen.findByText('Ringing');
  expect(api.findRequests('post', '/bookings')).toHaveLength(1);
});

test('an emergency preselects 5 minutes with the first interpreter who can take them', async () => {
  api.addRoute('post', '/bookings/quote', ({ body }) =>
    body.providerId === 'Noura'
      ? createErrorResponse(409, 'provider_unavailable')
      : createQuote('first', 1500),
  );

  await renderList({ isEmergency: true });

  await screen.findByText('AED 15.00');
  expect(api.findRequests('post', '/bookings/quote').at(-1).body).toEqual({
    providerId: 'Sara',
    mode: 'instant',
    durationMin: 5,
    isEmergency: true,
  });
});

test('consent given with the order reaches the ring screen', async () => {
  await openPrice();

  await pressControl(/^Allow recording/, 'switch');
  await pressControl('Confirm and pay');

  await screen.findByText('Ringing');
  expect(navigationRef.getCurrentRoute().params).toEqual({
    bookingId: 'booking',
    consentsToRecording: true,
  });
});

describe('presence subscription', () => {
  function expectSubscriptions(expected) {
    return waitFor(() =>
      expect(
        api.sockets[0].sentEvents
          .filter(({ name }) => name === 'presence:subscribe')
          .map(({ payload }) => payload.isSubscribed),
      ).toEqual(expected),
    );
  }

  beforeEach(async () => {
    await renderList();
    await screen.findByText('Noura');
    api.sockets[0].sentEvents.length = 0;
  });

  test('it is renewed after a reconnection', async () => {
    await act(async () =>
      api.sockets[0].disconnect('transport close').connect(),
    );

    await expectSubscriptions([true]);
  });

  test('it ends when another screen covers the list', async () => {
    await act(async () => navigationRef.navigate('Ring'));

    await expectSubscriptions([false]);
  });
});
