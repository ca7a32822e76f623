import { TranslateScreen } from '@/src/components/views/translate/TranslateScreen';

import type { FeatureRoutes } from './types';

export const translateRoutes: FeatureRoutes = { tabScreen: TranslateScreen };
