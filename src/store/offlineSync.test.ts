import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { setUpApp } from '@/dev/testing/renderApp';

import { enqueueMessage } from './chatStore';
import { eraseDeletedData, eraseLocalData, loadLocalData } from './localData';
import {
  adoptGuestCard,
  saveMedicalCard,
  useMedicalCardStore,
} from './medicalCardStore';
import {
  hasPendingChanges,
  hasUnsentData,
  syncOfflineData,
  useSyncErrorStore,
} from './offlineSync';
import {
  deletePhrase,
  movePhrase,
  queuePhraseSave,
  savePhrase,
  usePhrasesStore,
} from './phrasesStore';
import { expireSession, signOut, startSession } from './sessionStore';

const DETAILS = {
  fullName: 'Maryam',
  bloodType: 'O+',
  allergies: ['Penicillin'],
  conditions: [],
  medications: [],
  contactName: 'Mum',
  contactPhone: '+971501234567',
  smsTemplate: '',
};

let api;
let adapters;
let serverPhrases;
let serverCard;
/** Runs after the server has applied a request and before the phone has its response. */
let beforeResponse;

async function respondWith(body) {
  const callback = beforeResponse;
  beforeResponse = undefined;
  await callback?.();
  return body;
}

beforeEach(async () => {
  ({ api, adapters } = await setUpApp());
  serverPhrases = new Map();
  serverCard = null;
  beforeResponse = undefined;
  api.addRoute('post', '/phrases/sync', ({ body }) => {
    body.phrases.forEach((phrase) => serverPhrases.set(phrase.id, phrase));
    body.deletedIds.forEach((id) => serverPhrases.delete(id));
    return respondWith({ phrases: [...serverPhrases.values()] });
  });
  api.addRoute('get', '/me/medical-card', () => ({ card: serverCard }));
  api.addRoute('put', '/me/medical-card', ({ body }) => {
    serverCard = body;
    return { card: body };
  });
});

function addPhrase(text, id = text) {
  return savePhrase({ textAr: text, textEn: '', icon: 'pill' }, id);
}

function getPhoneTexts() {
  return usePhrasesStore.getState().records.map(({ value }) => value.textAr);
}

function getServerTexts() {
  return [...serverPhrases.values()].map(({ textAr }) => textAr);
}

function getPhoneDetails() {
  return useMedicalCardStore.getState().record?.value.details;
}

function signInAnotherUser() {
  return startSession({ token: 'other', user: { ...api.user, id: 'other' } });
}

describe('phrases', () => {
  test('a synced phrase is not sent again', async () => {
    await addPhrase('a');

    await syncOfflineData();
    await syncOfflineData();

    const requests = api.findRequests('post', '/phrases/sync');
    expect(requests.map(({ body }) => body.phrases.length)).toEqual([1, 0]);
  });

  test('a failed sync keeps the phrase for the next one', async () => {
    await addPhrase('a');
    api.isReachable = false;
    await syncOfflineData();

    api.isReachable = true;
    await syncOfflineData();

    expect([getPhoneTexts(), getServerTexts()]).toEqual([['a'], ['a']]);
  });

  test('a phrase deleted after a lost response is deleted on the server', async () => {
    await addPhrase('a');
    beforeResponse = () => Promise.reject(new TypeError('Connection lost'));
    await syncOfflineData();

    await deletePhrase('a');
    await syncOfflineData();

    expect([getPhoneTexts(), getServerTexts()]).toEqual([[], []]);
  });

  test('an edit during a sync is not overwritten by its response', async () => {
    await addPhrase('old', 'id');
    beforeResponse = () => addPhrase('new', 'id');

    await syncOfflineData();

    expect([getPhoneTexts(), getServerTexts()]).toEqual([['new'], ['new']]);
  });

  test('a deletion during a sync is not undone by its response', async () => {
    await addPhrase('a');
    beforeResponse = () => deletePhrase('a');

    await syncOfflineData();

    expect([getPhoneTexts(), getServerTexts()]).toEqual([[], []]);
  });

  test('a response after sign-out restores nothing', async () => {
    await addPhrase('a');
    beforeResponse = signOut;

    await syncOfflineData();

    expect(getPhoneTexts()).toEqual([]);
  });

  test("another phone's deletion removes the phrase", async () => {
    await addPhrase('a');
    await syncOfflineData();
    serverPhrases.clear();

    await syncOfflineData();

    expect(getPhoneTexts()).toEqual([]);
  });

  test('more phrases than one batch holds are all sent', async () => {
    for (let index = 0; index < 51; index += 1) {
      await addPhrase(String(index));
    }

    await syncOfflineData();

    expect(serverPhrases.size).toBe(51);
    expect(hasPendingChanges()).toBe(false);
  });

  test('a new order survives a sync, also among phrases with equal orders', async () => {
    for (const id of 'abc') {
      serverPhrases.set(id, { id, textAr: id, order: 0, updatedAtMs: 1 });
    }
    await syncOfflineData();

    movePhrase(2, -1);
    await syncOfflineData();

    expect(getPhoneTexts()).toEqual(['a', 'c', 'b']);
  });

  test('a phrase saved offline becomes one saved item', async () => {
    queuePhraseSave('water', 'I need water');
    queuePhraseSave('water', 'I need water');

    await syncOfflineData();
    await syncOfflineData();

    expect(api.savedItems).toMatchObject([{ kind: 'phrase', refId: 'water' }]);
  });
});

