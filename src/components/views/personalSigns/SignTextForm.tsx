import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { yupResolver } from '@hookform/resolvers/yup';
import { object, string } from 'yup';

import { FormTextField } from '@/src/components/blocks/FormTextField';

const MAX_TEXT_LENGTH = 60;

export function useSignTextForm(text: string) {
  const { t } = useTranslation();
  return useForm({
    defaultValues: { text },
    resolver: yupResolver(
      object({ text: string().trim().required(t('common.required')) }),
    ),
  });
}

export function SignTextField({
  control,
}: Pick<ReturnType<typeof useSignTextForm>, 'control'>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="text"
      label={t('personalSigns.text')}
      hint={t('personalSigns.textHint')}
      maxLength={MAX_TEXT_LENGTH}
      returnKeyType="done"
    />
  );
}
