import { screen } from '@testing-library/react-native';

import { renderScreens, setUpApp } from '@/dev/testing/renderApp';

import { TeacherChatScreen } from './chat/TeacherChatScreen';
import { SubmissionScreen } from './feedback/SubmissionScreen';
import { LessonScreen } from './lesson/LessonScreen';
import { LiveLessonScreen } from './live/LiveLessonScreen';

const NOTICE = /Your teacher isn't available now/;
const TEACHER = { id: 'teacher', name: 'Khalid' };
const LESSON = { id: 'lesson', title: 'Greetings', video: null, signIds: [] };
const EMPTY_PAGE = { items: [], nextCursor: null };

let api;

async function openScreen(component, path, body) {
  api.addRoute('get', path, () => ({ ...body, isTeacherUnavailable: true }));
  await renderScreens(
    { Subject: component },
    { lessonId: 'lesson', submissionId: 'submission', threadId: 'thread' },
  );
}

beforeEach(async () => {
  ({ api } = await setUpApp());
  api.addRoute('get', '/lessons/{lesson_id}/submissions', () => EMPTY_PAGE);
  api.addRoute('get', '/chat-threads/{thread_id}/messages', () => EMPTY_PAGE);
});

test('a lesson offers no recording', async () => {
  await openScreen(LessonScreen, '/lessons/{lesson_id}', { lesson: LESSON });

  await screen.findByText(NOTICE);
  expect(screen.queryByText('Record my sign')).toBeNull();
});

test('a waiting submission promises no reply', async () => {
  await openScreen(SubmissionScreen, '/submissions/{submission_id}', {
    status: 'submitted',
    lesson: LESSON,
    teacher: TEACHER,
  });

  await screen.findByText(NOTICE);
  expect(screen.queryByText(/when your teacher replies/)).toBeNull();
  expect(screen.getByLabelText('Record again')).toBeDisabled();
});

test('an open live lesson can be given up but not joined', async () => {
  await openScreen(LiveLessonScreen, '/live-lessons/{lesson_id}', {
    liveAt: new Date().toISOString(),
    durationMinutes: 30,
    teacher: TEACHER,
    phase: 'open',
    hasSeat: true,
    freeSeatCount: 5,
    enrollmentId: 'thread',
  });

  await screen.findByText(NOTICE);
  expect(screen.queryByLabelText('Join the lesson')).toBeNull();
  expect(screen.getByLabelText('Give up my seat')).toBeEnabled();
});

test('the chat has no message field', async () => {
  await openScreen(TeacherChatScreen, '/chat-threads/{thread_id}', {
    peer: TEACHER,
  });

  await screen.findByText("You can't message Khalid now.");
  expect(screen.queryByLabelText('Write a message')).toBeNull();
  expect(await screen.findByText('No messages')).toBeOnTheScreen();
});
