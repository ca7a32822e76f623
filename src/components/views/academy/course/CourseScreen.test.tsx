import { screen } from '@testing-library/react-native';

import { renderScreens, setUpApp } from '@/dev/testing/renderApp';

import { CourseScreen } from './CourseScreen';

const LESSONS = [
  { id: 'done', position: 0, title: 'Greetings', durationMinutes: 5 },
  { id: 'live', position: 1, title: 'Meeting', liveAt: '2027-01-15T12:00:00Z' },
  { id: 'next', position: 2, title: 'Family', durationMinutes: 5 },
];

beforeEach(async () => {
  const { api } = await setUpApp();
  api.addRoute('get', '/courses/{course_id}', () => ({
    course: {
      title: 'Basics',
      level: 'beginner',
      topic: 'general',
      teacher: { id: 'teacher', name: 'Khalid' },
    },
    lessons: LESSONS,
    quizzes: [],
    enrollment: {
      id: 'enrollment',
      completedLessonIds: ['done'],
      quizScores: [],
    },
    reviewedLessonIds: [],
  }));
  await renderScreens({ Course: CourseScreen }, { courseId: 'course' });
  await screen.findByText('1 of 3 lessons done');
});

test('a completed lesson is labelled for screen readers', () => {
  expect(screen.getAllByLabelText('Completed')).toHaveLength(1);
});

test('a recorded lesson comes before an earlier live one', () => {
  expect(
    screen.getByRole('button', { name: 'Continue the lesson' }),
  ).toBeOnTheScreen();
});
