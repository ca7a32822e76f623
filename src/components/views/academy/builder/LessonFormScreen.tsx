import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Lesson } from '@/src/api/courses';
import { saveRecordedLesson } from '@/src/api/teacherCourses';
import { DraftFormScreen } from '@/src/components/blocks/DraftFormScreen';

import { VideoField } from '../shared/VideoField';
import { useKeyedForm } from '../shared/useKeyedForm';
import { DescribedFields } from './DescribedFields';
import { type ItemFormProps, ItemLoader } from './ItemLoader';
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
  return (
    <ItemLoader
      title={t('lessonForm.title')}
      getItems={({ lessons }) => lessons}
      Form={LessonForm}
    />
  );
}

function LessonForm({
  title,
  courseId,
  item: lesson,
  draftId,
}: ItemFormProps<Lesson>) {
  const draftForm = useKeyedForm<LessonValues>(
    `lesson/${draftId}`,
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
  }

  return (
    <DraftFormScreen title={title} draftForm={draftForm} onSave={saveValues}>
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
    </DraftFormScreen>
  );
}
