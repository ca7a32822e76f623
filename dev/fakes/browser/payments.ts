import { getConnection } from '@/src/api/connection';
import type { PaymentsAdapter } from '@/src/device/payments/types';

const CHOICES = {
  apple_pay: 'Apple Pay',
  google_pay: 'Google Pay',
  card: 'Card',
  '': 'Dismiss',
};

/** Resolves with the chosen payment method, or with '' when the dialog is dismissed. */
function showDialog(): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Test payment';
  dialog.dir = 'ltr';
  dialog.style.cssText =
    'width:260px;border:0;border-radius:16px;font:16px system-ui;text-align:center';
  dialog.append('Test payment: no money moves');
  for (const [method, label] of Object.entries(CHOICES)) {
    const button = dialog.appendChild(document.createElement('button'));
    button.textContent = label;
    button.style.cssText = 'width:100%;height:48px;margin-top:8px;font:inherit';
    button.onclick = () => dialog.close(method);
  }
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

/** Pays the server's fake gateway, as Stripe's sheet pays Stripe. */
export const fakePayments: PaymentsAdapter = {
  async presentSheet({ clientSecret }) {
    const method = await showDialog();
    if (!method) {
      return 'dismissed';
    }
    try {
      const url = `${getConnection().baseUrl}/dev/payment-sheet`;
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ clientSecret, method }),
      });
      const { status } = await response.json();
      return status === 'succeeded' ? 'completed' : 'failed';
    } catch {
      return 'failed';
    }
  },
};
