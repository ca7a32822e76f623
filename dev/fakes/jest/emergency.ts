import { FakeEmergency } from '../emergency';

export function createFakeEmergency(): FakeEmergency {
  return new FakeEmergency();
}
