import type { TFunction } from 'i18next';
import { type InferType, array, object, string } from 'yup';

import type { OwnProviderProfile } from '@/src/api/providerAccount';
import type { Gender, SignLanguage, SpokenLanguage } from '@/src/api/providers';

export const MAX_BIO_LENGTH = 600;

export function createChoicesSchema<Value extends string>(t: TFunction) {
  return array(string<Value>().required())
    .required()
    .min(1, t('providerForm.chooseOne'));
}

export function createProfileSchema(t: TFunction) {
  return object({
    bio: string().trim().required(t('common.required')),
    signLanguages: createChoicesSchema<SignLanguage>(t),
    spokenLanguages: createChoicesSchema<SpokenLanguage>(t),
    gender: string<Gender>().nullable().defined(),
  });
}

export type ProfileValues = InferType<ReturnType<typeof createProfileSchema>>;

export function getProfileValues(
  profile: OwnProviderProfile | null,
): ProfileValues {
  return {
    bio: profile?.bio ?? '',
    signLanguages: profile?.signLanguages ?? [],
    spokenLanguages: profile?.spokenLanguages ?? [],
    gender: profile?.gender ?? null,
  };
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter((item) => item !== value)
    : [...values, value];
}
