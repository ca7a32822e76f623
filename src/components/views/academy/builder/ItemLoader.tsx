import type { ComponentType } from 'react';

import type { TeacherCourse } from '@/src/api/teacherCourses';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { CourseLoader } from './CourseLoader';

export interface ItemFormProps<Item> {
  title: string;
  courseId: string;
  item?: Item;
  /** The item's id, or the course's id for a new item. */
  draftId: string;
}

interface ItemLoaderProps<Item> {
  title: string;
  getItems: (course: TeacherCourse) => Item[];
  Form: ComponentType<ItemFormProps<Item>>;
}

/** Renders `Form` on the lesson or quiz that the route's parameters name. */
export function ItemLoader<Item extends { id: string }>({
  title,
  getItems,
  Form,
}: ItemLoaderProps<Item>) {
  const { courseId, itemId } = useRouteParams<
    'LessonForm' | 'LiveLessonForm' | 'QuizForm'
  >();
  return (
    <CourseLoader courseId={courseId} title={title}>
      {(course) => {
        const item = getItems(course).find(({ id }) => id === itemId);
        return (
          <Form
            title={title}
            courseId={courseId}
            item={item}
            draftId={item?.id ?? courseId}
          />
        );
      }}
    </CourseLoader>
  );
}
