import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Plus from 'lucide-react-native/icons/plus';

import { type TeacherQuiz, saveQuiz } from '@/src/api/teacherCourses';
import { Button } from '@/src/components/atoms/Button';
import { DraftFormScreen } from '@/src/components/blocks/DraftFormScreen';
import { FormTextField } from '@/src/components/blocks/FormTextField';

import { useKeyedForm } from '../shared/useKeyedForm';
import { type ItemFormProps, ItemLoader } from './ItemLoader';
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
  return (
    <ItemLoader
      title={t('quiz.title')}
      getItems={({ quizzes }) => quizzes}
      Form={QuizForm}
    />
  );
}

function QuizForm({
  title,
  courseId,
  item: quiz,
  draftId,
}: ItemFormProps<TeacherQuiz>) {
  const { t } = useTranslation();
  const draftForm = useKeyedForm<QuizValues>(
    `quiz/${draftId}`,
    () => createQuizValues(quiz),
    createQuizSchema(),
  );
  const { form } = draftForm;
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'questions',
  });

  async function saveValues({
    id,
    passMark,
    questions,
    ...values
  }: QuizValues) {
    await saveQuiz(courseId, id, {
      ...values,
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
  }

  return (
    <DraftFormScreen title={title} draftForm={draftForm} onSave={saveValues}>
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
    </DraftFormScreen>
  );
}
