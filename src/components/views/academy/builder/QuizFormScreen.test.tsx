import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { pressControl, typeText } from '@/dev/testing/interactions';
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
  await screen.findByLabelText('Title');
  typeText('Title', 'Greetings');
  typeText('Question text', 'Which?');
  typeText('Answer 1', 'Hello');
  typeText('Answer 2', 'Thanks');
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
  await pressControl('Save');

  await screen.findByText('Tick the right answer');
  expect(getSaveRequests()).toEqual([]);
});

test('a form that was left reopens with its draft', async () => {
  await pressControl('Add an answer');
  screen.unmount();

  await openForm();

  expect(await screen.findByDisplayValue('Thanks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Answer 3')).toBeOnTheScreen();
});

test('a failed save keeps the draft, and its retry names the same quiz', async () => {
  api.addRoute('put', SAVE_PATH, () =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await pressControl('Answer 2 is right', 'radio');
  await pressControl('Save');
  await screen.findByText(/service is down/);
  screen.unmount();

  await openForm();
  await pressControl('Save');

  await waitFor(() => expect(getSaveRequests()).toHaveLength(2));
  const [first, second] = getSaveRequests();
  expect(second).toEqual(first);
  expect(second.body.questions).toMatchObject([
    { options: ['Hello', 'Thanks'], correctIndex: 1 },
  ]);
});

test('a saved form leaves no draft', async () => {
  await pressControl('Answer 2 is right', 'radio');
  expect(readDraft('quiz/course')).toBeDefined();

  await pressControl('Save');

  await waitFor(() => expect(readDraft('quiz/course')).toBeUndefined());
});
