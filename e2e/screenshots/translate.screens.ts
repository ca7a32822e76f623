import { expect, getButton, openApp, test } from '../support/fixtures';
import {
  createSegment,
  interceptStream,
  setUpCameraFile,
} from '../support/signing';
import { openTranslateTab, startTranslation } from '../support/translate';

setUpCameraFile('figure', ['karsl-293']);

function setSpeech(page, values) {
  return page.evaluate((state) => {
    Object.assign(window.fakeSpeech, state);
  }, values);
}

function createCapturer(page, t, captureScreen) {
  return async (name, visibleKey) => {
    await expect(page.getByText(t(visibleKey)).first()).toBeVisible();
    await expect(page.getByText(t('signCapture.opening'))).toBeHidden();
    await page.waitForFunction(() =>
      [...document.querySelectorAll('video')].every(
        ({ currentTime }) => currentTime > 0,
      ),
    );
    await captureScreen(`translate-${name}`);
  };
}

test('translating', async ({ page, account, language, t, captureScreen }) => {
  const captureWhenVisible = createCapturer(page, t, captureScreen);
  const stream = await interceptStream(page);
  await openApp(page, account, language);
  await openTranslateTab(page, t);
  await captureWhenVisible('01-idle', 'signCapture.idle');

  await startTranslation(page, t);
  await stream.setFraming('nobody');
  await captureWhenVisible('02-nobody', 'signCapture.nobody');

  await stream.setFraming('hands_visible');
  await stream.sendSegment(createSegment('عندي'));
  await stream.sendSegment(createSegment('صداع'));
  await stream.sendSegment(
    createSegment('دواء', 0.3, {
      alternatives: ['كبسولة', 'مرهم', 'صيدلية', 'قطارة'],
    }),
  );
  await captureWhenVisible('03-uncertain', 'translate.didYouMean');

  await getButton(page, t('translate.uncertainWord', { text: 'دواء' })).click();
  await captureWhenVisible('04-alternatives', 'translate.correctTitle');
  await getButton(page.getByRole('dialog'), 'دواء').click();

  await setSpeech(page, { outcome: 'hold' });
  await getButton(page, t('translate.speak')).click();
  await captureWhenVisible('05-speaking', 'speech.speaking');
  await getButton(page, t('translate.stopSpeaking')).click();

  await setSpeech(page, { outcome: 'fail' });
  await getButton(page, t('translate.speak')).click();
  await captureWhenVisible('06-speech-failed', 'speech.failed');

  await setSpeech(page, { outcome: 'finish' });
  await getButton(page, t('translate.speak')).click();
  await expect(page.getByText(t('speech.finished'))).toBeVisible();
  await getButton(page, t('common.save')).click();
  await captureWhenVisible('07-saved', 'translate.saved');

  await page.getByRole('radio', { name: t('translate.letters') }).click();
  await stream.sendSegment(createSegment('السلام عليكم'));
  for (const [index, letter] of [...'مريم'].entries()) {
    await stream.sendSegment(
      createSegment(letter, index === 2 ? 0.4 : 0.9, {
        startsWord: index === 0,
        alternatives: ['ن', 'ب'],
      }),
    );
  }
  await captureWhenVisible('08-letters', 'translate.lettersHint');
  await getButton(page, t('translate.uncertainWord', { text: 'مريم' })).click();
  await captureWhenVisible('09-letter-choice', 'translate.deleteLetter');
  await getButton(page, t('common.close')).click();

  await page.context().setOffline(true);
  await captureWhenVisible('10-reconnecting', 'signCapture.reconnecting');
  await captureWhenVisible('11-connection-lost', 'errors.connection_lost');
});

test('limits', async ({ page, account, language, t, captureScreen }) => {
  const captureWhenVisible = createCapturer(page, t, captureScreen);
  const openHomeTab = () =>
    page.getByRole('tab', { name: t('tabs.home') }).click();
  const stream = await interceptStream(page);
  await openApp(page, account, language);
  await openHomeTab();
  await page.evaluate(() => {
    window.fakeCamera.isPermissionDenied = true;
    window.fakeWebrtc.isBlocked = true;
    window.fakeSpeech.languageTags = ['en-US'];
  });
  await openTranslateTab(page, t);
  await captureWhenVisible('12-denied', 'signCapture.deniedTitle');

  await openHomeTab();
  await page.evaluate(() => (window.fakeCamera.isPermissionDenied = false));
  await openTranslateTab(page, t);
  await page.context().setOffline(true);
  await captureWhenVisible('13-offline', 'signCapture.offline');
  await page.context().setOffline(false);

  await startTranslation(page, t);
  await stream.sendSegment(createSegment('أحتاج'));
  await stream.sendSegment(createSegment('طبيب'));
  await captureWhenVisible('14-stills', 'signCapture.slowMode');

  await stream.sendEvent('stream:end', { code: 'busy', message: 'busy' });
  await captureWhenVisible('15-busy', 'errors.busy');

  await getButton(page, t('translate.speak')).click();
  await captureWhenVisible('16-no-voice', 'speech.noVoice.ar');
});
