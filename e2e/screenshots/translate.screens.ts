import { expect, getButton, openApp, test } from '../support/fixtures';
import { configureFake } from '../support/offline';
import {
  createSegment,
  interceptStream,
  setUpCameraFile,
} from '../support/signing';
import { openTranslateTab, startTranslation } from '../support/translate';

setUpCameraFile('figure', ['karsl-293']);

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
  await captureWhenVisible('idle', 'signCapture.idle');

  await startTranslation(page, t);
  await stream.setFraming('nobody');
  await captureWhenVisible('nobody', 'signCapture.nobody');

  await stream.setFraming('hands_visible');
  await stream.sendSegment(createSegment('عندي'));
  await stream.sendSegment(createSegment('صداع'));
  await stream.sendSegment(
    createSegment('دواء', 0.3, {
      alternatives: ['كبسولة', 'مرهم', 'صيدلية', 'قطارة'],
    }),
  );
  await captureWhenVisible('uncertain', 'translate.didYouMean');

  await getButton(page, t('translate.uncertainWord', { text: 'دواء' })).click();
  await captureWhenVisible('alternatives', 'translate.correctTitle');
  await getButton(page.getByRole('dialog'), 'دواء').click();

  await configureFake(page, 'fakeSpeech', { outcome: 'hold' });
  await getButton(page, t('translate.speak')).click();
  await captureWhenVisible('speaking', 'speech.speaking');
  await getButton(page, t('translate.stopSpeaking')).click();

  await configureFake(page, 'fakeSpeech', { outcome: 'fail' });
  await getButton(page, t('translate.speak')).click();
  await captureWhenVisible('speech-failed', 'speech.failed');

  await configureFake(page, 'fakeSpeech', { outcome: 'finish' });
  await getButton(page, t('translate.speak')).click();
  await expect(page.getByText(t('speech.finished'))).toBeVisible();
  await getButton(page, t('common.save')).click();
  await captureWhenVisible('saved', 'translate.saved');
  await expect(page.getByText(t('translate.saved'))).toBeHidden();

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
  await captureWhenVisible('letters', 'translate.lettersHint');
  await getButton(page, t('translate.uncertainWord', { text: 'مريم' })).click();
  await captureWhenVisible('letter-choice', 'translate.deleteLetter');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('translate.clear')).click();
  await captureWhenVisible('clear', 'translate.clearTitle');
  await getButton(page, t('common.close')).click();

  await page.context().setOffline(true);
  await captureWhenVisible('reconnecting', 'signCapture.reconnecting');
  await captureWhenVisible('connection-lost', 'errors.connection_lost');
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
  await captureWhenVisible('denied', 'signCapture.deniedTitle');

  await openHomeTab();
  await configureFake(page, 'fakeCamera', { isPermissionDenied: false });
  await openTranslateTab(page, t);
  await page.locator('video').waitFor();
  await page.context().setOffline(true);
  await captureWhenVisible('offline', 'signCapture.offline');
  await page.context().setOffline(false);

  await startTranslation(page, t);
  await stream.sendSegment(createSegment('أحتاج'));
  await stream.sendSegment(createSegment('طبيب'));
  await captureWhenVisible('stills', 'signCapture.slowMode');

  await stream.sendEvent('stream:end', { code: 'busy', message: 'busy' });
  await captureWhenVisible('busy', 'errors.busy');

  await getButton(page, t('translate.speak')).click();
  await captureWhenVisible('no-voice', 'speech.noVoice.ar');
});
