import { readFileSync } from 'node:fs';

import { callApi } from './accounts';
import { expect, getButton } from './fixtures';
import { runServerModule } from './stack';

/** The offset of the seeded campaign's start, in seconds. */
const RUNNING_CAMPAIGN_OFFSET = -3 * 86_400 - 9 * 3600;

/** Replaces every campaign with one that lasts a week. By default it is running. */
export function replaceCampaigns(startsInSeconds = RUNNING_CAMPAIGN_OFFSET) {
  runServerModule('dev.replace_campaigns', `--starts-in=${startsInSeconds}`);
}

/** Returns a video of the dictionary's figure, in which the tracker finds a sign. */
export function createFigureClip(signId) {
  return runServerModule('dev.print_sign_video', signId).trim();
}

export function createHandlessClip(path) {
  runServerModule('tests.media.commands', 'write-video', path, '1');
  return path;
}

export async function chooseClip(page, t, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('recorder.pick')).click();
  await (await fileChooser).setFiles(file);
  await expect(getButton(page, t('recorder.retake'))).toBeVisible();
}

export function openContribute(page, t) {
  return getButton(page, t('home.contribute')).click();
}

export function openRow(page, text) {
  return page.getByRole('button', { name: new RegExp(`^${text}`) }).click();
}

/** Opens Contribute, then the row whose title is the locale entry `titleKey`. */
export async function openContributeRow(page, t, titleKey) {
  await openContribute(page, t);
  await openRow(page, t(titleKey));
}

export function getConsentBox(page, t) {
  return page.getByRole('checkbox', {
    name: t('contributionRecorder.consent'),
  });
}

/** Picks `file` in the open recorder, consents and submits. */
export async function submitClip(page, t, file) {
  await chooseClip(page, t, file);
  await getConsentBox(page, t).click();
  await getButton(page, t('contributionRecorder.submit')).click();
}

/** Contributes the video at `path` through the API, and returns it once it is processed. */
export async function contributeClip(account, signId, path) {
  const form = new FormData();
  form.append('file', new Blob([readFileSync(path)]), 'clip.mp4');
  const media = await callApi(
    account,
    'POST',
    '/media?kind=contribution',
    form,
  );
  const { id } = await callApi(account, 'POST', '/contributions', {
    signId,
    mediaId: media.id,
    consent: true,
    dictionaryConsent: true,
  });
  const fetchContribution = () =>
    callApi(account, 'GET', `/contributions/${id}`);
  await expect
    .poll(async () => (await fetchContribution()).status, { timeout: 60_000 })
    .not.toBe('processing');
  return fetchContribution();
}

/** Records one take of a personal sign from `file`, starting on the form. */
export async function addTake(page, t, number, file) {
  await getButton(page, t('personalSigns.recordTake', { number })).click();
  await chooseClip(page, t, file);
  await getButton(page, t('personalSigns.useTake')).click();
  await expect(
    getButton(page, t('personalSigns.removeTake', { number })),
  ).toBeVisible({ timeout: 60_000 });
}
