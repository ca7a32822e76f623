/**
 * The camera shows the Egyptian sign for "good morning", which the base model lacks. The clip that
 * teaches it is a mirrored, slower copy, since the data set has one recording of each sign.
 */
import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/scripts/environment';
import { confirmAction, openConsole } from './support/console';
import {
  addTake,
  openContribute,
  openContributeRow,
  openRow,
  submitClip,
} from './support/contribute';
import { expect, getButton, openApp, test } from './support/fixtures';
import { DATASET_DIRECTORY, setUpCameraFile } from './support/signing';
import { runServerModule } from './support/stack';
import {
  getTranscript,
  openTranslateTab,
  startTranslation,
} from './support/translate';

const SIGN = { id: 'everyday-good-morning', text: 'صباح الخير' };
const CAMERA_CLIP = `${DATASET_DIRECTORY}/egyptian/clips/esl-02.mp4`;
const TEACHING_CLIP = path.join(ROOT_DIRECTORY, '.cache', 'good-morning.mp4');
const WITHIN_A_MINUTE = { timeout: 60_000 };

test.skip(!DATASET_DIRECTORY, 'SIGN_DATASET_DIR is not set');
setUpCameraFile('egyptian', [CAMERA_CLIP]);
test.beforeAll(() => {
  runServerModule('dev.mirrored_clip', CAMERA_CLIP, TEACHING_CLIP);
});

/** Returns an array that receives every segment from the stream server. */
function collectSegments(page) {
  const segments = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      if (payload.includes('"translate:segment"')) {
        segments.push(JSON.parse(payload.slice(payload.indexOf('[')))[1]);
      }
    }),
  );
  return segments;
}

async function expectUnknownSign(segments) {
  const isUnknown = ({ signId, confidence, alternatives }) =>
    confidence < 0.5 &&
    ![signId, ...alternatives.map((other) => other.signId)].includes(SIGN.id);
  segments.length = 0;
  // Two in a row, because the first may be the second half of a sign.
  await expect
    .poll(() => segments.slice(-2).filter(isUnknown).length, WITHIN_A_MINUTE)
    .toBe(2);
}

async function translateFromCamera(page, t) {
  await page.reload();
  await openTranslateTab(page, t);
  await startTranslation(page, t);
}

function getConfidentWord(page, t, text) {
  return getTranscript(page, t).getByRole('button', {
    name: text,
    exact: true,
  });
}

test('an unknown sign is contributed, accepted, recognised, deleted and unknown again', async ({
  page,
  browser,
  account,
  t,
}) => {
  test.slow();
  const segments = collectSegments(page);
  await openApp(page, account);
  await openContribute(page, t);
  await getButton(page, t('signPicker.title')).click();
  await page.getByLabel(t('signSearch.label')).fill('صباح');
  await openRow(page.getByRole('dialog'), SIGN.text);
  await submitClip(page, t, TEACHING_CLIP);
  await expect(page.getByText(t('contributionRecorder.sentTitle'))).toBeVisible(
    WITHIN_A_MINUTE,
  );

  // One stream stays open from here on, so neither it nor its server restarts.
  await translateFromCamera(page, t);
  await expectUnknownSign(segments);

  const listPath = `/contributions?user_id=${account.user.id}`;
  const adminPage = await openConsole(browser, listPath);
  await adminPage.getByRole('link', { name: SIGN.text }).click();
  const reviewUrl = adminPage.url();
  await getButton(adminPage, 'Accept').click();
  await expect(getConfidentWord(page, t, SIGN.text)).not.toHaveCount(
    0,
    WITHIN_A_MINUTE,
  );

  await adminPage.goto(reviewUrl);
  await confirmAction(adminPage, 'Delete');
  await expect(adminPage.getByRole('status')).toContainText('deleted');
  await expectUnknownSign(segments);
});

test('a personal sign is recognised for its owner', async ({
  page,
  account,
  t,
}) => {
  await openApp(page, account);
  await openContributeRow(page, t, 'personalSigns.title');
  await getButton(page, t('personalSigns.add')).click();
  await page.getByLabel(t('personalSigns.text')).fill('سارة');
  await addTake(page, t, 1, TEACHING_CLIP);
  await addTake(page, t, 2, TEACHING_CLIP);
  await getButton(page, t('common.save')).click();
  await expect(page.getByRole('button', { name: 'سارة' })).toBeVisible();

  await translateFromCamera(page, t);

  await expect(getConfidentWord(page, t, 'سارة')).not.toHaveCount(
    0,
    WITHIN_A_MINUTE,
  );
});
