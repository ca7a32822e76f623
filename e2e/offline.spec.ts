import { callApi } from './support/accounts';
import { confirmAction, openConsole } from './support/console';
import { expect, getButton, openApp, test } from './support/fixtures';
import {
  addPhrase,
  blockApi,
  configureFake,
  getTextbox,
  listServerPhrases,
  openBoardsTab,
  selectBoard,
  storeMedicalCard,
  typeHearingTurn,
} from './support/offline';
import { signUp } from './support/signIn';

const PHRASE = 'أحتاج ماء';
// No network routes this short code, and the fake composer sends nothing.
const POLICE_NUMBER = '0001';

function pollSpokenTexts(page) {
  return expect.poll(() => page.evaluate(() => window.fakeSpeech.spokenTexts));
}

function pollComposedMessages(page) {
  return expect.poll(() =>
    page.evaluate(() => window.fakeEmergency.composedMessages),
  );
}

async function deletePhrase(page, t, text) {
  await getButton(page, t('boards.manage')).click();
  await getButton(page, t('customPhrases.delete', { text })).click();
  await getButton(page.getByRole('dialog'), t('common.delete')).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, t('common.back')).click();
}

test('acceptance 08 an own phrase is shown, spoken and gone after deletion', async ({
  page,
  t,
  account,
}) => {
  await openApp(page, account);
  await openBoardsTab(page, t);
  await selectBoard(page, t, 'custom');
  await expect(page.getByText(t('boards.empty'))).toBeVisible();

  await addPhrase(page, t, PHRASE);
  await getButton(page, PHRASE).click();

  await expect(page.getByTestId('shown-phrase')).toHaveText(PHRASE);
  await pollSpokenTexts(page).toEqual([PHRASE]);
  await expect(page.getByText(t('speech.finished'))).toBeVisible();
  await expect.poll(() => listServerPhrases(account)).toEqual([PHRASE]);

  await deletePhrase(page, t, PHRASE);

  await expect(page.getByText(t('boards.empty'))).toBeVisible();
  await expect(page.getByText(PHRASE)).toHaveCount(0);
  await expect.poll(() => listServerPhrases(account)).toEqual([]);
});

test('acceptance 09 with location denied, the SMS holds the template and no coordinates', async ({
  page,
  t,
}) => {
  await openApp(page, null);
  await getButton(page, t('home.emergency')).click();
  await configureFake(page, 'fakeEmergency', { isLocationGranted: false });

  await getButton(page, t('emergency.shareLocation')).click();

  await pollComposedMessages(page).toEqual([
    { recipient: null, text: t('emergency.template.masculine') },
  ]);
  await expect(page.getByText(t('emergency.location.denied'))).toBeVisible();
});

test('signed out with the server unreachable, Boards, Conversation and Emergency work', async ({
  page,
  t,
}) => {
  await blockApi(page);
  await openApp(page, null);

  await test.step('Boards', async () => {
    await getButton(page, t('home.boards')).click();
    await getButton(page, 'البيت').click();
    await pollSpokenTexts(page).toEqual(['أريد العودة إلى البيت']);
    await getButton(page, t('common.back')).click();
  });

  await test.step('Conversation', async () => {
    await getButton(page, t('home.conversation')).click();
    await typeHearingTurn(page, t, 'هل تتألم؟');
    await getButton(page, t('conversation.board')).click();
    await getButton(page, 'نعم').click();
    for (const side of ['deaf', 'hearing']) {
      await expect(page.getByTestId(`transcript-${side}`)).toHaveText(
        'هل تتألم؟نعم',
      );
    }
    await getButton(page, t('common.close')).click();
  });

  await test.step('the medical card survives a restart', async () => {
    await getButton(page, t('home.emergency')).click();
    await getButton(page, t('emergency.addContact')).click();
    await getTextbox(page, t('medicalCard.contactPhone')).fill('٠٥٠١٢٣٤٥٦٧');
    await page.getByRole('checkbox', { name: 'البنسلين' }).click();
    await getButton(page, t('common.save')).click();
    await getButton(page, t('emergency.callContact')).waitFor();
    await page.reload();
    await getButton(page, t('home.emergency')).click();
    await getButton(page, t('emergency.medicalCard')).click();
    await expect(page.getByText('Penicillin')).toBeVisible();
    await getButton(page, t('common.back')).click();
  });

  await test.step('Share location', async () => {
    await getButton(page, t('emergency.shareLocation')).click();
    await pollComposedMessages(page).toEqual([
      {
        recipient: '+971501234567',
        text: expect.stringContaining('GPS 25.20485,55.27078'),
      },
    ]);
  });
});

