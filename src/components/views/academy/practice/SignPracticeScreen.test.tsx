import { screen } from '@testing-library/react-native';

import {
  addFakeStreamServer,
  createSegment,
} from '@/dev/fakes/jest/translation';
import { pressControl } from '@/dev/testing/interactions';
import { renderScreens, setUpApp } from '@/dev/testing/renderApp';

import { SignPracticeScreen } from './SignPracticeScreen';

let stream;

beforeEach(async () => {
  const { api } = await setUpApp();
  stream = addFakeStreamServer(api);
  api.addRoute('get', '/signs/{sign_id}', ({ params }) => ({
    id: params.sign_id,
    textAr: '',
    textEn: params.sign_id.replace('test-', ''),
    category: 'family',
    animations: [],
  }));
  await renderScreens(
    { SignPractice: SignPracticeScreen },
    { signIds: ['test-father', 'test-mother'] },
  );
  await screen.findByText('father');
  await pressControl('Start');
});

test('a recognised sign moves on to the next one', async () => {
  await stream.sendSegment(createSegment('father'));

  expect(await screen.findByText('mother')).toBeOnTheScreen();
  expect(screen.getByText(/We recognised “father”/)).toBeOnTheScreen();
});

test('another sign is named and does not count', async () => {
  await stream.sendSegment(createSegment('mother'));

  expect(screen.getByText(/That looked like “mother”/)).toBeOnTheScreen();
  expect(screen.getByText('Sign 1 of 2')).toBeOnTheScreen();
});

test('an uncertain match does not count', async () => {
  await stream.sendSegment(createSegment('father', { confidence: 0.49 }));

  expect(screen.getByText(/We couldn't tell/)).toBeOnTheScreen();
  expect(screen.getByText('Sign 1 of 2')).toBeOnTheScreen();
});

test('a skipped sign is left out of the count', async () => {
  await stream.sendSegment(createSegment('father'));
  await screen.findByText('mother');

  await pressControl('Skip');

  expect(await screen.findByText('We recognised 1 of 2')).toBeOnTheScreen();
});
