import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StackActions, useNavigation } from '@react-navigation/native';

import {
  COURSE_LEVELS,
  type Course,
  type CourseLevel,
  type CourseTopic,
} from '@/src/api/courses';
import { saveCourse } from '@/src/api/teacherCourses';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { DraftFormScreen } from '@/src/components/blocks/DraftFormScreen';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { formatAmount } from '@/src/helpers/money';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { COURSE_TOPICS, TOPIC_EMOJIS } from '../shared/courseTopics';
import { useKeyedForm } from '../shared/useKeyedForm';
import { ChoiceField } from './ChoiceField';
import { CourseLoader } from './CourseLoader';
import { DescribedFields } from './DescribedFields';
import {
  type DescribedValues,
  createCourseSchema,
  createDescribedValues,
  parsePrice,
} from './forms';

interface CourseValues extends DescribedValues {
  level: CourseLevel;
  topic: CourseTopic;
  price: string;
}

export function CourseFormScreen() {
  const { t } = useTranslation();
  const { courseId } = useRouteParams<'CourseForm'>();
  return courseId ? (
    <CourseLoader courseId={courseId} title={t('builder.editDetails')}>
      {(course) => <CourseForm course={course} />}
    </CourseLoader>
  ) : (
    <CourseForm />
  );
}

function TopicField({ control }: { control: Control<CourseValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'topic' });
  return (
    <Column gap="xxs">
      <Text variant="captionStrong">{t('courseForm.topic')}</Text>
      <Row
        wrap
        gap="xs"
        align="stretch"
        role="radiogroup"
        aria-label={t('courseForm.topic')}
      >
        {COURSE_TOPICS.map((topic) => (
          <Card
            key={topic}
            role="radio"
            aria-checked={topic === field.value}
            isSelected={topic === field.value}
            padding="xs"
            gap="xxs"
            onPress={() => field.onChange(topic)}
            style={{ flexBasis: '30%', flexGrow: 1, alignItems: 'center' }}
          >
            <Emoji emoji={TOPIC_EMOJIS[topic]} size={36} />
            <Text variant="caption" align="center">
              {t(`academy.topic.${topic}`)}
            </Text>
          </Card>
        ))}
      </Row>
    </Column>
  );
}

function CourseForm({ course }: { course?: Course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftForm = useKeyedForm<CourseValues>(
    `course/${course?.id ?? 'new'}`,
    () => ({
      ...createDescribedValues(course),
      level: course?.level ?? 'beginner',
      topic: course?.topic ?? 'general',
      price: course?.price ? formatAmount(course.price) : '',
    }),
    createCourseSchema(),
  );
  const { control } = draftForm.form;

  async function saveValues({ id, price, ...values }: CourseValues) {
    await saveCourse(id, { ...values, price: parsePrice(price) });
  }

  function openBuilder({ id }: CourseValues): void {
    navigation.dispatch(
      StackActions.replace('CourseBuilder', { courseId: id }),
    );
  }

  return (
    <DraftFormScreen
      title={t(course ? 'builder.editDetails' : 'teacherCourses.create')}
      draftForm={draftForm}
      submitLabel={course ? undefined : t('common.continue')}
      onSave={saveValues}
      onLeave={course ? undefined : openBuilder}
    >
      <DescribedFields control={control} />
      <ChoiceField
        control={control}
        name="level"
        label={t('academy.level')}
        choices={COURSE_LEVELS}
        getLabel={(level) => t(`academy.level.${level}`)}
      />
      <FormTextField
        control={control}
        name="price"
        label={t('courseForm.price')}
        hint={t('courseForm.priceHint')}
        inputMode="decimal"
        maxLength={10}
      />
      <TopicField control={control} />
    </DraftFormScreen>
  );
}
