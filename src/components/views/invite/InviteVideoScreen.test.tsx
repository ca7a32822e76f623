import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { FAKE_MEDIA } from '@/dev/fakes/jest/media';
import { pressControl } from '@/dev/testing/interactions';
import { renderScreens, setUpApp } from '@/dev/testing/renderApp';

import { InviteVideoScreen } from './InviteVideoScreen';

const RENDER = {
  id: 'render',
  status: 'done',
  progress: 1,
  video: { ...FAKE_MEDIA, url: '/media/files/token', posterUrl: null },
};

let api;
let media;

async function makeVideo() {
  await renderScreens({ InviteVideoScreen });
  await pressControl('Pick a clip');
  await pressControl('Make video');
}

beforeEach(async () => {
  ({
    api,
    adapters: { media },
  } = await setUpApp());
  api.addRoute('post', '/invite/render', () => RENDER);
  api.addRoute('get', '/invite/render/{render_id}', () => RENDER);
});

test('a clip that only the server measures as too long opens the trim step', async () => {
  api.addRoute('post', '/invite/render', () =>
    createErrorResponse(422, 'invite_too_long', { durationMs: 75_000 }),
  );

  await makeVideo();

  expect(await screen.findByText(/Trim it to 60 seconds/)).toBeOnTheScreen();
});

test('a failed render is retried without a second upload', async () => {
  api.addRoute('get', '/invite/render/{render_id}', () => ({
    ...RENDER,
    status: 'failed',
    video: null,
  }));
  await makeVideo();
  await screen.findByText(/We couldn't make the video/);

  await pressControl('Make video');

  expect(api.findRequests('post', '/invite/render')).toHaveLength(2);
  expect(media.uploadFile).toHaveBeenCalledTimes(1);
});

test('sharing and saving download the video once', async () => {
  await makeVideo();

  await pressControl('Share');
  await pressControl('Save');

  expect(media.shareVideo).toHaveBeenCalledTimes(1);
  expect(media.saveVideoToLibrary).toHaveBeenCalledTimes(1);
  expect(media.downloadFile).toHaveBeenCalledTimes(1);
});

test('a denied photo library offers the settings', async () => {
  media.saveVideoToLibrary.mockResolvedValue(false);
  await makeVideo();

  await pressControl('Save');

  expect(screen.getByRole('button', { name: /settings/i })).toBeOnTheScreen();
});
