import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { renderScreens, setUpApp } from '@/dev/testing/renderApp';
import { invalidateQueries } from '@/src/hooks/useRevalidation';

import { LessonScreen } from './LessonScreen';

const PATH = '/lessons/{lesson_id}';

test('an open lesson closes when the enrolment ends', async () => {
  const { api } = await setUpApp();
  api.addRoute('get', PATH, () => ({
    lesson: { id: 'lesson', title: 'Greetings', video: null, signIds: [] },
  }));
  await renderScreens({ Lesson: LessonScreen }, { lessonId: 'lesson' });
  await screen.findByText('Greetings');
  api.addRoute('get', PATH, () => createErrorResponse(403, 'not_enrolled'));

  act(() => invalidateQueries('academy/'));

  await screen.findByText('Enrol in the course to open this.');
  expect(screen.queryByText('Greetings')).toBeNull();
  expect(screen.queryByLabelText('Try again')).toBeNull();
});
