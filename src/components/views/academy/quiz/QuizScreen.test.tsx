import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { pressControl } from '@/dev/testing/interactions';
import { renderScreens, setUpApp } from '@/dev/testing/renderApp';

import { QuizScreen } from './QuizScreen';

let api;

function serveQuiz(questionIds) {
  api.addRoute('get', '/quizzes/{quiz_id}', () => ({
    id: 'quiz',
    title: 'Family',
    questions: questionIds.map((id) => ({
      id,
      prompt: `Prompt ${id}`,
      options: ['Father', 'Mother'],
    })),
  }));
}

function openQuiz() {
  return renderScreens({ Quiz: QuizScreen }, { quizId: 'quiz' });
}

beforeEach(async () => {
  ({ api } = await setUpApp());
  serveQuiz(['a', 'b']);
  await openQuiz();
  await pressControl('Father', 'radio');
  await pressControl('Next');
  await pressControl('Mother', 'radio');
});

test('an interrupted attempt resumes at its last answer', async () => {
  screen.unmount();

  await openQuiz();

  await screen.findByText('Question 2 of 2');
  expect(screen.getByRole('radio', { name: 'Mother' })).toBeChecked();
});

test('an attempt at an edited quiz restarts', async () => {
  serveQuiz(['c', 'd']);
  api.addRoute('post', '/quizzes/{quiz_id}/attempts', () =>
    createErrorResponse(409, 'quiz_changed'),
  );

  await pressControl('See my score');

  await screen.findByText('Prompt c');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});
