import type { SignCategory } from '@/src/api/signs';
import { ContributeScreen } from '@/src/components/views/contribute/ContributeScreen';
import { ContributionRecorderScreen } from '@/src/components/views/contribute/ContributionRecorderScreen';
import { ContributionsScreen } from '@/src/components/views/contribute/ContributionsScreen';
import { DictionaryCategoryScreen } from '@/src/components/views/dictionary/DictionaryCategoryScreen';
import { DictionaryScreen } from '@/src/components/views/dictionary/DictionaryScreen';
import { DictionarySignScreen } from '@/src/components/views/dictionary/DictionarySignScreen';
import { NewPersonalSignScreen } from '@/src/components/views/personalSigns/NewPersonalSignScreen';
import { PersonalSignScreen } from '@/src/components/views/personalSigns/PersonalSignScreen';
import { PersonalSignsScreen } from '@/src/components/views/personalSigns/PersonalSignsScreen';

import type { FeatureRoutes } from './types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Contribute: undefined;
      ContributionRecorder: { signId: string };
      Contributions: undefined;
      Dictionary: undefined;
      DictionaryCategory: { category: SignCategory };
      DictionarySign: { signId: string };
      PersonalSigns: undefined;
      NewPersonalSign: undefined;
      PersonalSign: { signId: string };
    }
  }
}

export const contributeRoutes: FeatureRoutes = {
  screens: {
    Contribute: { component: ContributeScreen },
    ContributionRecorder: { component: ContributionRecorderScreen },
    Contributions: { component: ContributionsScreen },
    Dictionary: { component: DictionaryScreen },
    DictionaryCategory: { component: DictionaryCategoryScreen },
    DictionarySign: { component: DictionarySignScreen },
    PersonalSigns: { component: PersonalSignsScreen },
    NewPersonalSign: { component: NewPersonalSignScreen },
    PersonalSign: { component: PersonalSignScreen },
  },
};
