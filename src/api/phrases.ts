import { type Schemas, callApi } from './client';

/** The most phrases, and the most deletions, that one request may hold. */
export const PHRASE_BATCH_SIZE = 50;

export function sendPhraseChanges(
  body: Schemas['PhraseChanges'],
): Promise<Schemas['PhraseBoard']> {
  return callApi((client) => client.POST('/phrases/sync', { body }));
}
