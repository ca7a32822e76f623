import { callApi } from './accounts';
import { fetchBooking, shiftBooking } from './calls';
import { expect, getButton } from './fixtures';
import { runServerModule } from './stack';

export function connectCall(bookingId) {
  runServerModule('dev.connect_call', bookingId);
}

/** Runs a paid call for its whole length, and waits until the worker has settled it. */
export async function completeCall(account, bookingId) {
  connectCall(bookingId);
  const { durationMin } = await fetchBooking(account, bookingId);
  shiftBooking(bookingId, durationMin * 60);
  await expect
    .poll(async () => (await fetchBooking(account, bookingId)).status)
    .toBe('completed');
}

export async function fetchNextBooking(account) {
  return (await callApi(account, 'GET', '/bookings?list=upcoming')).items[0];
}

/** From Home, opens the booking form of `provider`. */
export async function openBookingForm(page, t, provider) {
  await page.getByRole('button', { name: t('home.book') }).click();
  await page.getByLabel(t('book.search')).fill(provider.user.name);
  await page.getByRole('button', { name: provider.user.name }).click();
}

export function selectInPerson(page, t) {
  const name = t('booking.mode.in_person');
  // The list under the form has the same control.
  return page.getByRole('radio', { name }).last().click();
}

/** Picks a time on the day at `dayIndex` of the days that have one. */
export async function pickSlot(page, t, dayIndex = 3) {
  const getRadios = (name) =>
    page.getByRole('radiogroup', { name, exact: true }).getByRole('radio');
  await getRadios(t('book.day')).nth(dayIndex).click();
  await getRadios(t('book.time')).nth(4).click();
}

export async function openActivity(page, t, name) {
  await page.getByRole('tab', { name: t('tabs.account') }).click();
  await getButton(page, t(`activity.${name}`)).click();
}

export function getBreakdown(page) {
  return page.getByTestId('price-breakdown').filter({ visible: true }).last();
}
