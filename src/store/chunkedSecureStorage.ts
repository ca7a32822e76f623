/**
 * Secure storage for values over its 2 KB limit.
 *
 * A value is split into chunks under one of two slots. A write fills the unused
 * slot and then replaces the manifest, so a crash leaves the old value or the new.
 */
import type { StateStorage } from 'zustand/middleware';

import { secureStorage } from './storage';

// A code point takes at most four bytes of UTF-8.
const CODE_POINTS_PER_CHUNK = 500;
const SLOTS = ['a', 'b'] as const;

type Slot = (typeof SLOTS)[number];

interface Manifest {
  slot: Slot;
  chunkCount: number;
}

/** The newest value of each key that is not written yet. Null is a removal. */
const pendingValues = new Map<string, string | null>();
const pendingWrites = new Map<string, Promise<void>>();
let lastOperation: Promise<unknown> = Promise.resolve();

function enqueueOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

function getChunkKey(key: string, slot: Slot, index: number): string {
  return `${key}.${slot}.${index}`;
}

async function readManifest(key: string): Promise<Manifest | null> {
  return JSON.parse((await secureStorage.getItem(key)) ?? 'null');
}

async function readValue(key: string): Promise<string | null> {
  const manifest = await readManifest(key);
  if (!manifest) {
    return null;
  }
  const chunks = await Promise.all(
    Array.from({ length: manifest.chunkCount }, (_, index) =>
      secureStorage.getItem(getChunkKey(key, manifest.slot, index)),
    ),
  );
  return chunks.includes(null) ? null : chunks.join('');
}

/** Removes from the last chunk, so that an interrupted run leaves no gap that hides later chunks. */
async function clearSlot(key: string, slot: Slot, index = 0): Promise<void> {
  const chunkKey = getChunkKey(key, slot, index);
  if ((await secureStorage.getItem(chunkKey)) !== null) {
    await clearSlot(key, slot, index + 1);
    await secureStorage.removeItem(chunkKey);
  }
}

async function writeValue(key: string, value: string): Promise<void> {
  const [slot, previousSlot] =
    (await readManifest(key))?.slot === 'a' ? (['b', 'a'] as const) : SLOTS;
  const codePoints = Array.from(value);
  const chunkCount = Math.ceil(codePoints.length / CODE_POINTS_PER_CHUNK);
  await clearSlot(key, slot);
  for (let index = 0; index < chunkCount; index += 1) {
    const start = index * CODE_POINTS_PER_CHUNK;
    const chunk = codePoints.slice(start, start + CODE_POINTS_PER_CHUNK);
    await secureStorage.setItem(getChunkKey(key, slot, index), chunk.join(''));
  }
  await secureStorage.setItem(key, JSON.stringify({ slot, chunkCount }));
  await clearSlot(key, previousSlot);
}

async function removeValue(key: string): Promise<void> {
  await secureStorage.removeItem(key);
  await Promise.all(SLOTS.map((slot) => clearSlot(key, slot)));
}

/** Writes that wait in the queue, such as those of fast typing, merge into one. */
function scheduleWrite(key: string, value: string | null): Promise<void> {
  pendingValues.set(key, value);
  const write =
    pendingWrites.get(key) ??
    enqueueOperation(() => {
      const newestValue = pendingValues.get(key) ?? null;
      pendingValues.delete(key);
      pendingWrites.delete(key);
      return newestValue === null
        ? removeValue(key)
        : writeValue(key, newestValue);
    });
  pendingWrites.set(key, write);
  return write;
}

export const chunkedSecureStorage: StateStorage = {
  getItem: (key) => enqueueOperation(() => readValue(key)),
  setItem: scheduleWrite,
  removeItem: (key) => scheduleWrite(key, null),
};
