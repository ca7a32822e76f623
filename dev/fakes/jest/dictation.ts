import { FakeDictation } from '../dictation';

export function createFakeDictation(): FakeDictation {
  return new FakeDictation();
}
