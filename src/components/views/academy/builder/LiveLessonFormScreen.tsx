import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfToday } from 'date-fns/startOfToday';

import type { Lesson } from '@/src/api/courses';
import { saveLiveLesson } from '@/src/api/teacherCourses';
import { DateTimeField } from '@/src/components/blocks/DateTimeField';
import { DraftFormScreen } from '@/src/components/blocks/DraftFormScreen';
import { Illustration } from '@/src/components/blocks/Illustration';

import { useKeyedForm } from '../shared/useKeyedForm';
import { ChoiceField } from './ChoiceField';
import { DescribedFields } from './DescribedFields';
import { type ItemFormProps, ItemLoader } from './ItemLoader';
import {
  type DescribedValues,
  createDescribedValues,
  createLiveLessonSchema,
} from './forms';

const DURATIONS_IN_MINUTES = [30, 45, 60, 90];

interface LiveLessonValues extends DescribedValues {
  liveAt: string;
  durationMinutes: number;
}

export function LiveLessonFormScreen() {
  const { t } = useTranslation();
  return (
    <ItemLoader
      title={t('liveLesson.title')}
      getItems={({ lessons }) => lessons}
      Form={LiveLessonForm}
    />
  );
}

function LiveLessonForm({
  title,
  courseId,
  item: lesson,
  draftId,
}: ItemFormProps<Lesson>) {
  const { t } = useTranslation();
  const draftForm = useKeyedForm<LiveLessonValues>(
    `liveLesson/${draftId}`,
    () => ({
      ...createDescribedValues(lesson),
      liveAt:
        lesson?.liveAt ?? startOfHour(addDays(new Date(), 1)).toISOString(),
      durationMinutes: lesson?.durationMinutes ?? 30,
    }),
    createLiveLessonSchema(lesson?.liveAt),
  );
  const { control } = draftForm.form;
  const { field, fieldState } = useController({ control, name: 'liveAt' });
  const liveAtProps = {
    value: new Date(field.value),
    onChange: (date: Date) => field.onChange(date.toISOString()),
  };

  async function saveValues({ id, ...values }: LiveLessonValues) {
    await saveLiveLesson(courseId, id, values);
  }

  return (
    <DraftFormScreen title={title} draftForm={draftForm} onSave={saveValues}>
      <Illustration emoji={spiralCalendar} />
      <DescribedFields control={control} />
      <DateTimeField
        {...liveAtProps}
        mode="date"
        label={t('liveLessonForm.date')}
        minimumDate={startOfToday()}
      />
      <DateTimeField
        {...liveAtProps}
        mode="time"
        label={t('liveLessonForm.time')}
        minuteInterval={5}
        error={fieldState.error?.message}
      />
      <ChoiceField
        control={control}
        name="durationMinutes"
        label={t('liveLessonForm.duration')}
        choices={DURATIONS_IN_MINUTES}
        getLabel={String}
      />
    </DraftFormScreen>
  );
}
