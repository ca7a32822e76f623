import {
  initPaymentSheet,
  initStripe,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';

import { paymentsAdapter } from './phone';

jest.mock('@stripe/stripe-react-native', () => ({
  PaymentSheet: { LinkDisplay: { NEVER: 'never' } },
  PaymentSheetError: { Canceled: 'Canceled' },
  initStripe: jest.fn(),
  initPaymentSheet: jest.fn(),
  presentPaymentSheet: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { appleMerchantId: 'merchant.ae.anamel' } },
}));
jest.mock('expo-linking', () => ({
  createURL: (path) => `anamel://${path}`,
  addEventListener: () => ({ remove: jest.fn() }),
}));

const OPTIONS = {
  clientSecret: 'pi_1_secret_2',
  publishableKey: 'pk_live_1',
  merchantName: 'Anamel',
  isDark: false,
};

beforeEach(() => {
  jest.clearAllMocks();
  initPaymentSheet.mockResolvedValue({});
  presentPaymentSheet.mockResolvedValue({});
});

test('the sheet offers both wallets for a UAE merchant', async () => {
  await paymentsAdapter.presentSheet(OPTIONS);

  expect(initStripe).toHaveBeenCalledWith({
    publishableKey: 'pk_live_1',
    merchantIdentifier: 'merchant.ae.anamel',
  });
  expect(initPaymentSheet).toHaveBeenCalledWith(
    expect.objectContaining({
      paymentIntentClientSecret: 'pi_1_secret_2',
      applePay: { merchantCountryCode: 'AE' },
      googlePay: {
        merchantCountryCode: 'AE',
        currencyCode: 'AED',
        testEnv: false,
      },
      returnURL: 'anamel://stripe-redirect',
    }),
  );
});

test.each([
  [{}, 'completed'],
  [{ error: { code: 'Canceled' } }, 'dismissed'],
  [{ error: { code: 'Failed' } }, 'failed'],
])('the native result %j is %s', async (nativeResult, expected) => {
  presentPaymentSheet.mockResolvedValue(nativeResult);

  expect(await paymentsAdapter.presentSheet(OPTIONS)).toBe(expected);
});

test('a sheet that cannot load is not presented', async () => {
  initPaymentSheet.mockResolvedValue({ error: { code: 'Failed' } });

  expect(await paymentsAdapter.presentSheet(OPTIONS)).toBe('failed');
  expect(presentPaymentSheet).not.toHaveBeenCalled();
});
