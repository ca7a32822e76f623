/** What a learner does with courses. */
import { type Schemas, callApi } from './client';

export type Course = Schemas['Course'];
export type CourseLevel = Course['level'];
export type CourseTopic = Course['topic'];
export type CourseSummary = Schemas['CourseSummary'];
export type CourseDetail = Schemas['CourseDetail'];
export type Lesson = Schemas['Lesson'];
export type LessonDetail = Schemas['LessonDetail'];
export type Quiz = Schemas['Quiz'];
export type QuizResult = Schemas['QuizResult'];
export type Certificate = Schemas['Certificate'];

export const COURSE_LEVELS: CourseLevel[] = [
  'beginner',
  'intermediate',
  'advanced',
];

export function getCourseParams(courseId: string) {
  return { path: { course_id: courseId } };
}

export function getLessonParams(lessonId: string) {
  return { path: { lesson_id: lessonId } };
}

export function fetchCourses(query: {
  level?: CourseLevel;
  enrolled: boolean;
  cursor?: string;
}): Promise<Schemas['CourseSummaryPage']> {
  return callApi((client) => client.GET('/courses', { params: { query } }));
}

export function fetchCourse(courseId: string): Promise<CourseDetail> {
  return callApi((client) =>
    client.GET('/courses/{course_id}', { params: getCourseParams(courseId) }),
  );
}

export async function enrollInFreeCourse(courseId: string): Promise<void> {
  await callApi((client) =>
    client.POST('/courses/{course_id}/enrollment', {
      params: getCourseParams(courseId),
    }),
  );
}

/** The server refuses if its price is no longer `course.price`. */
export function startCoursePurchase(
  course: Course,
): Promise<Schemas['Payment']> {
  return callApi((client) =>
    client.POST('/courses/{course_id}/purchase', {
      params: getCourseParams(course.id),
      body: { price: course.price },
    }),
  );
}

export function fetchLesson(lessonId: string): Promise<LessonDetail> {
  return callApi((client) =>
    client.GET('/lessons/{lesson_id}', { params: getLessonParams(lessonId) }),
  );
}

export function completeLesson(
  lessonId: string,
): Promise<Schemas['Enrollment']> {
  return callApi((client) =>
    client.PUT('/lessons/{lesson_id}/completion', {
      params: getLessonParams(lessonId),
    }),
  );
}

export function fetchQuiz(quizId: string): Promise<Quiz> {
  return callApi((client) =>
    client.GET('/quizzes/{quiz_id}', { params: { path: { quiz_id: quizId } } }),
  );
}

export function submitQuizAttempt(
  quizId: string,
  answers: Schemas['QuizAnswer'][],
): Promise<QuizResult> {
  return callApi((client) =>
    client.POST('/quizzes/{quiz_id}/attempts', {
      params: { path: { quiz_id: quizId } },
      body: { answers },
    }),
  );
}

export function fetchCertificates(
  cursor?: string,
): Promise<Schemas['CertificatePage']> {
  return callApi((client) =>
    client.GET('/certificates', { params: { query: { cursor } } }),
  );
}

export function fetchCertificate(certificateId: string): Promise<Certificate> {
  return callApi((client) =>
    client.GET('/certificates/{certificate_id}', {
      params: { path: { certificate_id: certificateId } },
    }),
  );
}
