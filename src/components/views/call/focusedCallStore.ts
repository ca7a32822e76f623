import { create } from 'zustand';

/** The open booking whose call screen has the focus. */
export const useFocusedCallStore = create<{ bookingId: string | null }>(() => ({
  bookingId: null,
}));
