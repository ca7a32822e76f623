/** The course builder. Each save names its own id, so that a retry creates nothing twice. */
import { type Schemas, callApi } from './client';
import { getCourseParams } from './courses';

export type TeacherCourse = Schemas['TeacherCourse'];
export type TeacherQuiz = Schemas['TeacherQuiz'];
export type CourseEarning = Schemas['CourseEarning'];

export function fetchTeacherCourses(
  cursor?: string,
): Promise<Schemas['CoursePage']> {
  return callApi((client) =>
    client.GET('/teacher/courses', { params: { query: { cursor } } }),
  );
}

export function fetchTeacherCourse(courseId: string): Promise<TeacherCourse> {
  return callApi((client) =>
    client.GET('/teacher/courses/{course_id}', {
      params: getCourseParams(courseId),
    }),
  );
}

export function saveCourse(
  courseId: string,
  body: Schemas['CourseInput'],
): Promise<TeacherCourse> {
  return callApi((client) =>
    client.PUT('/teacher/courses/{course_id}', {
      params: getCourseParams(courseId),
      body,
    }),
  );
}

export async function deleteCourse(courseId: string): Promise<void> {
  await callApi((client) =>
    client.DELETE('/teacher/courses/{course_id}', {
      params: getCourseParams(courseId),
    }),
  );
}

export function setCoursePublished(
  courseId: string,
  published: boolean,
): Promise<TeacherCourse> {
  return callApi((client) =>
    client.PUT('/teacher/courses/{course_id}/publication', {
      params: getCourseParams(courseId),
      body: { published },
    }),
  );
}

export function reorderCourseItems(
  courseId: string,
  itemIds: string[],
): Promise<TeacherCourse> {
  return callApi((client) =>
    client.PUT('/teacher/courses/{course_id}/order', {
      params: getCourseParams(courseId),
      body: { itemIds },
    }),
  );
}

export function saveRecordedLesson(
  courseId: string,
  lessonId: string,
  body: Schemas['RecordedLessonInput'],
): Promise<TeacherCourse> {
  return callApi((client) =>
    client.PUT('/teacher/courses/{course_id}/recorded-lessons/{lesson_id}', {
      params: { path: { course_id: courseId, lesson_id: lessonId } },
      body,
    }),
  );
}

export function saveLiveLesson(
  courseId: string,
  lessonId: string,
  body: Schemas['LiveLessonInput'],
): Promise<TeacherCourse> {
  return callApi((client) =>
    client.PUT('/teacher/courses/{course_id}/live-lessons/{lesson_id}', {
      params: { path: { course_id: courseId, lesson_id: lessonId } },
      body,
    }),
  );
}

export function saveQuiz(
  courseId: string,
  quizId: string,
  body: Schemas['QuizInput'],
): Promise<TeacherCourse> {
  return callApi((client) =>
    client.PUT('/teacher/courses/{course_id}/quizzes/{quiz_id}', {
      params: { path: { course_id: courseId, quiz_id: quizId } },
      body,
    }),
  );
}

export function deleteCourseItem(
  courseId: string,
  itemId: string,
): Promise<TeacherCourse> {
  return callApi((client) =>
    client.DELETE('/teacher/courses/{course_id}/items/{item_id}', {
      params: { path: { course_id: courseId, item_id: itemId } },
    }),
  );
}

export function fetchCourseEarnings(
  cursor?: string,
): Promise<Schemas['CourseEarningPage']> {
  return callApi((client) =>
    client.GET('/teacher/course-earnings', { params: { query: { cursor } } }),
  );
}
