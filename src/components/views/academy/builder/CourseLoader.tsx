import type { ReactNode } from 'react';

import {
  type TeacherCourse,
  fetchTeacherCourse,
} from '@/src/api/teacherCourses';

import { QueryScreen } from '../shared/QueryScreen';
import { useSignedQuery } from '../shared/useSignedQuery';

interface CourseLoaderProps {
  courseId: string;
  title: string;
  children: (course: TeacherCourse) => ReactNode;
}

/** Fetches the course anew, so that a form never starts from a stale copy. */
export function CourseLoader({ courseId, title, children }: CourseLoaderProps) {
  const query = useSignedQuery(`academy/teacherCourses/${courseId}`, () =>
    fetchTeacherCourse(courseId),
  );
  return (
    <QueryScreen query={query} title={title}>
      {children}
    </QueryScreen>
  );
}
