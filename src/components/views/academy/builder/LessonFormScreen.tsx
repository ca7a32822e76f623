import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';

import type { Lesson } from '@/src/api/courses';
import { saveRecordedLesson } from '@/src/api/teacherCourses';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { FormScreen } from '../shared/FormScreen';
import { VideoField } from '../shared/VideoField';
import { useDraftForm } from '../shared/useDraftForm';
import { CourseLoader } from './CourseLoader';
import { DescribedFields } from './DescribedFields';
import { PracticeSignsField } from './PracticeSignsField';
import {
  type DescribedValues,
  createDescribedValues,
  createLessonSchema,
} from './forms';

interface LessonValues extends DescribedValues {
  videoId: string;
  signIds: string[];
}

export function LessonFormScreen() {
  const { t } = useTranslation();
  const { courseId, itemId } = useRouteParams<'LessonForm'>();
  return (
    <CourseLoader courseId={courseId} title={t('lessonForm.title')}>
      {({ lessons }) => (
        <LessonForm
          courseId={courseId}
          lesson={lessons.find(({ id }) => id === itemId)}
        />
      )}
    </CourseLoader>
  );
}

function LessonForm({
  courseId,
  lesson,
}: {
  courseId: string;
  lesson?: Lesson;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftForm = useDraftForm<LessonValues>(
    `lesson/${lesson?.id ?? courseId}`,
    () => ({
      ...createDescribedValues(lesson),
      videoId: lesson?.video?.id ?? '',
      signIds: lesson?.signIds ?? [],
    }),
    createLessonSchema(),
  );
  const { control } = draftForm.form;

  async function saveValues({ id, ...values }: LessonValues) {
    await saveRecordedLesson(courseId, id, values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('lessonForm.title')}
      draftForm={draftForm}
      onSave={saveValues}
    >
      <Controller
        control={control}
        name="videoId"
        render={({ field, fieldState }) => (
          <VideoField
            kind="lesson_video"
            value={field.value}
            savedVideo={lesson?.video}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <DescribedFields control={control} />
      <Controller
        control={control}
        name="signIds"
        render={({ field }) => (
          <PracticeSignsField signIds={field.value} onChange={field.onChange} />
        )}
      />
    </FormScreen>
  );
}
