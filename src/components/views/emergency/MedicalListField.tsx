import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';

import { Chip } from '@/src/components/atoms/Chip';
import { Column, Row } from '@/src/components/atoms/Stack';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { getLanguage } from '@/src/locale/i18n';
import type { MedicalCardDraft } from '@/src/store/medicalCardStore';
import { spacing } from '@/src/theme';

import {
  MAX_ENTRY_COUNT,
  MAX_ENTRY_LENGTH,
  splitEntries,
} from './medicalCardForm';
import {
  type ListName,
  MEDICAL_TERMS,
  type MedicalTerm,
  findMedicalTerm,
  removeContradictions,
} from './medicalTerms';

interface MedicalListFieldProps {
  control: Control<MedicalCardDraft>;
  name: ListName;
}

/** One entry a line, with chips that add or remove the common ones. */
export function MedicalListField({ control, name }: MedicalListFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const entries = removeContradictions(splitEntries(field.value));
  const selectedTerms = entries.map(findMedicalTerm);

  function addTerm(term: MedicalTerm): string[] {
    return removeContradictions([...entries, term[getLanguage()]]);
  }

  function toggleTerm(term: MedicalTerm): void {
    const newEntries = selectedTerms.includes(term)
      ? entries.filter((_, index) => selectedTerms[index] !== term)
      : addTerm(term);
    field.onChange(newEntries.join('\n'));
  }

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name={name}
        label={t(`medicalCard.${name}`)}
        placeholder={t('medicalCard.listHint')}
        multiline
        autoCorrect={false}
        maxLength={MAX_ENTRY_COUNT * (MAX_ENTRY_LENGTH + 1)}
      />
      <Row gap="xxs" wrap>
        {MEDICAL_TERMS[name].map((term) => (
          <Chip
            key={term.en}
            role="checkbox"
            label={term[getLanguage()]}
            icon={selectedTerms.includes(term) ? Check : Plus}
            isSelected={selectedTerms.includes(term)}
            disabled={!addTerm(term).includes(term[getLanguage()])}
            onPress={() => toggleTerm(term)}
            style={{ paddingHorizontal: spacing.sm, gap: spacing.xxs }}
          />
        ))}
      </Row>
    </Column>
  );
}
