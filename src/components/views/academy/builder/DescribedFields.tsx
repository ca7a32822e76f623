import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/src/components/blocks/FormTextField';

import { type DescribedValues, MAX_TITLE_LENGTH } from './forms';

export function DescribedFields<Values extends DescribedValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name={'title' as FieldPath<Values>}
        label={t('builder.titleField')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name={'description' as FieldPath<Values>}
        label={t('builder.descriptionField')}
        multiline
        maxLength={500}
      />
    </>
  );
}
