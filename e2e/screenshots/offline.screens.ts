import { getButton, openApp, test } from '../support/fixtures';
import {
  addPhrase,
  configureFake,
  getTextbox,
  openBoardsTab,
  selectBoard,
  storeMedicalCard,
  typeHearingTurn,
} from '../support/offline';
import { createSegment, interceptStream } from '../support/signing';
import { urls } from '../support/stack';

const TEXTS = {
  ar: {
    water: 'ماء',
    headache: 'صداع',
    search: 'الم',
    greeting: 'السلام عليكم',
    question: 'أين تشعرين بالألم؟',
    instructions:
      'خذي حبة واحدة بعد الفطور وحبة بعد العشاء لمدة خمسة أيام. لا تأخذيها على معدة فارغة، واشربي ماء كثيراً. إذا ارتفعت حرارتك أو ظهر طفح على جلدك فتوقفي عن الدواء وارجعي إلى العيادة فوراً.',
  },
  en: {
    water: 'Water',
    headache: 'Headache',
    search: 'pain',
    greeting: 'Hello',
    question: 'Where does it hurt?',
    instructions:
      'Take one tablet after breakfast and one after dinner for five days. Never take it on an empty stomach, and drink plenty of water. If you get a fever or a rash, stop and come back to the clinic at once.',
  },
};

function closeOverlay(page, t) {
  return getButton(page.getByRole('dialog'), t('common.close')).click();
}

test('boards', async ({ page, t, language, account, captureScreen }) => {
  const texts = TEXTS[language];
  await openApp(page, account, language);
  await openBoardsTab(page, t);
  await page.getByText(t('boards.hint')).waitFor();
  await captureScreen('boards');

  await configureFake(page, 'fakeSpeech', { outcome: 'hold' });
  await getButton(page, texts.water).click();
  await captureScreen('boards-speaking');

  await getButton(page, t('boards.fullScreen')).click();
  await captureScreen('boards-full-screen');
  await closeOverlay(page, t);

  await configureFake(page, 'fakeSpeech', { outcome: 'fail' });
  await selectBoard(page, t, 'clinic');
  await getButton(page, texts.headache).click();
  await captureScreen('boards-speech-failed');

  await getButton(page, t('wording.title')).click();
  await captureScreen('boards-wording');
  await closeOverlay(page, t);

  await getButton(page, t('common.search')).click();
  await getTextbox(page, t('boards.search')).fill(texts.search);
  await captureScreen('boards-search');
  await getTextbox(page, t('boards.search')).fill('xyz');
  await captureScreen('boards-search-empty');
  await getButton(page, t('boards.closeSearch')).click();

  await selectBoard(page, t, 'custom');
  await captureScreen('boards-custom-empty');

  await getButton(page, t('boards.addOwn')).click();
  await getButton(page, t('common.save')).click();
  await page.getByText(t('phraseEditor.textRequired')).waitFor();
  await captureScreen('phrase-editor-invalid');

  await page.getByText(t('phraseEditor.symbolHint')).click();
  await captureScreen('phrase-editor-symbols');
  await page.getByRole('radio', { name: texts.water, exact: true }).click();
  await getTextbox(page, t('phraseEditor.textAr')).fill('ماء بارد من فضلك');
  await captureScreen('phrase-editor');
  await getButton(page, t('common.save')).click();

  await addPhrase(
    page,
    t,
    'أسكن في الشارقة قرب حديقة المجاز في البناية الزرقاء',
  );
  await captureScreen('boards-custom');

  await getButton(page, t('boards.manage')).click();
  await page.getByText(t('sync.synced')).waitFor();
  await captureScreen('custom-phrases');

  await getButton(
    page,
    t('customPhrases.delete', { text: 'ماء بارد من فضلك' }),
  ).click();
  await captureScreen('custom-phrases-delete');
});

