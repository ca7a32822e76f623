import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { chromium } from '@playwright/test';

import {
  LOOPBACK,
  SERVER_DIRECTORY,
  getServerExecutable,
} from '../../dev/scripts/environment';
import { callApi } from './accounts';
import { getLaunchOptions } from './browser';
import { expect, getButton, openApp } from './fixtures';
import { payWithCard } from './payments';
import { runServerModule, stack } from './stack';

async function findFreePort() {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts another API process on the same database and Redis. Returns `{ port, url, stop }`. */
export async function startSecondApi(previousPort = undefined) {
  const port = previousPort ?? (await findFreePort());
  const options = `--log-level warning --graceful-timeout 1 --no-control-socket --worker-class gevent --bind ${LOOPBACK}:${port}`;
  const api = spawn(
    getServerExecutable('gunicorn'),
    [...options.split(' '), 'dev.api:app'],
    { cwd: SERVER_DIRECTORY, env: stack.variables, stdio: 'ignore' },
  );
  const url = `http://${LOOPBACK}:${port}`;
  const stop = () => api.kill('SIGINT');
  process.once('exit', stop);
  await expect(async () =>
    expect((await fetch(`${url}/health`)).ok).toBe(true),
  ).toPass({ timeout: 60_000 });
  return { port, url, stop };
}

/** Launches a browser that reaches the API process on `apiPort` wherever the app names the API. */
export function launchBrowserForApi(apiPort) {
  const { args, ...options } = getLaunchOptions();
  const rule = `MAP ${LOOPBACK}:${stack.ports.api} ${LOOPBACK}:${apiPort}`;
  return chromium.launch({
    ...options,
    args: [...args, `--host-resolver-rules=${rule}`],
  });
}

/** Opens the app of `provider` in a new window, and waits for its first heartbeat. */
export async function openProviderApp(browser, provider, language = 'ar') {
  const page = await (await browser.newContext()).newPage();
  await openApp(page, provider, language);
  await expect
    .poll(async () => {
      const path = `/providers/${provider.user.id}`;
      return (await callApi(provider, 'GET', path)).isAvailable;
    })
    .toBe(true);
  return page;
}

export function fetchBooking(account, bookingId) {
  return callApi(account, 'GET', `/bookings/${bookingId}`);
}

/** From the list of available interpreters, pays for a block. Returns the ringing booking's id. */
export async function callInterpreter(page, t, account, provider, minutes) {
  await page.getByRole('button', { name: provider.user.name }).click();
  await selectBlock(page, t, minutes);
  await getButton(page, t('checkout.pay')).click();
  await payWithCard(page);
  await getButton(page, t('ring.cancel')).waitFor();
  return (await callApi(account, 'GET', '/bookings/active')).booking.id;
}

export function openInterpreterList(page, t) {
  return page.getByRole('button', { name: t('home.interpreterNow') }).click();
}

/** Moves an appointment so that it starts in `secondsAhead`. */
export function moveAppointment({ id, startAt }, secondsAhead = 0) {
  shiftBooking(id, (Date.parse(startAt) - Date.now()) / 1000 - secondsAhead);
}

export function selectBlock(page, t, minutes) {
  const name = t('common.minutes', { count: minutes });
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function joinAppointment(page, t) {
  await getButton(page, t('call.joinAppointment')).click();
  await getButton(page, t('preCall.join')).click();
}

/** Goes back into a call after its app was restarted. */
export async function rejoinCall(page, t) {
  await getButton(page, t('call.return')).click();
  await page.getByText(t('preCall.framing')).waitFor();
  await getButton(page, t('call.return')).click();
}

export function allowRecording(page, t) {
  return page.getByRole('switch', { name: t('call.consent') }).click();
}

export function shiftBooking(bookingId, seconds) {
  runServerModule('dev.shift_booking', bookingId, String(seconds));
}

/** Moves the call's start, so that about `seconds` of it have passed. */
export async function setElapsedTime(account, bookingId, seconds) {
  const { connectedAt, serverTime } = await fetchBooking(account, bookingId);
  const elapsedMs = Date.parse(serverTime) - Date.parse(connectedAt);
  shiftBooking(bookingId, seconds - elapsedMs / 1000);
}

/** Waits until the other side's video has shown several different pictures. */
export async function expectMovingVideo(page) {
  const video = page.getByTestId('remote-view').locator('video');
  const pictures = new Set();
  await expect
    .poll(
      async () => {
        const picture = await video.evaluate((element) => {
          const canvas = document.createElement('canvas');
          canvas.getContext('2d').drawImage(element, 0, 0, 300, 150);
          return canvas.toDataURL();
        });
        return pictures.add(picture).size;
      },
      { intervals: [200] },
    )
    .toBeGreaterThan(3);
}

export async function sendCallText(page, t, text) {
  await getButton(page, t('call.type')).click();
  await page.getByLabel(t('call.textLabel')).fill(text);
  await getButton(page, t('call.send')).click();
}

export async function endCall(page, t) {
  await getButton(page, t('call.end')).click();
  await getButton(page, t('call.confirmEnd')).click();
}

/** Opens a booking's call screen the way a pressed notification does. */
export async function openCall(page, bookingId) {
  await page.getByRole('tablist').waitFor();
  const link = JSON.stringify({ screen: 'Call', params: { bookingId } });
  await page.evaluate(
    (data) => window.fakeLocalNotifications.pressNotification({ id: '', data }),
    { notificationId: bookingId, link },
  );
}

/** Lists the page's peer connections in `window.peerConnections`. Call it before `openApp`. */
export function trackPeerConnections(page) {
  return page.addInitScript(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
  });
}

/** Reports a failure of the newest connection, and waits until both sides have new ICE credentials. */
export async function forceIceRestart(page) {
  const readCredentials = () =>
    page.evaluate(
      () =>
        window.peerConnections
          .at(-1)
          .remoteDescription.sdp.match(/ice-ufrag:.*/)[0],
    );
  const reportState = (state) =>
    page.evaluate((value) => {
      const connection = window.peerConnections.at(-1);
      Object.defineProperty(connection, 'connectionState', {
        value,
        configurable: true,
      });
      connection.onconnectionstatechange();
      delete connection.connectionState;
    }, state);

  const previousCredentials = await readCredentials();
  await reportState('failed');
  await expect.poll(readCredentials).not.toBe(previousCredentials);
  await reportState('connected');
}
