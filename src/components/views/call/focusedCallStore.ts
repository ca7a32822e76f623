import { create } from 'zustand';

/** The booking whose call screen the user is looking at. */
export const useFocusedCallStore = create<{ bookingId: string | null }>(() => ({
  bookingId: null,
}));
