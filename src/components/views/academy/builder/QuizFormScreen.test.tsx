import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import {
  navigationRef,
  renderScreens,
  setUpApp,
} from '@/dev/testing/renderApp';
import { readDraft } from '@/src/store/draftStore';

import { QuizFormScreen } from './QuizFormScreen';

const SAVE_PATH = '/teacher/courses/{course_id}/quizzes/{quiz_id}';
const COURSE = { id: 'course', lessons: [], quizzes: [] };

let api;

async function openForm() {
  await renderScreens({ CourseBuilder: () => null, QuizForm: QuizFormScreen });
  act(() => navigationRef.navigate('QuizForm', { courseId: COURSE.id }));
}

async function fillForm() {
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Greetings');
  fireEvent.changeText(screen.getByLabelText('Question text'), 'Which?');
  fireEvent.changeText(screen.getByLabelText('Answer 1'), 'Hello');
  fireEvent.changeText(screen.getByLabelText('Answer 2'), 'Thanks');
}

function pressButton(name) {
  fireEvent.press(screen.getByLabelText(name));
}

function getSaveRequests() {
  return api.requests.filter(({ method }) => method === 'put');
}

beforeEach(async () => {
  ({ api } = await setUpApp());
  api.addRoute('get', '/teacher/courses/{course_id}', () => COURSE);
  api.addRoute('put', SAVE_PATH, () => COURSE);
  await openForm();
  await fillForm();
});

test('a question without a right answer is not sent', async () => {
  pressButton('Save');

  await screen.findByText('Tick the right answer');
  expect(getSaveRequests()).toEqual([]);
});

test('a form that was left reopens with its draft', async () => {
  pressButton('Add an answer');
  screen.unmount();

  await openForm();

  expect(await screen.findByDisplayValue('Thanks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Answer 3')).toBeOnTheScreen();
});

test('a failed save keeps the draft, and its retry names the same quiz', async () => {
  api.addRoute('put', SAVE_PATH, () =>
    createErrorResponse(503, 'service_unavailable'),
  );
  pressButton('Answer 2 is right');
  pressButton('Save');
  await screen.findByText(/service is down/);
  screen.unmount();

  await openForm();
  fireEvent.press(await screen.findByLabelText('Save'));

  await waitFor(() => expect(getSaveRequests()).toHaveLength(2));
  const [first, second] = getSaveRequests();
  expect(second).toEqual(first);
  expect(second.body.questions).toMatchObject([
    { options: ['Hello', 'Thanks'], correctIndex: 1 },
  ]);
});

test('a saved form leaves no draft', async () => {
  pressButton('Answer 2 is right');
  expect(readDraft('quiz/course')).toBeDefined();

  pressButton('Save');

  await waitFor(() => expect(readDraft('quiz/course')).toBeUndefined());
});
