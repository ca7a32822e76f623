import { BoardsScreen } from '@/src/components/views/boards/BoardsScreen';
import { CustomPhrasesScreen } from '@/src/components/views/boards/CustomPhrasesScreen';
import {
  type PhraseEditorParams,
  PhraseEditorScreen,
} from '@/src/components/views/boards/PhraseEditorScreen';
import { ConversationScreen } from '@/src/components/views/conversation/ConversationScreen';
import { EmergencyScreen } from '@/src/components/views/emergency/EmergencyScreen';
import { MedicalCardEditorScreen } from '@/src/components/views/emergency/MedicalCardEditorScreen';
import { MedicalCardScreen } from '@/src/components/views/emergency/MedicalCardScreen';
import { OfflineSync } from '@/src/components/views/offlineSync/OfflineSync';

import type { FeatureRoutes } from './types';
import { withRootRoute } from './withRootRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      GuestBoards: undefined;
      CustomPhrases: undefined;
      PhraseEditor: PhraseEditorParams;
      Conversation: undefined;
      Emergency: undefined;
      MedicalCard: undefined;
      MedicalCardEditor: undefined;
    }
  }
}

export const boardsRoutes: FeatureRoutes = {
  publicScreens: {
    GuestBoards: { component: withRootRoute(BoardsScreen) },
    CustomPhrases: { component: withRootRoute(CustomPhrasesScreen) },
    PhraseEditor: { component: withRootRoute(PhraseEditorScreen) },
    Conversation: { component: withRootRoute(ConversationScreen) },
    Emergency: { component: withRootRoute(EmergencyScreen) },
    MedicalCard: { component: withRootRoute(MedicalCardScreen) },
    MedicalCardEditor: { component: withRootRoute(MedicalCardEditorScreen) },
  },
  overlays: [OfflineSync],
};
