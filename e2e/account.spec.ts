import { readFileSync } from 'node:fs';

import { openAccountTab, pressRow, requestErasure } from './support/account';
import { callApi, createEmail, readCode } from './support/accounts';
import { expect, getButton, openApp, test } from './support/fixtures';
import {
  blockApi,
  getTextbox,
  openBoardsTab,
  storeMedicalCard,
  typeHearingTurn,
} from './support/offline';
import { signUp } from './support/signIn';
import { runServerModule } from './support/stack';

const ALLERGY = 'البنسلين';
const PHRASE = 'أحتاج دوائي';
const TRANSLATION = 'عندي صداع';

function readPhoneStorage(page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

/** Opens the app as a user who has private data, and waits until the phone has stored it. */
async function openAppWithData(page, t, account) {
  await callApi(account, 'POST', '/saved-items', {
    kind: 'translation',
    text: TRANSLATION,
  });
  await storeMedicalCard(account, { allergies: [ALLERGY] });
  await callApi(account, 'POST', '/phrases/sync', {
    deletedIds: [],
    phrases: [
      {
        id: crypto.randomUUID(),
        boardCategory: 'custom',
        textAr: PHRASE,
        textEn: '',
        vowelledText: '',
        icon: 'pill',
        order: 0,
        updatedAtMs: 1,
      },
    ],
  });
  await openApp(page, account);
  await openAccountTab(page, t);
  await getButton(page, t('activity.Saved')).click();
  for (const text of [TRANSLATION, ALLERGY, PHRASE]) {
    await expect.poll(() => readPhoneStorage(page)).toContain(text);
  }
  await getButton(page, t('common.back')).click();
}

function getPrivateTextPattern({ user }) {
  return new RegExp(
    [TRANSLATION, ALLERGY, PHRASE, user.name, user.email, user.id].join('|'),
  );
}

async function submitContribution(account) {
  const signId = 'karsl-293';
  const clipPath = runServerModule('dev.print_sign_video', signId).trim();
  const form = new FormData();
  form.set('file', new Blob([readFileSync(clipPath)]), 'clip.mp4');
  const media = await callApi(
    account,
    'POST',
    '/media?kind=contribution',
    form,
  );
  return callApi(account, 'POST', '/contributions', {
    signId,
    mediaId: media.id,
    consent: true,
  });
}

test('acceptance 12 Delete data empties the contributions list', async ({
  page,
  t,
  account,
}) => {
  const { sign } = await submitContribution(account);
  async function openContributions() {
    await getButton(page, t('account.contribute')).click();
    await pressRow(page, t, 'contributions.title');
  }
  await openAppWithData(page, t, account);
  await openContributions();
  await expect(page.getByText(sign.textAr).last()).toBeVisible();
  await page.reload();
  await openAccountTab(page, t);

  await requestErasure(page, t, 'data');
  await expect(page.getByText(t('erasure.data.done'))).toBeVisible();
  await page.reload();
  await openAccountTab(page, t);
  await openContributions();

  await expect(page.getByText(t('contributions.emptyTitle'))).toBeVisible();
  expect(await readPhoneStorage(page)).not.toMatch(
    new RegExp(`${TRANSLATION}|${ALLERGY}`),
  );
  expect(await callApi(account, 'GET', '/me/medical-card')).toEqual({
    card: null,
  });
});

test('a phone that was offline during Delete data keeps only what was entered later', async ({
  page,
  t,
  account,
}) => {
  await storeMedicalCard(account, { allergies: [ALLERGY] });
  await openApp(page, account);
  await expect.poll(() => readPhoneStorage(page)).toContain(ALLERGY);
  const restoreApi = await blockApi(page);
  await page.reload();
  await openBoardsTab(page, t);
  await getButton(page, 'دواء').click();
  await getButton(page, t('boards.save')).click();
  await page.reload();
  await getButton(page, t('home.emergency')).click();
  await getButton(page, t('emergency.medicalCard')).click();
  await getButton(page, t('common.edit')).click();
  await getTextbox(page, t('medicalCard.medications')).fill('وارفارين');
  await expect.poll(() => readPhoneStorage(page)).toContain('وارفارين');
  await page.reload();
  await getButton(page, t('home.conversation')).click();
  await typeHearingTurn(page, t, 'قبل الحذف');
  await callApi(account, 'DELETE', '/me/data');
  await typeHearingTurn(page, t, 'بعد الحذف');

  await restoreApi();
  await page.reload();

  await expect(page.getByText(t('erasure.data.done'))).toBeVisible();
  const storage = await readPhoneStorage(page);
  expect(storage).not.toMatch(
    new RegExp(`${ALLERGY}|${PHRASE}|وارفارين|قبل الحذف`),
  );
  expect(storage).toContain('بعد الحذف');
  expect((await callApi(account, 'GET', '/saved-items')).items).toEqual([]);
});

test('a profile with a searched country and a new email is saved', async ({
  page,
  t,
  account,
}) => {
  const email = createEmail();
  await openApp(page, account);
  await openAccountTab(page, t);
  await getButton(page, t('profile.title')).click();

  await page.getByLabel(t('profile.city')).fill(' إربد ');
  await pressRow(page, t, 'profile.country');
  await page.getByLabel(t('countryPicker.search')).fill('الاردن');
  await page.getByRole('radio', { name: 'الأردن' }).click();
  await pressRow(page, t, 'contactForm.email');
  await page.getByRole('textbox', { name: t('contactForm.email') }).fill(email);
  await getButton(page, t('contactForm.submit')).click();
  await page.getByLabel(t('codeForm.label')).fill(await readCode(email));
  await getButton(page, t('common.save')).click();
  await expect(getButton(page, t('common.save'))).toBeDisabled();
  await getButton(page, t('common.back')).click();

  await expect(page.getByText('إربد · الأردن')).toBeVisible();
  expect(await callApi(account, 'GET', '/me')).toMatchObject({
    city: 'إربد',
    countryCode: 'JO',
    email,
  });
});

test('a live notification raises the badge and opens its subject', async ({
  page,
  t,
  account,
}) => {
  const getBell = (unreadCount) =>
    getButton(page, t('notifications.titleWithUnread', { unreadCount }));
  await openApp(page, account);
  await openAccountTab(page, t);

  runServerModule('dev.send_notifications', account.user.id);
  await expect(getBell(3)).toBeVisible();
  await page.waitForFunction(
    () => window.fakeLocalNotifications.shown.length === 3,
  );
  await page.evaluate(() => {
    const { shown, pressNotification } = window.fakeLocalNotifications;
    pressNotification(
      shown.find(({ data }) => data.link.includes('Emergency')),
    );
  });

  await expect(page.getByText('999')).toBeVisible();
  await getButton(page, t('common.back')).click();
  await expect(getBell(2)).toBeVisible();
});

test('deleting the account leaves nothing on the phone and revokes the token', async ({
  page,
  t,
  account,
}) => {
  await openAppWithData(page, t, account);

  await requestErasure(page, t, 'account');

  await expect(getButton(page, t('welcome.signIn'))).toBeVisible();
  await expect
    .poll(() => readPhoneStorage(page))
    .not.toMatch(getPrivateTextPattern(account));
  await expect(callApi(account, 'GET', '/me')).rejects.toThrow('401');
});

for (const [condition, endSession] of Object.entries({
  'signed out': async (page, t) => {
    await getButton(page, t('account.signOut')).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('account.signOut') })
      .click();
  },
  'lost the session': (_page, _t, account) =>
    callApi(account, 'POST', '/auth/sign-out'),
})) {
  test(`a second user sees nothing of the first, who ${condition}`, async ({
    page,
    t,
    account,
  }) => {
    await openAppWithData(page, t, account);
    await endSession(page, t, account);

    await signUp(page, t);
    await openAccountTab(page, t);
    await getButton(page, t('activity.Saved')).click();

    await expect(page.getByText(t('saved.emptyTitle'))).toBeVisible();
    await expect(page.locator('body')).not.toContainText(
      getPrivateTextPattern(account),
    );
    expect(await readPhoneStorage(page)).not.toMatch(
      getPrivateTextPattern(account),
    );
  });
}
