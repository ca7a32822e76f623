import { createFakeSecureStorage } from '@/dev/fakes/jest/secureStorage';
import { setDeviceAdapters } from '@/src/device/adapters';

import { chunkedSecureStorage } from './chunkedSecureStorage';

const OLD_VALUE = 'قديم 💊'.repeat(200);
const NEW_VALUE = '💉'.repeat(1100);

let secureStorage;

beforeEach(() => {
  secureStorage = createFakeSecureStorage();
  setDeviceAdapters({ secureStorage });
});

/** Makes every write and removal fail after `operationCount` of them, as a crash does. */
function failAfter(operationCount) {
  let remainingCount = operationCount;
  const wrapOperation =
    (operation) =>
    (...operationArguments) =>
      remainingCount-- > 0
        ? operation(...operationArguments)
        : Promise.reject(new Error('Simulated crash'));
  setDeviceAdapters({
    secureStorage: {
      ...secureStorage,
      setItem: wrapOperation(secureStorage.setItem),
      removeItem: wrapOperation(secureStorage.removeItem),
    },
  });
}

async function interruptWrite(operationCount) {
  await chunkedSecureStorage.setItem('card', OLD_VALUE);
  failAfter(operationCount);
  await expect(
    chunkedSecureStorage.setItem('card', NEW_VALUE),
  ).rejects.toThrow();
  setDeviceAdapters({ secureStorage });
}

test('a long value is stored in well-formed chunks under 2 KB', async () => {
  await chunkedSecureStorage.setItem('card', `a${NEW_VALUE}`);

  for (const chunk of secureStorage.values.values()) {
    expect(Buffer.byteLength(chunk)).toBeLessThan(2048);
    expect(chunk.isWellFormed()).toBe(true);
  }
  expect(await chunkedSecureStorage.getItem('card')).toBe(`a${NEW_VALUE}`);
});

// The write is three chunks, the manifest, and the removal of three old chunks.
test.each([0, 1, 2, 3, 4, 5, 6])(
  'a crash after %i operations leaves a complete value',
  async (operationCount) => {
    await interruptWrite(operationCount);

    expect(await chunkedSecureStorage.getItem('card')).toBe(
      operationCount < 4 ? OLD_VALUE : NEW_VALUE,
    );
  },
);

test.each([2, 5])(
  'removal also erases the chunks of a write interrupted after %i operations',
  async (operationCount) => {
    await interruptWrite(operationCount);

    await chunkedSecureStorage.removeItem('card');

    expect(secureStorage.values.size).toBe(0);
  },
);

test('overlapping writes end with the newest value', async () => {
  await Promise.all(
    [OLD_VALUE, NEW_VALUE, 'last'].map((value) =>
      chunkedSecureStorage.setItem('card', value),
    ),
  );

  expect(await chunkedSecureStorage.getItem('card')).toBe('last');
});
