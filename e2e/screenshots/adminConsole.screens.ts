import { readFileSync } from 'node:fs';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { createCourse, createTeacher } from '../support/academy';
import { callApi, createEmail, readCode } from '../support/accounts';
import { fetchBooking, shiftBooking } from '../support/calls';
import {
  confirmAction,
  fillConsoleFields,
  openConsole,
  openSignedOutConsole,
  pressConsoleButton,
  translateConsole,
} from '../support/console';
import { test as base, expect } from '../support/fixtures';
import { createPaidBooking, payThroughApi } from '../support/payments';
import { createProvider } from '../support/providers';
import { runServerModule } from '../support/stack';

const MAX_CAPTURE_HEIGHT = 1500;

const test = base.extend({
  page: async ({ browser }, provide) => {
    const page = await openConsole(browser);
    await provide(page);
    await page.context().close();
  },

  /** Captures the page down to its end, after opening `path`. It must not scroll sideways. */
  capturePage: async ({ page, captureScreen }, provide) => {
    await provide(async (name, path = undefined) => {
      await (path ? page.goto(path) : page.waitForLoadState());
      const viewport = page.viewportSize();
      const { width, height } = await page.evaluate(async () => {
        await document.fonts.ready;
        const { scrollWidth, scrollHeight } = document.documentElement;
        return { width: scrollWidth, height: scrollHeight };
      });
      expect.soft(width, name).toBe(viewport.width);
      await page.setViewportSize({
        ...viewport,
        height: Math.min(height, MAX_CAPTURE_HEIGHT),
      });
      await captureScreen(`console-${name}`);
      await page.setViewportSize(viewport);
    });
  },

  /** Captures the dialog of the button `buttonName`, and cancels it. */
  captureDialog: async ({ page, captureScreen }, provide) => {
    await provide(async (name, buttonName) => {
      await pressConsoleButton(page, buttonName);
      await captureScreen(`console-${name}`);
      await pressConsoleButton(page, 'Cancel');
    });
  },
});

async function confirmSuccessfully(page, name, values = {}) {
  await confirmAction(page, name, values);
  await page.getByRole('status').waitFor();
}

async function uploadPhoto(account, kind) {
  const form = new FormData();
  const photo = readFileSync(`${ROOT_DIRECTORY}/assets/icon.png`);
  form.append('file', new Blob([photo]), 'photo.png');
  return (await callApi(account, 'POST', `/media?kind=${kind}`, form)).id;
}

test('console: admins and sign-in', async ({
  page,
  browser,
  capturePage,
  captureScreen,
}) => {
  await page.goto('/admins');
  await confirmAction(page, 'Add an admin', { Email: 'sara@example' });
  await page.getByRole('alert').waitFor();
  await captureScreen('console-admin-refused');
  const email = createEmail();
  await fillConsoleFields(page, { Email: email });
  await pressConsoleButton(page, 'Confirm');
  await page.getByRole('status').waitFor();
  await capturePage('admins');

  const guest = await openSignedOutConsole(browser);
  await captureScreen('console-sign-in', guest);
  await fillConsoleFields(guest, { Email: email });
  await pressConsoleButton(guest, 'Send the code');
  await fillConsoleFields(guest, { 'Email code': '12' });
  await pressConsoleButton(guest, 'Continue');
  await guest.getByRole('alert').waitFor();
  await captureScreen('console-sign-in-code-refused', guest);
  await fillConsoleFields(guest, { 'Email code': await readCode(email) });
  await pressConsoleButton(guest, 'Continue');
  await guest.getByRole('figure').waitFor();
  await captureScreen('console-enrollment', guest);
  await guest.context().close();
});

test('console: users and settings', async ({
  page,
  account,
  capturePage,
  captureDialog,
  captureScreen,
}) => {
  const { id, email } = account.user;
  await capturePage('access-log-empty', `/access-log?user_id=${id}`);
  await capturePage('user', `/users/${id}`);
  await capturePage('users', '/users?limit=5');
  await capturePage('users-empty', '/users?search=nobody');
  await capturePage('access-log', '/access-log?limit=5');
  await capturePage('recordings-empty', `/recordings?user_id=${id}`);
  await capturePage('contributions-empty', `/contributions?user_id=${id}`);

  await capturePage('minutes-search', `/emergency-minutes?search=${email}`);
  await page.goto(`/emergency-minutes/${id}`);
  await fillConsoleFields(page, { Reason: 'مرافقة في المستشفى' });
  await pressConsoleButton(page, 'Grant minutes');
  await page.getByRole('status').waitFor();
  await capturePage('minutes-granted');
  await capturePage('minutes', '/emergency-minutes');

  await capturePage('police-sms-empty', '/police-sms');
  await captureDialog('police-sms-dialog', 'Set the number');
  await confirmSuccessfully(page, 'Set the number', { Number: '0001' });
  await capturePage('police-sms');
  await confirmAction(page, 'Remove');
  await page.locator('.empty-state').waitFor();

  await capturePage('not-found', '/unknown');
  await capturePage('invalid-address', '/users?cursor=0');
  await capturePage('overview', '/');
  const menuButton = page.getByRole('button', {
    name: translateConsole('Menu'),
  });
  if (await menuButton.isVisible()) {
    await menuButton.click();
    await captureScreen('console-menu');
  }
});

