import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import raisedHand from '@iconify-icons/fluent-emoji-flat/raised-hand';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';

import {
  MIN_TAKE_COUNT,
  type Take,
  createPersonalSign,
} from '@/src/api/personalSigns';
import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { Text } from '@/src/components/atoms/Text';
import { DiscardGuard } from '@/src/components/blocks/DiscardGuard';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Illustration } from '@/src/components/blocks/Illustration';
import { Screen } from '@/src/components/blocks/Screen';
import { useAction } from '@/src/hooks/useAction';
import { showToast } from '@/src/store/toastStore';

import { SignTextField, useSignTextForm } from './SignTextForm';
import { TakeRecorder } from './TakeRecorder';
import { TakeSlots } from './TakeSlots';

export function NewPersonalSignScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [takes, setTakes] = useState<Take[]>([]);
  const [step, setStep] = useState<'form' | 'recording' | 'saved'>('form');
  const { control, handleSubmit, formState } = useSignTextForm('');
  const isDirty = formState.isDirty || takes.length > 0;
  const submission = useAction(
    handleSubmit(async ({ text }) => {
      await createPersonalSign({ text, takeIds: takes.map(({ id }) => id) });
      showToast(t('personalSigns.saved'));
      setStep('saved');
    }),
  );

  // Leaving waits for a render, in which the guard stands down.
  useEffect(() => {
    if (step === 'saved') {
      navigation.goBack();
    }
  }, [step, navigation]);

  if (step === 'recording') {
    return (
      <RecordingStep
        takeNumber={takes.length + 1}
        onCancel={() => setStep('form')}
        onReady={(take) => {
          setTakes((previousTakes) => [...previousTakes, take]);
          setStep('form');
        }}
      />
    );
  }

  return (
    <Screen
      title={t('personalSigns.newTitle')}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          {takes.length < MIN_TAKE_COUNT ? (
            <Button
              icon={Video}
              label={t('personalSigns.recordTake', {
                number: takes.length + 1,
              })}
              onPress={() => setStep('recording')}
            />
          ) : (
            <Button
              icon={Check}
              label={t('common.save')}
              isLoading={submission.isPending}
              onPress={() => submission.run()}
            />
          )}
        </>
      }
    >
      <Illustration emoji={raisedHand} />
      <SignTextField control={control} />
      <Text variant="label">{t('personalSigns.instructions')}</Text>
      <TakeSlots
        takes={takes}
        onRecord={() => setStep('recording')}
        onRemove={(removed) =>
          setTakes(takes.filter((take) => take !== removed))
        }
      />
      <Notice tone="neutral" icon={Lock} message={t('personalSigns.private')} />
      <DiscardGuard isDirty={isDirty && step === 'form'} />
    </Screen>
  );
}

interface RecordingStepProps {
  takeNumber: number;
  onReady: (take: Take) => void;
  onCancel: () => void;
}

/** Going back returns to the form, with its text and earlier takes. */
function RecordingStep({ takeNumber, onReady, onCancel }: RecordingStepProps) {
  const { t } = useTranslation();
  usePreventRemove(true, onCancel);
  return (
    <Screen title={t('personalSigns.take', { number: takeNumber })}>
      <TakeRecorder onReady={onReady} />
    </Screen>
  );
}
