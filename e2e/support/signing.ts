/** Two ways to sign in a test: real clips as Chromium's camera, or segments added to the stream. */
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { getLaunchOptions } from './browser';
import { expect, test } from './fixtures';
import { runServerModule, urls } from './stack';

export const DATASET_DIRECTORY = process.env.SIGN_DATASET_DIR;

export function getKarslClipPath(fileName) {
  return path.join(DATASET_DIRECTORY ?? '', 'karsl', 'clips', fileName);
}

/** Makes Chromium loop `sources` (video paths or sign ids) as its camera. Call it at the top of a file. */
export function setUpCameraFile(name, sources) {
  const file = path.join(ROOT_DIRECTORY, '.cache', 'camera', `${name}.mjpeg`);
  test.use({ launchOptions: getLaunchOptions(file) });
  test.beforeAll(async () => {
    runServerModule('dev.camera_file', file, ...sources);
    await waitForStreamServer();
  });
}

export async function waitForStreamServer() {
  await expect(async () =>
    expect((await fetch(`${urls.stream}/health`)).ok).toBe(true),
  ).toPass({ timeout: 120_000 });
}

export function createSegment(text, confidence = 0.9, overrides = {}) {
  const { alternatives = [], ...fields } = overrides;
  return {
    signId: `test-${text}`,
    text,
    confidence,
    tMs: 0,
    startsWord: true,
    alternatives: alternatives.map((alternative) => ({
      signId: `test-${alternative}`,
      text: alternative,
      confidence: 0.1,
    })),
    ...fields,
  };
}

/**
 * Connects the page to the real stream server, but lets the test supply what is recognised.
 * Call it before `openApp`.
 */
export async function interceptStream(page) {
  let pageSocket;
  let framing = 'hands_visible';

  const sendEvent = async (name, payload) => {
    await expect.poll(() => pageSocket !== undefined).toBe(true);
    pageSocket.send(`42/translate,${JSON.stringify([name, payload])}`);
  };

  await waitForStreamServer();
  await page.routeWebSocket(
    (url) => url.port === new URL(urls.stream).port,
    (route) => {
      pageSocket = undefined;
      route.connectToServer().onMessage((message) => {
        if (String(message).includes('"translate:framing"')) {
          pageSocket = route;
          void sendEvent('translate:framing', { framing });
        } else if (!String(message).includes('"translate:segment"')) {
          route.send(message);
        }
      });
    },
  );

  return {
    sendEvent,
    /** Waits until the server has received a frame. */
    sendSegment: (segment) => sendEvent('translate:segment', segment),
    dropSocket() {
      const route = pageSocket;
      pageSocket = undefined;
      return route.close();
    },
    setFraming(value) {
      framing = value;
      return sendEvent('translate:framing', { framing });
    },
  };
}
