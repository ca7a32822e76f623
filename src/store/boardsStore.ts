import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/src/locale/i18n';
import type { BoardCategory } from '@/src/locale/phrases';

import { registerLocalData } from './localData';
import { createPersistOptions } from './storage';

interface BoardsState {
  /** The open board. */
  category: BoardCategory;
  /** The language of speech and dictation. Null follows the app's. */
  partnerLanguage: Language | null;
}

const INITIAL_STATE: BoardsState = { category: 'needs', partnerLanguage: null };

export const useBoardsStore = create<BoardsState>()(
  persist(() => INITIAL_STATE, createPersistOptions('boards')),
);

registerLocalData({
  load: useBoardsStore.persist.rehydrate,
  erase: () => useBoardsStore.setState(INITIAL_STATE),
});
