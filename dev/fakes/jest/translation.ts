import { act, waitFor } from '@testing-library/react-native';

import type { TranslationSegment } from '@/src/api/translation';

import type { FakeApi } from './FakeApi';
import type { FakeSocket } from './FakeSocket';

export function createSegment(
  text: string,
  overrides: Partial<TranslationSegment> = {},
): TranslationSegment {
  return {
    signId: `test-${text}`,
    text,
    confidence: 0.9,
    tMs: 0,
    startsWord: true,
    alternatives: [],
    ...overrides,
  };
}

/** Lets `api` admit translation streams, with the test acting as the stream server. */
export function addFakeStreamServer(api: FakeApi) {
  api.addRoute('post', '/translation/streams', () => ({
    urls: ['http://stream.test'],
    token: 'stream-token',
    iceServers: [],
  }));
  api.addEvent('stream:offer', () => ({ data: { sdp: 'answer-sdp' } }));

  function getSocket(): FakeSocket | undefined {
    return api.sockets.findLast(({ url }) => url.endsWith('/translate'));
  }

  async function sendSegment(segment: TranslationSegment): Promise<void> {
    await waitFor(() => expect(getSocket()?.sentEvents[0]).toBeDefined());
    act(() => {
      getSocket()?.receiveEvent('translate:framing', {
        framing: 'hands_visible',
      });
      getSocket()?.receiveEvent('translate:segment', segment);
    });
  }

  return { getSocket, sendSegment };
}
