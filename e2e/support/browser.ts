import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

/** `cameraFile` is a .y4m or .mjpeg video that Chromium loops as its camera. */
export function getLaunchOptions(cameraFile = undefined) {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--disable-features=WebRtcHideLocalIpsWithMdns',
      '--autoplay-policy=no-user-gesture-required',
      '--disable-quic',
      ...(cameraFile
        ? [`--use-file-for-fake-video-capture=${cameraFile}`]
        : []),
    ],
  };
}
