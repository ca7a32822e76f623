import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { yupResolver } from '@hookform/resolvers/yup';
import handshake from '@iconify-icons/fluent-emoji-flat/handshake';
import identificationCard from '@iconify-icons/fluent-emoji-flat/identification-card';
import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';

import {
  type OwnProviderProfile,
  type ProviderAccount,
  submitApplication,
} from '@/src/api/providerAccount';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { ProgressBar } from '@/src/components/atoms/ProgressBar';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { DiscardGuard } from '@/src/components/blocks/DiscardGuard';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Screen } from '@/src/components/blocks/Screen';
import { useAction } from '@/src/hooks/useAction';

import {
  type ApplicationValues,
  DocumentFields,
  KindFields,
  createApplicationSchema,
} from './ApplicationFields';
import { AboutFields, LanguageFields } from './ProfileFields';
import { getProfileValues } from './profileForm';

const STEPS = [
  { name: 'kinds', emoji: handshake, Fields: KindFields, fields: ['kinds'] },
  {
    name: 'languages',
    emoji: speechBalloon,
    Fields: LanguageFields,
    fields: ['signLanguages', 'spokenLanguages'],
  },
  { name: 'about', emoji: wavingHand, Fields: AboutFields, fields: ['bio'] },
  {
    name: 'documents',
    emoji: identificationCard,
    Fields: DocumentFields,
    fields: ['idDocumentId'],
  },
] as const;

interface ApplicationFormProps {
  /** The rejected application, whose answers are filled in again. */
  previousProfile: OwnProviderProfile | null;
  onSubmitted: (account: ProviderAccount) => unknown;
}

export function ApplicationForm({
  previousProfile,
  onSubmitted,
}: ApplicationFormProps) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const form = useForm<ApplicationValues>({
    mode: 'onChange',
    defaultValues: {
      ...getProfileValues(previousProfile),
      kinds: previousProfile?.kinds ?? [],
      idDocumentId: '',
      certificateIds: [],
    },
    resolver: yupResolver(createApplicationSchema(t)),
  });
  const submission = useAction(
    form.handleSubmit(async (values) => {
      const certificateIds = values.certificateIds.filter(Boolean);
      await onSubmitted(await submitApplication({ ...values, certificateIds }));
    }),
  );
  const { name, emoji, Fields, fields } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const progressText = t('providerApplication.step', {
    current: stepIndex + 1,
    total: STEPS.length,
  });

  async function openNextStep(): Promise<void> {
    if (await form.trigger(fields)) {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <FormProvider {...form}>
      <Screen
        key={name}
        title={t('providerApplication.title')}
        footer={
          <>
            <ErrorNotice error={submission.error} />
            <Row gap="xs" align="stretch">
              {stepIndex > 0 && (
                <Button
                  label={t('providerApplication.previous')}
                  variant="neutral"
                  onPress={() => setStepIndex(stepIndex - 1)}
                />
              )}
              <Button
                grow
                label={t(
                  isLastStep ? 'providerApplication.submit' : 'common.continue',
                )}
                isLoading={submission.isPending}
                onPress={() => (isLastStep ? submission.run() : openNextStep())}
              />
            </Row>
          </>
        }
      >
        <Card tint="accentSurface" gap="sm">
          <Row gap="sm">
            <Column grow>
              <Text variant="caption" color="accent">
                {progressText}
              </Text>
              <Text variant="subheading">
                {t(`providerApplication.${name}Prompt`)}
              </Text>
            </Column>
            <Emoji emoji={emoji} size={56} />
          </Row>
          <ProgressBar
            label={progressText}
            progress={(stepIndex + 1) / STEPS.length}
            trackColor="card"
          />
        </Card>
        <Fields />
      </Screen>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </FormProvider>
  );
}
