import { type Schemas, callApi } from './client';
import type { StreamAccess } from './streamSocket';

export type TranslationMode = Schemas['TranslationStart']['mode'];
export type TranslationSegment = Schemas['TranslationSegment'];
export type TranslationAlternative = Schemas['TranslationAlternative'];
export type Framing = Schemas['TranslationFraming']['framing'];

export function requestTranslationAccess(): Promise<StreamAccess> {
  return callApi((client) => client.POST('/translation/streams'));
}
