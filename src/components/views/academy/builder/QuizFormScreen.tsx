import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { type TeacherQuiz, saveQuiz } from '@/src/api/teacherCourses';
import { Button } from '@/src/components/atoms/Button';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { FormScreen } from '../shared/FormScreen';
import { useDraftForm } from '../shared/useDraftForm';
import { CourseLoader } from './CourseLoader';
import { QuestionEditor } from './QuestionEditor';
import {
  MAX_QUESTION_COUNT,
  MAX_TITLE_LENGTH,
  type QuizValues,
  createQuestionValues,
  createQuizSchema,
  createQuizValues,
  parsePassMark,
} from './forms';

export function QuizFormScreen() {
  const { t } = useTranslation();
  const { courseId, itemId } = useRouteParams<'QuizForm'>();
  return (
    <CourseLoader courseId={courseId} title={t('quiz.title')}>
      {({ quizzes }) => (
        <QuizForm
          courseId={courseId}
          quiz={quizzes.find(({ id }) => id === itemId)}
        />
      )}
    </CourseLoader>
  );
}

function QuizForm({
  courseId,
  quiz,
}: {
  courseId: string;
  quiz?: TeacherQuiz;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftForm = useDraftForm<QuizValues>(
    `quiz/${quiz?.id ?? courseId}`,
    () => createQuizValues(quiz),
    createQuizSchema(),
  );
  const { form } = draftForm;
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'questions',
  });

  async function saveValues({ id, title, passMark, questions }: QuizValues) {
    await saveQuiz(courseId, id, {
      title,
      passMark: parsePassMark(passMark),
      questions: questions.map(
        ({ prompt, mediaId, options, correctIndex }) => ({
          prompt,
          mediaId: mediaId || null,
          options: options.map(({ text }) => text),
          correctIndex,
        }),
      ),
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('quiz.title')}
      draftForm={draftForm}
      onSave={saveValues}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('builder.titleField')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="passMark"
        label={t('quizForm.passMark')}
        inputMode="numeric"
        maxLength={4}
      />
      {fields.map(({ id }, index) => (
        <QuestionEditor
          key={id}
          form={form}
          index={index}
          savedQuiz={quiz}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_QUESTION_COUNT && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('quizForm.addQuestion')}
          onPress={() => append(createQuestionValues())}
        />
      )}
    </FormScreen>
  );
}