test('console: providers and reports', async ({
  page,
  account,
  capturePage,
  captureDialog,
}) => {
  await callApi(account, 'POST', '/me/provider/application', {
    kinds: ['interpreter', 'teacher'],
    bio: 'أترجم في العيادات منذ خمس سنوات.',
    gender: 'female',
    signLanguages: ['emirati', 'unified_arabic'],
    spokenLanguages: ['ar', 'en'],
    idDocumentId: await uploadPhoto(account, 'id_document'),
    certificateIds: [await uploadPhoto(account, 'certificate_photo')],
  });
  const path = `/providers/${account.user.id}`;
  await capturePage('applications', '/providers');
  await capturePage('applications-empty', '/providers?search=nobody');
  await capturePage('application-documents', `${path}/documents`);
  await capturePage('application', path);
  await captureDialog('application-reject', 'Reject');
  await confirmSuccessfully(page, 'Reject', { Reason: 'الصورة غير واضحة.' });
  await capturePage('application-rejected');

  const provider = createProvider({ name: 'لطيفة عبد الرحمن النعيمي' });
  await callApi(account, 'POST', '/reports', {
    userId: provider.user.id,
    reason: 'poor_service',
    details: 'تأخرت عن الموعد نصف ساعة ولم تعتذر.',
  });
  await capturePage('provider-approved', `/providers/${provider.user.id}`);
  await capturePage('reports-open', '/reports');
  await confirmSuccessfully(page, 'Resolve');
  await capturePage('report-resolved');
});

test('console: bookings, refunds and payouts', async ({
  page,
  account,
  capturePage,
  captureDialog,
  captureScreen,
}) => {
  const provider = createProvider({ name: 'لطيفة النعيمي' });
  const { id, paymentId } = await createPaidBooking(account, provider, {
    mode: 'in_person',
    address: 'مستشفى راشد، بوابة 2',
  });
  await callApi(provider, 'POST', `/bookings/${id}/accept`);
  const { startAt } = await fetchBooking(account, id);
  shiftBooking(id, Math.ceil((Date.parse(startAt) - Date.now()) / 1000) + 3600);
  await callApi(account, 'POST', `/bookings/${id}/absence`);
  shiftBooking(id, 25 * 3600);
  await expect
    .poll(async () => (await fetchBooking(account, id)).status)
    .toBe('completed');

  await capturePage('booking-list', `/bookings?user_id=${account.user.id}`);
  await capturePage('booking-list-empty', '/bookings?search=nobody');
  await capturePage('disagreements', '/bookings/disagreements');
  await capturePage('session-empty', `/recordings/${id}`);
  await capturePage('booking-disputed', `/bookings/${id}`);
  await captureDialog('booking-full-refund', 'Refund in full');
  await confirmAction(page, 'Refund a part', { 'Amount in AED': '900' });
  await page.getByRole('alert').waitFor();
  await captureScreen('console-booking-refund-refused');
  await fillConsoleFields(page, { 'Amount in AED': '١٢٫٥' });
  await pressConsoleButton(page, 'Confirm');
  await page.getByRole('status').waitFor();
  await capturePage('booking-refunded');
  await capturePage('disagreements-empty', '/bookings/disagreements');

  runServerModule('dev.fail_refunds', paymentId);
  await capturePage('refunds-failed', '/refunds');
  await confirmSuccessfully(page, 'Retry');
  await capturePage('refund-retried');

  await capturePage('balances', '/payouts');
  await capturePage('balance', `/payouts/${provider.user.id}`);
  await captureDialog('payout-dialog', 'Record payout');
  await confirmSuccessfully(page, 'Record payout', {
    'Bank reference': 'FT27011',
  });
  await capturePage('payout-recorded');
});

test('console: course purchases', async ({
  page,
  account,
  capturePage,
  captureDialog,
}) => {
  const path = `/course-purchases/${account.user.id}`;
  await capturePage('purchases-search', '/course-purchases');
  await capturePage('purchases-empty', path);
  const price = 4900;
  const teacher = createTeacher();
  const course = await createCourse(teacher, { title: 'إشارات السفر', price });
  await payThroughApi(
    account,
    await callApi(account, 'POST', `/courses/${course.id}/purchase`, { price }),
  );

  await capturePage('purchases', path);
  await captureDialog('purchase-refund', 'Refund');
  await confirmSuccessfully(page, 'Refund');
  await capturePage('purchase-refunded');
  await capturePage('balance-reversed', `/payouts/${teacher.user.id}`);
});

test('console: campaigns and vocabulary', async ({ page, capturePage }) => {
  await capturePage('campaign-list', '/campaigns');
  await capturePage('campaign-new', '/campaigns/new');
  await fillConsoleFields(page, {
    'Arabic title': 'حملة الربيع',
    'English title': 'Spring campaign',
    Starts: '2030-03-10T09:00',
    Ends: '2030-03-01T09:00',
    Goal: '500',
  });
  await pressConsoleButton(page, 'Save campaign');
  await page.getByRole('alert').waitFor();
  await capturePage('campaign-refused');

  await capturePage('signs', '/vocabulary?limit=6');
  await capturePage('signs-empty', '/vocabulary?search=xyz');
  await capturePage('sign-new', '/vocabulary/new');
  await capturePage('sign', '/vocabulary/karsl-293');
});
