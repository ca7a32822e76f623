import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreens, setUpApp } from '@/dev/testing/renderApp';

import { SignFigure } from './SignFigure';
import { FigureDrawing } from './signFigure/FigureDrawing';

const HAND = Array.from({ length: 21 }, (_, index) => [index / 100, 0]);
const KEYFRAMES = [0, 100].map((tMs) => ({
  tMs,
  face: [0, -0.6],
  elbows: [HAND[0], HAND[0]],
  hands: [HAND, HAND],
}));

async function renderFigure(animations) {
  const { api } = await setUpApp();
  api.addRoute('get', '/signs/{sign_id}', () => ({
    id: 'a',
    textAr: 'نعم',
    textEn: 'yes',
    animations,
  }));
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await renderScreens({ Figure: () => <SignFigure signId="a" /> });
}

/** Returns how far the figure advances in 320 ms of fake time. */
async function measureProgressMs() {
  const getTimeMs = () => screen.UNSAFE_getByType(FigureDrawing).props.timeMs;
  await act(() => jest.advanceTimersByTimeAsync(32));
  const startMs = getTimeMs();
  await act(() => jest.advanceTimersByTimeAsync(320));
  return getTimeMs() - startMs;
}

afterEach(() => jest.useRealTimers());

test('half speed halves the playback rate', async () => {
  await renderFigure([{ source: 'base', keyframes: KEYFRAMES }]);
  const halfSpeed = await screen.findByRole('checkbox', { name: 'Half speed' });
  expect(await measureProgressMs()).toBeCloseTo(320, -1);

  fireEvent.press(halfSpeed);

  expect(await measureProgressMs()).toBeCloseTo(160, -1);
});

test('a sign without a consented movement says why', async () => {
  await renderFigure([]);

  expect(await screen.findByText(/signer's consent/)).toBeOnTheScreen();
});
