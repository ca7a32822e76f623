import { callApi } from './support/accounts';
import { openContribute } from './support/contribute';
import { expect, getButton, openApp, test } from './support/fixtures';
import { createSegment, interceptStream } from './support/signing';
import {
  getTranscript,
  openTranslateTab,
  startTranslation,
} from './support/translate';

/** Returns the open stream once the transcript reads "صداع". */
async function translateFirstWord(page, t, account) {
  const stream = await interceptStream(page);
  await openApp(page, account);
  await openTranslateTab(page, t);
  await startTranslation(page, t);
  await stream.sendSegment(createSegment('صداع'));
  await expect(getTranscript(page, t)).toHaveText('صداع');
  return stream;
}

test('acceptance 04 offline, Translate shows a notice and Start is disabled', async ({
  page,
  context,
  account,
  t,
}) => {
  await openApp(page, account);
  await expect(page.getByText(account.user.name)).toBeVisible();
  await context.setOffline(true);

  await openTranslateTab(page, t);

  await expect(page.getByText(t('signCapture.offline'))).toBeVisible();
  await expect(getButton(page, t('translate.start'))).toBeDisabled();
});

test('a corrected translation is saved on the server', async ({
  page,
  account,
  t,
}) => {
  const stream = await translateFirstWord(page, t, account);
  await stream.sendSegment(
    createSegment('دواء', 0.3, { alternatives: ['مرهم'] }),
  );

  await getButton(page, 'مرهم').click();
  await getButton(page, t('common.save')).click();

  await expect(page.getByText(t('translate.saved'))).toBeVisible();
  const { items } = await callApi(account, 'GET', '/saved-items');
  expect(items).toMatchObject([{ kind: 'translation', text: 'صداع مرهم' }]);
});

test('a lost connection stops the translation and keeps the text', async ({
  page,
  context,
  account,
  t,
}) => {
  await translateFirstWord(page, t, account);

  await context.setOffline(true);

  await expect(page.getByText(t('errors.connection_lost'))).toBeVisible();
  await expect(getButton(page, t('translate.start'))).toBeDisabled();
  await expect(getTranscript(page, t)).toHaveText('صداع');
});

test('a stream server that drops its socket is rejoined with the text kept', async ({
  page,
  account,
  t,
}) => {
  const stream = await translateFirstWord(page, t, account);

  await stream.dropSocket();
  await stream.sendSegment(createSegment('دواء'));

  await expect(getTranscript(page, t).getByRole('button')).toHaveText([
    'صداع',
    'دواء',
  ]);
});

test('Translate, Home, then Contribute has at most one camera open', async ({
  page,
  account,
  t,
}) => {
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    window.openedStreams = [];
    mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.openedStreams.push(stream);
      return stream;
    };
  });
  const countOpenCameras = () =>
    page.evaluate(
      () => window.openedStreams.filter(({ active }) => active).length,
    );
  await openApp(page, account);
  await openTranslateTab(page, t);
  await startTranslation(page, t);
  await expect.poll(countOpenCameras).toBe(1);

  await page.getByRole('tab', { name: t('tabs.home') }).click();

  await expect.poll(countOpenCameras).toBe(0);

  await openContribute(page, t);
  await getButton(page, t('contribute.record')).click();
  await expect(getButton(page, t('recorder.start'))).toBeEnabled();

  expect(await countOpenCameras()).toBe(1);
});
