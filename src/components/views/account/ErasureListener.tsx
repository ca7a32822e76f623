import { useSocketEvent } from '@/src/hooks/useSocketEvent';

import { applyErasure } from './applyErasure';

/** Follows a deletion that another phone requested, or that the server finished later. */
export function ErasureListener() {
  useSocketEvent('account:erased', applyErasure);
  return null;
}
