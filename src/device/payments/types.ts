export interface PaymentSheetOptions {
  clientSecret: string;
  publishableKey: string;
  merchantName: string;
  isDark: boolean;
}

/** Only the server knows whether money moved: `completed` is a reason to ask it. */
export type PaymentSheetResult = 'completed' | 'dismissed' | 'failed';

export interface PaymentsAdapter {
  /** Offers card entry, and Apple Pay or Google Pay where the phone has a wallet. */
  presentSheet: (options: PaymentSheetOptions) => Promise<PaymentSheetResult>;
}
