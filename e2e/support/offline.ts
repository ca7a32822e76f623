import { callApi } from './accounts';
import { getButton } from './fixtures';
import { urls } from './stack';

const MEDICAL_DETAILS = {
  fullName: 'مريم الكعبي',
  bloodType: 'O+',
  allergies: ['البنسلين'],
  conditions: ['الربو', 'قوقعة مزروعة'],
  medications: [],
  contactName: 'أمي',
  contactPhone: '+971501234567',
  smsTemplate: '',
};

/** Fails every request and socket to the API, and returns the function that restores HTTP. */
export async function blockApi(page) {
  await page.routeWebSocket(
    (url) => url.port === new URL(urls.api).port,
    (socket) => socket.close(),
  );
  await page.route(`${urls.api}/**`, (route) => route.abort());
  return () => page.unroute(`${urls.api}/**`);
}

export function storeMedicalCard(account, details = {}) {
  return callApi(account, 'PUT', '/me/medical-card', {
    details: { ...MEDICAL_DETAILS, ...details },
    updatedAtMs: Date.now(),
  });
}

export async function listServerPhrases(account) {
  const body = { phrases: [], deletedIds: [] };
  const { phrases } = await callApi(account, 'POST', '/phrases/sync', body);
  return phrases.map(({ textAr }) => textAr);
}

/** Sets fields of the browser fake `name`, such as `fakeEmergency`. */
export function configureFake(page, name, values) {
  return page.evaluate(
    ([fakeName, fields]) => void Object.assign(window[fakeName], fields),
    [name, values],
  );
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openBoardsTab(page, t) {
  return page.getByRole('tab', { name: t('tabs.boards') }).click();
}

export function selectBoard(page, t, category) {
  return page
    .getByRole('radio', { name: t(`boards.category.${category}`) })
    .click();
}

/** Adds a phrase from the open My phrases board. */
export async function addPhrase(page, t, text) {
  await getButton(page, t('boards.addOwn')).click();
  await getTextbox(page, t('phraseEditor.textAr')).fill(text);
  await getButton(page, t('common.save')).click();
  await getButton(page, text).waitFor();
}

/** Types and sends the hearing person's turn in the open Conversation. */
export async function typeHearingTurn(page, t, text) {
  await getButton(page, t('conversation.type')).click();
  await getTextbox(page, t('conversation.message')).fill(text);
  await getButton(page, t('conversation.send')).click();
}
