import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';

import {
  type Quiz,
  type QuizResult,
  submitQuizAttempt,
} from '@/src/api/courses';
import { hasErrorCode } from '@/src/api/errors';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { ProgressBar } from '@/src/components/atoms/ProgressBar';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Screen } from '@/src/components/blocks/Screen';
import { useAction } from '@/src/hooks/useAction';
import { showToast } from '@/src/store/toastStore';

import { useDraft } from '../shared/useDraft';
import { QuestionPrompt } from './QuestionPrompt';

/** The chosen option's index, by question id. */
export type Answers = Record<string, number>;

interface QuizAttemptProps {
  quiz: Quiz;
  onChanged: () => unknown;
  onGraded: (answers: Answers, result: QuizResult) => void;
}

export function QuizAttempt({ quiz, onChanged, onGraded }: QuizAttemptProps) {
  const { t } = useTranslation();
  const [answers = {}, setAnswers] = useDraft<Answers>(`answers/${quiz.id}`);
  const { questions } = quiz;
  // An interrupted attempt resumes at its last answer.
  const answeredIds = questions
    .map(({ id }) => id)
    .filter((id) => id in answers);
  const [index, setIndex] = useState(Math.max(answeredIds.length - 1, 0));

  const grading = useAction(async () => {
    try {
      const result = await submitQuizAttempt(
        quiz.id,
        Object.entries(answers)
          .filter(([questionId]) =>
            questions.some(({ id }) => id === questionId),
          )
          .map(([questionId, optionIndex]) => ({ questionId, optionIndex })),
      );
      setAnswers(undefined);
      onGraded(answers, result);
    } catch (error) {
      if (!hasErrorCode(error, 'quiz_changed')) {
        throw error;
      }
      showToast(t('errors.quiz_changed'), 'accent');
      await onChanged();
    }
  });

  const question = questions[index];
  if (!question) {
    return null;
  }
  const isLast = index === questions.length - 1;
  const counter = t('quiz.counter', {
    number: index + 1,
    total: questions.length,
  });
  return (
    <Screen
      key={question.id}
      title={quiz.title}
      footer={
        <>
          <ErrorNotice error={grading.error} />
          <Row gap="xs" align="stretch">
            {index > 0 && (
              <Button
                variant="outline"
                label={t('quiz.previous')}
                onPress={() => setIndex(index - 1)}
              />
            )}
            <Button
              grow
              label={t(isLast ? 'quiz.submit' : 'quiz.next')}
              disabled={answers[question.id] === undefined}
              isLoading={grading.isPending}
              onPress={() => (isLast ? grading.run() : setIndex(index + 1))}
            />
          </Row>
        </>
      }
    >
      <Column gap="xxs">
        <ProgressBar
          label={counter}
          progress={(index + 1) / questions.length}
        />
        <Text variant="caption" color="secondaryText">
          {counter}
        </Text>
      </Column>
      <QuestionPrompt question={question} />
      <Column gap="xs" role="radiogroup" aria-label={question.prompt}>
        {question.options.map((option, optionIndex) => {
          const isSelected = answers[question.id] === optionIndex;
          return (
            <Card
              key={optionIndex}
              role="radio"
              aria-checked={isSelected}
              isSelected={isSelected}
              padding="sm"
              onPress={() =>
                setAnswers({ ...answers, [question.id]: optionIndex })
              }
            >
              <Row gap="sm">
                <Icon
                  icon={isSelected ? CircleDot : Circle}
                  color={isSelected ? 'brand' : 'inputBorder'}
                />
                <Text variant="label">{option}</Text>
              </Row>
            </Card>
          );
        })}
      </Column>
    </Screen>
  );
}