describe('the medical card', () => {
  test('is read back from secure storage after a restart', async () => {
    await saveMedicalCard(DETAILS);
    const storedValues = [...adapters.secureStorage.values];
    await useMedicalCardStore.setState({ record: null });
    adapters.secureStorage.values.clear();
    storedValues.forEach((entry) =>
      adapters.secureStorage.values.set(...entry),
    );

    await loadLocalData();

    expect(getPhoneDetails()).toEqual(DETAILS);
  });

  test('survives a 401 and syncs when its owner signs in again', async () => {
    await saveMedicalCard(DETAILS);
    expireSession('token');

    await startSession({ token: 'new', user: api.user });
    await syncOfflineData();

    expect(serverCard.details).toEqual(DETAILS);
  });

  test('stays on the phone, with the error, when the server refuses it', async () => {
    api.addRoute('put', '/me/medical-card', () =>
      createErrorResponse(422, 'invalid_input'),
    );
    await saveMedicalCard(DETAILS);

    await syncOfflineData();

    expect(getPhoneDetails()).toEqual(DETAILS);
    expect(useSyncErrorStore.getState().medicalCard.code).toBe('invalid_input');
  });

  test.each(['signedOut', 'userChanged'])(
    'leaves no trace in secure storage after the erasure %s',
    async (reason) => {
      await saveMedicalCard(DETAILS);

      await eraseLocalData(reason);

      expect([...adapters.secureStorage.values.values()].join()).not.toContain(
        'Penicillin',
      );
    },
  );

  test('is not restored by a response that follows Delete data', async () => {
    api.addRoute('get', '/me/medical-card', async () => {
      await eraseDeletedData(Infinity);
      return { card: { details: DETAILS, updatedAtMs: 1 } };
    });

    await syncOfflineData();

    expect(getPhoneDetails()).toBeUndefined();
  });

  test('is erased when the server reports that the account is deleted', async () => {
    await saveMedicalCard(DETAILS);
    api.addRoute('put', '/me/medical-card', () =>
      createErrorResponse(401, 'unauthorized', { isAccountDeleted: true }),
    );

    await syncOfflineData();

    expect(getPhoneDetails()).toBeUndefined();
  });

  test('is erased when the server drops an edit from before Delete data', async () => {
    await saveMedicalCard(DETAILS);
    api.addRoute('put', '/me/medical-card', () => ({ card: null }));

    await syncOfflineData();

    expect(getPhoneDetails()).toBeUndefined();
  });

  test('is removed once another phone has deleted it', async () => {
    await saveMedicalCard(DETAILS);
    await syncOfflineData();
    serverCard = null;

    await syncOfflineData();

    expect(getPhoneDetails()).toBeUndefined();
  });
});

describe('ownership', () => {
  test("a different user's sign-in erases the owner's unsynced data", async () => {
    await Promise.all([addPhrase('a'), saveMedicalCard(DETAILS)]);
    expireSession('token');

    await signInAnotherUser();
    await syncOfflineData();

    expect([getPhoneTexts(), getServerTexts()]).toEqual([[], []]);
    expect([getPhoneDetails(), serverCard]).toEqual([undefined, null]);
  });

  test('what was entered signed out is kept, and not sent before adoption', async () => {
    expireSession('token');
    await Promise.all([addPhrase('a'), saveMedicalCard(DETAILS)]);

    await signInAnotherUser();
    await syncOfflineData();

    expect([getPhoneTexts(), getServerTexts()]).toEqual([['a'], []]);
    expect([getPhoneDetails(), serverCard]).toEqual([DETAILS, null]);
  });

  test("an adopted card is newer than the account's, whatever the phone's clock", async () => {
    const futureTimeMs = Date.now() + 1e9;
    expireSession('token');
    await saveMedicalCard(DETAILS);
    await signInAnotherUser();

    await adoptGuestCard('other', {
      details: DETAILS,
      updatedAtMs: futureTimeMs,
    });
    await syncOfflineData();

    expect(serverCard.updatedAtMs).toBeGreaterThan(futureTimeMs);
  });

  test("an adopted card adds to the account's and empties none of its fields", async () => {
    const contact = { contactName: '', contactPhone: '+971507654321' };
    expireSession('token');
    await saveMedicalCard({
      ...DETAILS,
      ...contact,
      fullName: '',
      bloodType: null,
      allergies: ['Latex'],
    });
    await signInAnotherUser();

    await adoptGuestCard('other', { details: DETAILS, updatedAtMs: 1 });

    expect(getPhoneDetails()).toEqual({
      ...DETAILS,
      ...contact,
      allergies: ['Penicillin', 'Latex'],
    });
  });
});

describe('the sign-out warning', () => {
  test('is absent after a sync', async () => {
    await saveMedicalCard(DETAILS);
    await addPhrase('a');

    await syncOfflineData();

    expect(hasUnsentData()).toBe(false);
  });

  test.each([
    ['card', () => saveMedicalCard(DETAILS)],
    ['phrase', () => addPhrase('a')],
  ])('covers a %s that awaits adoption', async (_name, saveRecord) => {
    expireSession('token');
    await saveRecord();

    await startSession({ token: 'new-token', user: api.user });

    expect(hasUnsentData()).toBe(true);
  });

  test('covers an unsent chat message', async () => {
    await enqueueMessage('thread-1', 'Hello');

    expect(hasUnsentData()).toBe(true);
  });
});
