import { FakeEmergency } from '../emergency';

export const fakeEmergency = new FakeEmergency();

// Playwright reads and controls the fake through this global.
Object.assign(window, { fakeEmergency });
