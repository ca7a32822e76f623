import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfToday } from 'date-fns/startOfToday';

import type { Lesson } from '@/src/api/courses';
import { saveLiveLesson } from '@/src/api/teacherCourses';
import { DateTimeField } from '@/src/components/blocks/DateTimeField';
import { Illustration } from '@/src/components/blocks/Illustration';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { FormScreen } from '../shared/FormScreen';
import { useDraftForm } from '../shared/useDraftForm';
import { ChoiceField } from './ChoiceField';
import { CourseLoader } from './CourseLoader';
import { DescribedFields } from './DescribedFields';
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
  const { courseId, itemId } = useRouteParams<'LiveLessonForm'>();
  return (
    <CourseLoader courseId={courseId} title={t('liveLesson.title')}>
      {({ lessons }) => (
        <LiveLessonForm
          courseId={courseId}
          lesson={lessons.find(({ id }) => id === itemId)}
        />
      )}
    </CourseLoader>
  );
}

function LiveLessonForm({
  courseId,
  lesson,
}: {
  courseId: string;
  lesson?: Lesson;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftForm = useDraftForm<LiveLessonValues>(
    `liveLesson/${lesson?.id ?? courseId}`,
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
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('liveLesson.title')}
      draftForm={draftForm}
      onSave={saveValues}
    >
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
    </FormScreen>
  );
}
