import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { renderScreens, setUpApp } from '@/dev/testing/renderApp';
import { loadLocalData } from '@/src/store/localData';

import { CourseFormScreen } from './CourseFormScreen';
import { LessonFormScreen } from './LessonFormScreen';
import { LiveLessonFormScreen } from './LiveLessonFormScreen';

const TEXTS = { id: 'draft', title: 'Unsaved title', description: '' };
const LESSON_DRAFT = { ...TEXTS, videoId: '', signIds: [] };

test.each([
  [
    'course/course',
    CourseFormScreen,
    undefined,
    { ...TEXTS, level: 'beginner', topic: 'general', price: '' },
  ],
  ['lesson/course', LessonFormScreen, undefined, LESSON_DRAFT],
  ['lesson/lesson', LessonFormScreen, 'lesson', LESSON_DRAFT],
  [
    'liveLesson/course',
    LiveLessonFormScreen,
    undefined,
    { ...TEXTS, liveAt: '2027-01-15T12:00:00.000Z', durationMinutes: 30 },
  ],
])(
  'a version 1 draft under %s opens',
  async (key, component, itemId, draft) => {
    const { api } = await setUpApp();
    api.addRoute('get', '/teacher/courses/{course_id}', () => ({
      id: 'course',
      lessons: [{ id: 'lesson', title: 'Saved title' }],
    }));
    await AsyncStorage.setItem(
      'drafts',
      JSON.stringify({ state: { [key]: draft }, version: 1 }),
    );
    await loadLocalData();

    await renderScreens({ Form: component }, { courseId: 'course', itemId });

    expect(await screen.findByDisplayValue('Unsaved title')).toBeOnTheScreen();
  },
);
