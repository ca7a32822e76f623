import AsyncStorage from '@react-native-async-storage/async-storage';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { setUpApp } from '@/dev/testing/renderApp';

import { chunkedSecureStorage } from './chunkedSecureStorage';
import {
  addTurn,
  setConversationDraft,
  useConversationStore,
} from './conversationStore';
import { loadLocalData } from './localData';
import {
  saveMedicalCard,
  setMedicalCardDraft,
  useMedicalCardDraftStore,
  useMedicalCardStore,
} from './medicalCardStore';
import { syncOfflineData } from './offlineSync';
import { queuePhraseSave, usePhrasesStore } from './phrasesStore';
import { readCachedQuery, writeCachedQuery } from './queryCacheStore';
import { expireSession, signOut, startSession } from './sessionStore';

// The server's clock is years from the phone's.
const DELETED_AT = '2020-01-01T08:00:00+00:00';
const HOUR_MS = 3_600_000;
const NO_DATA = [[], '', undefined, undefined, []];

let api;

beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  ({ api } = await setUpApp());
  api.addRoute('post', '/phrases/sync', () => ({ phrases: [] }));
  api.addRoute('get', '/me/medical-card', () => ({ card: null }));
  api.addRoute('put', '/me/medical-card', ({ body }) => ({ card: body }));
});

afterEach(() => jest.useRealTimers());

async function enterData(text) {
  addTurn({ side: 'deaf', text });
  setConversationDraft('hearing', text);
  setMedicalCardDraft({ fullName: text });
  queuePhraseSave(text, text);
  await saveMedicalCard({ fullName: text });
}

/** Lists the turns, the conversation draft, the card draft, the card and the saved items. */
function listData() {
  const { turns, drafts } = useConversationStore.getState();
  return [
    turns.map(({ text }) => text),
    drafts.hearing,
    useMedicalCardDraftStore.getState().draft?.fullName,
    useMedicalCardStore.getState().record?.value.details.fullName,
    api.savedItems.map(({ text }) => text),
  ];
}

function buildData(text) {
  return [[text], text, text, text, [text]];
}

function deleteDataOnAnotherPhone() {
  jest.advanceTimersByTime(HOUR_MS);
  const deletionTimeMs = Date.now();
  api.user.dataDeletedAt = DELETED_AT;
  api.addRoute('get', '/me/data-deletion', () => ({
    deletion: { deletedAt: DELETED_AT, ageMs: Date.now() - deletionTimeMs },
  }));
  jest.advanceTimersByTime(HOUR_MS);
}

test('what was entered before the deletion is erased and not sent', async () => {
  await enterData('old');
  deleteDataOnAnotherPhone();

  await syncOfflineData();

  expect(listData()).toEqual(NO_DATA);
  expect(api.findRequests('put', '/me/medical-card')).toEqual([]);
});

test('what was entered after the deletion is kept and sent', async () => {
  await enterData('old');
  deleteDataOnAnotherPhone();
  await enterData('new');

  await syncOfflineData();

  expect(listData()).toEqual(buildData('new'));
});

test('a response that is handled late erases nothing entered after the deletion', async () => {
  const deletionTimeMs = Date.now();
  jest.advanceTimersByTime(HOUR_MS);
  await enterData('new');
  api.addRoute('get', '/me/data-deletion', () => {
    const ageMs = Date.now() - deletionTimeMs;
    // The app is suspended, so its timers do not run.
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    return { deletion: { deletedAt: DELETED_AT, ageMs } };
  });

  await syncOfflineData();

  expect(listData()).toEqual(buildData('new'));
});

test('a deletion clears the cached lists only once', async () => {
  writeCachedQuery('old', []);
  deleteDataOnAnotherPhone();
  await syncOfflineData();
  writeCachedQuery('new', []);

  await syncOfflineData();

  expect(['old', 'new'].map(readCachedQuery)).toEqual([undefined, []]);
});

test('nothing is sent while the check for a deletion fails', async () => {
  await enterData('old');
  api.addRoute('get', '/me/data-deletion', () =>
    createErrorResponse(503, 'service_unavailable'),
  );

  await syncOfflineData();

  expect(api.requests.filter(({ method }) => method !== 'get')).toEqual([]);
});

test('a deletion during an expired session applies at the next sign-in', async () => {
  await enterData('old');
  expireSession('token');
  deleteDataOnAnotherPhone();

  await startSession({ token: 'new-token', user: api.user });
  await syncOfflineData();

  expect(listData()).toEqual(NO_DATA);
});

test('a deletion before the sign-in keeps what was entered signed out', async () => {
  await signOut();
  await enterData('guest');
  deleteDataOnAnotherPhone();

  await startSession({ token: 'new-token', user: api.user });
  await syncOfflineData();

  expect(listData()).toEqual(buildData('guest'));
});

describe('stores of version 1', () => {
  function storeVersion1(storage, key, state) {
    return storage.setItem(key, JSON.stringify({ state, version: 1 }));
  }

  beforeEach(async () => {
    await storeVersion1(AsyncStorage, 'conversation', {
      turns: [{ id: 'turn-1', side: 'deaf', text: 'old' }],
      drafts: { deaf: '', hearing: 'old' },
      isRotated: false,
    });
    await storeVersion1(AsyncStorage, 'phrases', {
      records: [],
      deletedIds: [],
      pendingSaves: [{ refId: 'old', text: 'old' }],
      drafts: { new: { textAr: 'old' } },
    });
    await storeVersion1(chunkedSecureStorage, 'medical-card-draft', {
      draft: { fullName: 'old' },
    });
  });

  test('open whole, even after an earlier deletion', async () => {
    deleteDataOnAnotherPhone();

    await loadLocalData();
    await syncOfflineData();

    expect(listData()).toEqual([['old'], 'old', 'old', undefined, ['old']]);
    expect(useConversationStore.getState().isRotated).toBe(false);
    expect(usePhrasesStore.getState().drafts.new.textAr).toBe('old');
  });

  test('are erased by a later deletion', async () => {
    await loadLocalData();
    deleteDataOnAnotherPhone();

    await syncOfflineData();

    expect(listData()).toEqual(NO_DATA);
  });
});
