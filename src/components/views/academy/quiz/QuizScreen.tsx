import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Quiz, type QuizResult, fetchQuiz } from '@/src/api/courses';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { QueryScreen } from '../shared/QueryScreen';
import { useSignedQuery } from '../shared/useSignedQuery';
import { type Answers, QuizAttempt } from './QuizAttempt';
import { QuizReview } from './QuizReview';

export function QuizScreen() {
  const { t } = useTranslation();
  const { quizId } = useRouteParams<'Quiz'>();
  const query = useSignedQuery(`academy/quizzes/${quizId}`, () =>
    fetchQuiz(quizId),
  );
  const [attempt, setAttempt] = useState<{
    quiz: Quiz;
    answers: Answers;
    result: QuizResult;
  }>();

  if (attempt) {
    return <QuizReview {...attempt} onRetake={() => setAttempt(undefined)} />;
  }
  return (
    <QueryScreen query={query} title={t('quiz.title')}>
      {(quiz) => (
        <QuizAttempt
          // Editing a quiz gives its questions new ids, which restarts the attempt.
          key={quiz.questions[0]?.id}
          quiz={quiz}
          onChanged={query.refresh}
          onGraded={(answers, result) => setAttempt({ quiz, answers, result })}
        />
      )}
    </QueryScreen>
  );
}
