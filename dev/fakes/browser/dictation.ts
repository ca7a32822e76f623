import { FakeDictation } from '../dictation';

export const fakeDictation = new FakeDictation();

// Playwright reads and controls the fake through this global.
Object.assign(window, { fakeDictation });