test('conversation', async ({ page, t, language, account, captureScreen }) => {
  const texts = TEXTS[language];
  const stream = await interceptStream(page);
  await openApp(page, account, language);
  await getButton(page, t('home.conversation')).click();
  await page.getByText(t('conversation.deafHint')).waitFor();
  await captureScreen('conversation-empty');

  await getButton(page, t('conversation.keyboard')).click();
  await getTextbox(page, t('conversation.message')).fill(texts.greeting);
  await captureScreen('conversation-typing');
  await getButton(page, t('conversation.send')).click();

  await getButton(page, t('conversation.dictate')).click();
  await page.getByText(t('conversation.speakNow')).waitFor();
  await page.evaluate(
    (text) => window.fakeDictation.emitText(text),
    texts.question,
  );
  await captureScreen('conversation-dictating');

  await getButton(page, t('conversation.stopDictation')).click();
  await captureScreen('conversation-dictated');
  await getButton(page, t('conversation.send')).click();
  await captureScreen('conversation');

  await getButton(page, t('conversation.sign')).click();
  await stream.sendSegment(createSegment('صداع'));
  await page.getByText('صداع').waitFor();
  await captureScreen('conversation-signing');
  await getButton(page, t('conversation.send')).click();

  await getButton(page, t('conversation.sideBySide')).click();
  await configureFake(page, 'fakeDictation', { failure: 'permissionDenied' });
  await getButton(page, t('conversation.dictate')).click();
  await page
    .getByText(t('conversation.dictationFailure.permissionDenied'))
    .waitFor();
  await captureScreen('conversation-microphone-denied');

  await getButton(page, t('conversation.board')).click();
  await captureScreen('conversation-board');
  await getButton(page, t('common.back')).click();

  await page.context().setOffline(true);
  await page.getByText(t('conversation.offline')).waitFor();
  await captureScreen('conversation-offline');

  await typeHearingTurn(page, t, texts.instructions);
  await captureScreen('conversation-long-turn');

  await getButton(page, t('conversation.clear')).click();
  await captureScreen('conversation-clear');
});

test('emergency signed out', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  await openApp(page, null, language);
  await getButton(page, t('home.emergency')).click();
  await captureScreen('emergency-signed-out');

  await configureFake(page, 'fakeEmergency', { isLocationGranted: false });
  await getButton(page, t('emergency.shareLocation')).click();
  await page.getByText(t('emergency.location.denied')).waitFor();
  await captureScreen('emergency-location-denied');

  await getButton(page, t('emergency.medicalCard')).click();
  await captureScreen('medical-card-empty');

  await getButton(page, t('medicalCard.create')).click();
  await getTextbox(page, t('medicalCard.contactPhone')).fill('050');
  await getButton(page, t('common.save')).click();
  await page.getByText(t('contactForm.invalidPhone')).waitFor();
  await captureScreen('medical-card-editor-invalid');

  await getTextbox(page, t('medicalCard.contactPhone')).fill('0501234567');
  await page.getByRole('radio', { name: 'AB+' }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen('medical-card-editor');
  await getButton(page, t('common.save')).click();
  await page.getByText(t('sync.local')).waitFor();

  await storeMedicalCard(account);
  await page.evaluate(
    (state) =>
      localStorage.setItem(
        'secure.session',
        JSON.stringify({ state, version: 1 }),
      ),
    { token: account.token, userId: account.user.id },
  );
  await page.reload();
  await page.getByText(t('adoption.mergesCard')).waitFor();
  await captureScreen('adoption');
});

test('emergency', async ({ page, t, language, account, captureScreen }) => {
  await storeMedicalCard(account);
  await page.route(`${urls.api}/emergency/settings`, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { policeSmsNumber: '0001' },
    }),
  );
  await openApp(page, account, language);
  await getButton(page, t('home.emergency')).click();
  await getButton(page, t('emergency.callContact')).waitFor();
  await page.getByText(t('emergency.textPolice')).waitFor();
  await captureScreen('emergency');
  await page.getByText(t('emergency.service.fire')).scrollIntoViewIfNeeded();
  await captureScreen('emergency-end');

  await configureFake(page, 'fakeEmergency', { hasTelephony: false });
  await getButton(page, t('emergency.shareLocation')).click();
  await page.getByText(t('emergency.smsFailed')).waitFor();
  await captureScreen('emergency-no-sms');
  await closeOverlay(page, t);

  await getButton(page, t('emergency.medicalCard')).click();
  await captureScreen('medical-card');

  await getButton(page, t('common.edit')).click();
  await page.getByRole('checkbox').last().click();
  await getButton(page, t('common.back')).click();
  await page.getByText(t('medicalCard.unsavedChanges')).waitFor();
  await captureScreen('medical-card-draft');
  await getButton(page, t('common.back')).click();

  await page.context().setOffline(true);
  await page.getByText(t('emergencyCall.offline')).waitFor();
  await captureScreen('emergency-offline');
});
