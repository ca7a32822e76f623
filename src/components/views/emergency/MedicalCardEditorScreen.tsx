import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';

import { Card } from '@/src/components/atoms/Card';
import { Chip } from '@/src/components/atoms/Chip';
import type { IconComponent } from '@/src/components/atoms/Icon';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { DraftFormScreen } from '@/src/components/blocks/DraftFormScreen';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { GrammaticalGenderSwitch } from '@/src/components/blocks/GrammaticalGenderSwitch';
import { isolateLeftToRight } from '@/src/helpers/text';
import { useDraftForm } from '@/src/hooks/useDraftForm';
import {
  type MedicalCardDraft,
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
  const defaultTemplate = useDefaultSmsTemplate();
  const draftForm = useDraftForm({
    savedValues: convertToDraft(useMedicalDetails()),
    schema: createMedicalCardSchema(),
    readDraft: () => useMedicalCardDraftStore.getState().draft,
    writeDraft: setMedicalCardDraft,
  });
  const { control } = draftForm.form;

  async function saveValues(values: MedicalCardDraft): Promise<void> {
    await saveMedicalCard(convertToDetails(values));
    showToast(t('common.saved'));
  }

  return (
    <DraftFormScreen
      title={t('medicalCard.editorTitle')}
      draftForm={draftForm}
      onSave={saveValues}
    >
      {!draftForm.isRestored && (
        <Notice tone="brand" icon={Lock} message={t('medicalCard.privacy')} />
      )}
      <Section icon={Phone} title={t('medicalCard.contact')}>
        <FormTextField
          control={control}
          name="contactName"
          dependentName="contactPhone"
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
    </DraftFormScreen>
  );
}
