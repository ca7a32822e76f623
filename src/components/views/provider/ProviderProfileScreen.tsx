import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { yupResolver } from '@hookform/resolvers/yup';

import { updateProviderProfile } from '@/src/api/providerAccount';
import { Button } from '@/src/components/atoms/Button';
import { DiscardGuard } from '@/src/components/blocks/DiscardGuard';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { useAction } from '@/src/hooks/useAction';
import { showToast } from '@/src/store/toastStore';

import { AboutFields, LanguageFields } from './ProfileFields';
import { type ApprovedAccount, ProviderScreen } from './ProviderScreen';
import { createProfileSchema, getProfileValues } from './profileForm';

function ProfileForm({ profile, isReadOnly, applyChange }: ApprovedAccount) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: getProfileValues(profile),
    resolver: yupResolver(createProfileSchema(t)),
  });
  const submission = useAction(
    form.handleSubmit(async (values) => {
      await applyChange(updateProviderProfile(values));
      form.reset(values);
      showToast(t('common.saved'));
    }),
  );
  return (
    <FormProvider {...form}>
      <AboutFields />
      <LanguageFields />
      <ErrorNotice error={submission.error} />
      <Button
        label={t('common.save')}
        disabled={isReadOnly}
        isLoading={submission.isPending}
        onPress={() => submission.run()}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </FormProvider>
  );
}

export function ProviderProfileScreen() {
  const { t } = useTranslation();
  return (
    <ProviderScreen title={t('providerProfile.title')}>
      {(account) => <ProfileForm {...account} />}
    </ProviderScreen>
  );
}
