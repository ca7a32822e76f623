import {
  PaymentSheet,
  PaymentSheetError,
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';

import type { RuntimeSettings } from '@/environments/types';

import type { PaymentsAdapter } from './types';

const MERCHANT_COUNTRY_CODE = 'AE';

export const paymentsAdapter: PaymentsAdapter = {
  async presentSheet({ clientSecret, publishableKey, merchantName, isDark }) {
    const settings = Constants.expoConfig?.extra as RuntimeSettings;
    await initStripe({
      publishableKey,
      merchantIdentifier: settings.appleMerchantId,
    });
    const { error: initError } = await initPaymentSheet({
      paymentIntentClientSecret: clientSecret,
      merchantDisplayName: merchantName,
      applePay: { merchantCountryCode: MERCHANT_COUNTRY_CODE },
      googlePay: {
        merchantCountryCode: MERCHANT_COUNTRY_CODE,
        currencyCode: 'AED',
        testEnv: publishableKey.startsWith('pk_test_'),
      },
      link: { display: PaymentSheet.LinkDisplay.NEVER },
      returnURL: Linking.createURL('stripe-redirect'),
      style: isDark ? 'alwaysDark' : 'alwaysLight',
    });
    if (initError) {
      return 'failed';
    }

    // On iOS a bank's 3-D Secure page returns through the app's URL scheme.
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleURLCallback(url),
    );
    try {
      const { error, didCancel } = await presentPaymentSheet();
      if (didCancel || error?.code === PaymentSheetError.Canceled) {
        return 'dismissed';
      }
      return error ? 'failed' : 'completed';
    } finally {
      subscription.remove();
    }
  },
};