test('a phrase added offline survives a restart and syncs once', async ({
  page,
  t,
  account,
}) => {
  await openApp(page, account);
  await openBoardsTab(page, t);
  await selectBoard(page, t, 'custom');
  const restoreApi = await blockApi(page);
  await addPhrase(page, t, PHRASE);
  expect(await listServerPhrases(account)).toEqual([]);

  await restoreApi();
  await page.reload();

  await expect.poll(() => listServerPhrases(account)).toEqual([PHRASE]);
});

test('a phrase entered signed out syncs only after the user adopts it', async ({
  page,
  t,
}) => {
  await openApp(page, null);
  await getButton(page, t('home.boards')).click();
  await selectBoard(page, t, 'custom');
  await addPhrase(page, t, PHRASE);
  await getButton(page, t('common.back')).click();
  await signUp(page, t);
  await getButton(page, t('adoption.adopt')).waitFor();
  const account = await page.evaluate(
    () => JSON.parse(localStorage.getItem('secure.session')).state,
  );
  expect(await listServerPhrases(account)).toEqual([]);

  await getButton(page, t('adoption.adopt')).click();

  await expect.poll(() => listServerPhrases(account)).toEqual([PHRASE]);
});

test("the account's medical card stays on the phone after a 401", async ({
  page,
  t,
  account,
}) => {
  await storeMedicalCard(account);
  await openApp(page, account);
  await getButton(page, t('home.emergency')).click();
  await getButton(page, t('emergency.callContact')).waitFor();

  await callApi(account, 'POST', '/auth/sign-out');

  await expect(getButton(page, t('emergencyCall.signIn'))).toBeVisible();
  await getButton(page, t('common.back')).click();
  await expect(page.getByText(t('errors.unauthorized'))).toBeVisible();
  await page.reload();
  await getButton(page, t('home.emergency')).click();
  await getButton(page, t('emergency.medicalCard')).click();
  await expect(page.getByText('مريم الكعبي')).toBeVisible();
});

test('the police number that the admin set is usable with the server unreachable', async ({
  page,
  browser,
  t,
}) => {
  const consolePage = await openConsole(browser, '/police-sms');
  await confirmAction(consolePage, 'Set the number', { Number: POLICE_NUMBER });
  await consolePage.getByRole('button', { name: 'Remove' }).waitFor();
  await openApp(page, null);
  await getButton(page, t('home.emergency')).click();
  await page.getByText(t('emergency.textPolice')).waitFor();
  await blockApi(page);
  await confirmAction(consolePage, 'Remove');
  await page.reload();

  await getButton(page, t('home.emergency')).click();
  await getButton(page, t('emergency.withoutLocation')).click();

  await pollComposedMessages(page).toEqual([
    { recipient: POLICE_NUMBER, text: t('emergency.template.masculine') },
  ]);
});

test('a turn that is taller than the half shows its start', async ({
  page,
  t,
}) => {
  await openApp(page, null);
  await getButton(page, t('home.conversation')).click();
  await typeHearingTurn(page, t, 'صباح الخير');

  await typeHearingTurn(page, t, 'خذي حبة واحدة بعد الفطور. '.repeat(20));

  const transcript = page.getByTestId('transcript-deaf');
  const turn = transcript.getByText('خذي حبة');
  await expect
    .poll(
      async () =>
        (await turn.boundingBox()).y - (await transcript.boundingBox()).y,
    )
    .toBeCloseTo(0, -2);
});
