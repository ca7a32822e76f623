import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';

import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Chip } from '@/src/components/atoms/Chip';
import type { IconComponent } from '@/src/components/atoms/Icon';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { DraftNotice } from '@/src/components/blocks/DraftNotice';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { GrammaticalGenderSwitch } from '@/src/components/blocks/GrammaticalGenderSwitch';
import { Screen } from '@/src/components/blocks/Screen';
import { isolateLeftToRight } from '@/src/helpers/text';
import { useAction } from '@/src/hooks/useAction';
import { useFormDraft } from '@/src/hooks/useFormDraft';
import {
  saveMedicalCard,
  setMedicalCardDraft,
  useMedicalCardDraftStore,
  useMedicalDetails,
} from '@/src/store/medicalCardStore';
import { showToast } from '@/src/store/toastStore';
import { spacing } from '@/src/theme';

import { MedicalListField } from './MedicalListField';
import {
  BLOOD_TYPES,
  MAX_NAME_LENGTH,
  MAX_TEMPLATE_LENGTH,
  convertToDetails,
  convertToDraft,
  createMedicalCardSchema,
} from './medicalCardForm';
import { LIST_NAMES } from './medicalTerms';
import { useDefaultSmsTemplate } from './useEmergencyActions';

interface SectionProps {
  icon: IconComponent;
  title: string;
  children: ReactNode;
}

function Section({ icon, title, children }: SectionProps) {
  return (
    <Card gap="md">
      <Row gap="sm">
        <IconTile icon={icon} tone="danger" size={40} />
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

interface BloodTypeChipsProps {
  value: string;
  onChange: (value: string) => void;
}

function BloodTypeChips({ value, onChange }: BloodTypeChipsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xxs">
      <Text variant="captionStrong">{t('medicalCard.bloodType')}</Text>
      <Row
        role="radiogroup"
        aria-label={t('medicalCard.bloodType')}
        gap="xxs"
        wrap
      >
        {[...BLOOD_TYPES, ''].map((type) => (
          <Chip
            key={type}
            label={
              type
                ? isolateLeftToRight(type)
                : t('medicalCard.unknownBloodType')
            }
            isSelected={type === value}
            onPress={() => onChange(type)}
            style={{
              flexGrow: 1,
              minWidth: '23%',
              paddingHorizontal: spacing.xxs,
            }}
          />
        ))}
      </Row>
    </Column>
  );
}

export function MedicalCardEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedValues = convertToDraft(useMedicalDetails());
  const defaultTemplate = useDefaultSmsTemplate();
  const [restoredDraft, setRestoredDraft] = useState(
    () => useMedicalCardDraftStore.getState().draft,
  );
  const hasDraft = useMedicalCardDraftStore(
    (state) => state.draft !== undefined,
  );
  const { control, handleSubmit, reset, subscribe, formState } = useForm({
    // A card that syncs in while the editor is untouched replaces the form's values.
    values: hasDraft ? undefined : savedValues,
    defaultValues: restoredDraft ?? savedValues,
    resolver: yupResolver(createMedicalCardSchema()),
  });
  useFormDraft(subscribe, savedValues, setMedicalCardDraft);

  const submission = useAction(
    handleSubmit(async (values) => {
      await saveMedicalCard(convertToDetails(values));
      setMedicalCardDraft(undefined);
      showToast(t('common.saved'));
      navigation.goBack();
    }),
  );

  function discardDraft(): void {
    reset(savedValues);
    setMedicalCardDraft(undefined);
    setRestoredDraft(undefined);
  }

  return (
    <Screen
      title={t('medicalCard.editorTitle')}
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Notice tone="danger" message={t('errors.invalid_input')} />
          )}
          <ErrorNotice error={submission.error} />
          <Button
            label={t('common.save')}
            isLoading={submission.isPending}
            onPress={() => submission.run()}
          />
        </>
      }
    >
      {restoredDraft ? (
        <DraftNotice onDiscard={discardDraft} />
      ) : (
        <Notice tone="brand" icon={Lock} message={t('medicalCard.privacy')} />
      )}
      <Section icon={Phone} title={t('medicalCard.contact')}>
        <FormTextField
          control={control}
          name="contactName"
          label={t('medicalCard.contactName')}
          placeholder={t('medicalCard.contactNameExample')}
          maxLength={MAX_NAME_LENGTH}
        />
        <FormTextField
          control={control}
          name="contactPhone"
          label={t('medicalCard.contactPhone')}
          keyboardType="phone-pad"
          isLeftToRight
          maxLength={40}
        />
        <FormTextField
          control={control}
          name="smsTemplate"
          label={t('medicalCard.smsTemplate')}
          placeholder={defaultTemplate}
          hint={t('medicalCard.smsTemplateHint')}
          multiline
          maxLength={MAX_TEMPLATE_LENGTH}
        />
        <GrammaticalGenderSwitch />
      </Section>
      <Section icon={HeartPulse} title={t('medicalCard.health')}>
        <FormTextField
          control={control}
          name="fullName"
          label={t('medicalCard.fullName')}
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
        />
        <Controller
          control={control}
          name="bloodType"
          render={({ field }) => (
            <BloodTypeChips value={field.value} onChange={field.onChange} />
          )}
        />
        {LIST_NAMES.map((name) => (
          <MedicalListField key={name} control={control} name={name} />
        ))}
      </Section>
    </Screen>
  );
}
