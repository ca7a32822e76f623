/** Real KArSL clips, which training leaves out, through Chromium's camera and the real server. */
import { expect, getButton, openApp, test } from './support/fixtures';
import {
  DATASET_DIRECTORY,
  getKarslClipPath,
  setUpCameraFile,
} from './support/signing';
import {
  getTranscript,
  openTranslateTab,
  startTranslation,
} from './support/translate';

const WORDS_BY_CLIP = {
  '0293_01_1.mp4': 'شكراً',
  '0238_01_1.mp4': 'سعيد',
  '0272_01_3.mp4': 'ذكي',
  '0289_01_1.mp4': 'أهلاً وسهلاً',
};

test.skip(!DATASET_DIRECTORY, 'SIGN_DATASET_DIR is not set');
setUpCameraFile('karsl', Object.keys(WORDS_BY_CLIP).map(getKarslClipPath));

function countSentStills(page) {
  const counter = { stillCount: 0 };
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => {
      counter.stillCount += Number(payload.includes('"translate:frame"'));
    }),
  );
  return counter;
}

async function expectEveryWord(page, t) {
  // The camera loops, so a clip that was playing at Start comes round again.
  for (const word of Object.values(WORDS_BY_CLIP)) {
    await expect(getTranscript(page, t)).toContainText(word, {
      timeout: 45_000,
    });
  }
}

test('signs sent as a WebRTC track are written and spoken', async ({
  page,
  account,
  t,
}) => {
  const counter = countSentStills(page);
  await openApp(page, account);
  await openTranslateTab(page, t);

  await startTranslation(page, t);

  await expectEveryWord(page, t);
  expect(counter.stillCount).toBe(0);
  await getButton(page, t('translate.speak')).click();
  expect(await page.evaluate(() => window.fakeSpeech.spokenTexts)).toEqual([
    expect.stringContaining('شكراً'),
  ]);
});

test('where WebRTC is blocked, signs sent as stills are written', async ({
  page,
  account,
  t,
}) => {
  const counter = countSentStills(page);
  await openApp(page, account);
  await openTranslateTab(page, t);
  await page.evaluate(() => (window.fakeWebrtc.isBlocked = true));

  await startTranslation(page, t);

  await expectEveryWord(page, t);
  expect(counter.stillCount).toBeGreaterThan(0);
});
