import { act, screen } from '@testing-library/react-native';

import { pressControl, typeText } from '@/dev/testing/interactions';
import {
  navigationRef,
  renderScreens,
  setUpApp,
} from '@/dev/testing/renderApp';

import { NewPersonalSignScreen } from './NewPersonalSignScreen';

const HAND = Array.from({ length: 21 }, (_, index) => [index / 100, 0]);
const KEYFRAMES = [0, 100].map((tMs) => ({
  tMs,
  face: [0, -0.6],
  elbows: [HAND[0], HAND[0]],
  hands: [HAND, HAND],
}));

let api;

async function recordTake(number, outcome = {}) {
  api.addRoute('post', '/personal-sign-takes', () => ({
    id: `take-${number}`,
    status: 'ready',
    refusal: null,
    keyframes: KEYFRAMES,
    ...outcome,
  }));
  await pressControl(`Record take ${number}`);
  await pressControl('Pick a clip');
  await pressControl('Use it');
}

beforeEach(async () => {
  ({ api } = await setUpApp());
  await renderScreens({ List: () => null, New: NewPersonalSignScreen });
  act(() => navigationRef.navigate('New'));
  typeText('What does it mean?', ' Sara ');
  await recordTake(1);
});

test('two takes and a text are saved without a question', async () => {
  api.addRoute('post', '/personal-signs', () => ({ id: '1' }));
  await recordTake(2);

  await pressControl('Save');

  expect(api.findRequests('post', '/personal-signs')[0].body).toEqual({
    text: 'Sara',
    takeIds: ['take-1', 'take-2'],
  });
  expect(navigationRef.getCurrentRoute().name).toBe('List');
});

test('a refused take loses neither the text nor the earlier take', async () => {
  await recordTake(2, { status: 'refused', refusal: 'no_hands' });
  await screen.findByText(/no hands/);

  await pressControl('Back');

  expect(screen.getByDisplayValue(' Sara ')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Remove take 1' }),
  ).toBeOnTheScreen();
});

test('leaving with an unsaved take asks first', async () => {
  await pressControl('Back');

  expect(navigationRef.getCurrentRoute().name).toBe('New');
});
