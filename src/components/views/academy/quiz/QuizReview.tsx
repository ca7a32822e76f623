import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import flexedBiceps from '@iconify-icons/fluent-emoji-flat/flexed-biceps';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import type { Quiz, QuizResult } from '@/src/api/courses';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Notice } from '@/src/components/atoms/Notice';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { Screen } from '@/src/components/blocks/Screen';
import { Sheet } from '@/src/components/blocks/Sheet';

import { getScorePercent } from '../shared/quizScore';
import { QuestionPrompt } from './QuestionPrompt';
import type { Answers } from './QuizAttempt';

interface QuizReviewProps {
  quiz: Quiz;
  answers: Answers;
  result: QuizResult;
  onRetake: () => void;
}

export function QuizReview({
  quiz,
  answers,
  result,
  onRetake,
}: QuizReviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openIndex, setOpenIndex] = useState(-1);
  const { isPassed, certificateId } = result;
  const reviews = quiz.questions.map((question) => {
    const isCorrect = result.correctQuestionIds.includes(question.id);
    const answer = question.options[answers[question.id] ?? -1];
    const verdict = t(isCorrect ? 'quiz.correct' : 'quiz.incorrect', {
      answer,
    });
    return { question, isCorrect, verdict };
  });
  const openReview = reviews[openIndex];

  const retakeButton = (
    <Button
      variant={isPassed ? 'neutral' : 'primary'}
      label={t('quiz.retake')}
      onPress={onRetake}
    />
  );
  const exitButton =
    isPassed && certificateId ? (
      <Button
        label={t('course.viewCertificate')}
        onPress={() => navigation.navigate('Certificate', { certificateId })}
      />
    ) : (
      <Button
        variant={isPassed ? 'primary' : 'neutral'}
        label={t('quiz.backToCourse')}
        onPress={() => navigation.goBack()}
      />
    );

  return (
    <Screen
      title={quiz.title}
      footer={
        <>
          {isPassed ? exitButton : retakeButton}
          {isPassed ? retakeButton : exitButton}
        </>
      }
    >
      <Card tint={isPassed ? 'successTint' : 'accentTint'} padding="lg">
        <Column role="status" align="center">
          <Emoji emoji={isPassed ? partyPopper : flexedBiceps} size={64} />
          <Text variant="display" align="center">
            {t('quiz.percent', { percent: getScorePercent(result) })}
          </Text>
          <Text variant="subheading" align="center">
            {t(isPassed ? 'quiz.passed' : 'quiz.failed')}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            {t('quiz.score', {
              correctCount: result.correctCount,
              total: result.questionCount,
            })}{' '}
            · {t('quiz.passMark', { passMark: quiz.passMark })}
          </Text>
        </Column>
      </Card>
      <Text role="heading" variant="subheading">
        {t('quiz.review')}
      </Text>
      <Column gap="xs">
        {reviews.map(({ question, isCorrect, verdict }, index) => (
          <ListRow
            key={question.id}
            title={question.prompt}
            subtitle={verdict}
            leading={
              <IconTile
                isRound
                icon={isCorrect ? Check : X}
                tone={isCorrect ? 'success' : 'danger'}
              />
            }
            onPress={question.media ? () => setOpenIndex(index) : undefined}
          />
        ))}
      </Column>
      {openReview && (
        <Sheet
          isOpen
          title={t('quiz.counter', {
            number: openIndex + 1,
            total: reviews.length,
          })}
          onClose={() => setOpenIndex(-1)}
        >
          <QuestionPrompt question={openReview.question} />
          <Notice
            tone={openReview.isCorrect ? 'success' : 'danger'}
            message={openReview.verdict}
          />
        </Sheet>
      )}
    </Screen>
  );
}
