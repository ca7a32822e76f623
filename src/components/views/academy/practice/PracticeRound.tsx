import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';

import type { TranslationSegment } from '@/src/api/translation';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import { ProgressBar } from '@/src/components/atoms/ProgressBar';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Screen } from '@/src/components/blocks/Screen';
import { Sheet } from '@/src/components/blocks/Sheet';
import { SignCapture } from '@/src/components/blocks/SignCapture';
import { SignFigure } from '@/src/components/blocks/SignFigure';
import { isUncertain } from '@/src/helpers/transcript';
import { useSignCapture } from '@/src/hooks/useSignCapture';
import { useSign } from '@/src/hooks/useSigns';
import { getSignTexts } from '@/src/locale/signText';

const VERDICT_TONES = {
  none: 'brand',
  recognised: 'success',
  uncertain: 'accent',
  different: 'accent',
} as const;

type Verdict = keyof typeof VERDICT_TONES;

function classifySegment(segment: TranslationSegment, signId: string): Verdict {
  if (isUncertain(segment)) {
    return 'uncertain';
  }
  return segment.signId === signId ? 'recognised' : 'different';
}

interface PracticeRoundProps {
  signId: string;
  index: number;
  total: number;
  onResult: (isRecognised: boolean) => void;
}

/** Stays mounted from sign to sign, so that the camera keeps running while both hands are busy. */
export function PracticeRound({
  signId,
  index,
  total,
  onResult,
}: PracticeRoundProps) {
  const { t } = useTranslation();
  const { data: sign, error } = useSign(signId);
  const [isFigureOpen, setIsFigureOpen] = useState(false);
  const [attempt, setAttempt] = useState<{ verdict: Verdict; text?: string }>({
    verdict: 'none',
  });
  const title = sign ? getSignTexts(sign).title : '…';
  const counter = t('practice.counter', { number: index + 1, total });

  const capture = useSignCapture({
    mode: sign?.category === 'letters' ? 'letters' : 'words',
    hasIdlePreview: true,
    onSegment(segment) {
      const verdict = classifySegment(segment, signId);
      const isRecognised = verdict === 'recognised';
      setAttempt({ verdict, text: isRecognised ? title : segment.text });
      if (isRecognised) {
        notificationAsync(NotificationFeedbackType.Success).catch(() => {});
        onResult(true);
      }
    },
  });
  const isUsable = capture.isRunning || capture.canStart;

  function skipSign(): void {
    setAttempt({ verdict: 'none' });
    onResult(false);
  }

  return (
    <Screen
      title={t('practice.title')}
      footer={
        <>
          {isUsable && (
            <Notice
              tone={VERDICT_TONES[attempt.verdict]}
              message={t(`practice.verdict.${attempt.verdict}`, {
                text: attempt.text,
              })}
            />
          )}
          <Row gap="xs" align="stretch">
            <Button
              grow
              icon={capture.isRunning ? undefined : Hand}
              label={t(capture.isRunning ? 'practice.stop' : 'practice.start')}
              disabled={!isUsable}
              onPress={capture.isRunning ? capture.stop : capture.start}
            />
            <Button
              variant="outline"
              label={t('practice.skip')}
              onPress={skipSign}
            />
          </Row>
        </>
      }
    >
      <Card tint="accentSurface" padding="sm">
        <Row gap="sm">
          <Column grow aria-live="polite">
            <Text variant="caption" color="secondaryText">
              {counter}
            </Text>
            <Text role="heading" variant="title">
              {title}
            </Text>
          </Column>
          <IconButton
            icon={Eye}
            variant="brand"
            label={t('practice.showSign')}
            onPress={() => setIsFigureOpen(true)}
          />
        </Row>
        <ProgressBar
          label={counter}
          progress={index / total}
          trackColor="page"
        />
      </Card>
      {!sign && <ErrorNotice error={error} />}
      <SignCapture capture={capture} />
      <Sheet
        isOpen={isFigureOpen}
        onClose={() => setIsFigureOpen(false)}
        title={title}
      >
        <SignFigure signId={signId} />
      </Sheet>
    </Screen>
  );
}
