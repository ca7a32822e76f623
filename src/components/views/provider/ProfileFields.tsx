import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GENDERS, SIGN_LANGUAGES, SPOKEN_LANGUAGES } from '@/src/api/providers';
import { ChipGroup } from '@/src/components/blocks/ChipGroup';
import { FormTextField } from '@/src/components/blocks/FormTextField';

import { MAX_BIO_LENGTH, type ProfileValues, toggleValue } from './profileForm';

export function LanguageFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  return (
    <>
      <Controller
        control={control}
        name="signLanguages"
        render={({ field, fieldState }) => (
          <ChipGroup
            kind="checkbox"
            label={t('providerForm.signLanguages')}
            values={SIGN_LANGUAGES}
            selectedValues={field.value}
            getLabel={(value) => t(`signLanguage.${value}`)}
            onPress={(value) => field.onChange(toggleValue(field.value, value))}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="spokenLanguages"
        render={({ field, fieldState }) => (
          <ChipGroup
            kind="checkbox"
            label={t('providerForm.spokenLanguages')}
            values={SPOKEN_LANGUAGES}
            selectedValues={field.value}
            getLabel={(value) => t(`spokenLanguage.${value}`)}
            onPress={(value) => field.onChange(toggleValue(field.value, value))}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}

export function AboutFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="bio"
        label={t('providerForm.bio')}
        placeholder={t('providerForm.bioPlaceholder')}
        multiline
        maxLength={MAX_BIO_LENGTH}
      />
      <Controller
        control={control}
        name="gender"
        render={({ field }) => (
          <ChipGroup
            kind="radio"
            label={t('providerForm.gender')}
            values={[...GENDERS, null]}
            selectedValues={[field.value]}
            getLabel={(value) =>
              t(value ? `gender.${value}` : 'providerForm.noGender')
            }
            onPress={field.onChange}
          />
        )}
      />
    </>
  );
}
