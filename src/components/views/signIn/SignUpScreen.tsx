import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { yupResolver } from '@hookform/resolvers/yup';
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import { object, string } from 'yup';

import { MAX_PROFILE_TEXT_LENGTH, updateProfile } from '@/src/api/accounts';
import { Button } from '@/src/components/atoms/Button';
import { Text } from '@/src/components/atoms/Text';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { GrammaticalGenderSwitch } from '@/src/components/blocks/GrammaticalGenderSwitch';
import { Illustration } from '@/src/components/blocks/Illustration';
import { Screen } from '@/src/components/blocks/Screen';
import { useAction } from '@/src/hooks/useAction';
import { useProfile } from '@/src/hooks/useProfile';
import { cancelSignUp } from '@/src/store/sessionStore';

/** Asks a new user for the name that interpreters and teachers see. */
export function SignUpScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '' },
    resolver: yupResolver(
      object({ name: string().trim().required(t('common.required')) }),
    ),
  });
  const submission = useAction(
    handleSubmit(async (values) =>
      profile.setData(await updateProfile(values)),
    ),
  );

  return (
    <Screen
      title={t('signUp.title')}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={t('signUp.submit')}
            isLoading={submission.isPending}
            onPress={() => submission.run()}
          />
        </>
      }
    >
      <Illustration emoji={sparkles} />
      <Text variant="subheading" align="center">
        {t('signUp.prompt')}
      </Text>
      <FormTextField
        control={control}
        name="name"
        label={t('signUp.name')}
        autoComplete="name"
        maxLength={MAX_PROFILE_TEXT_LENGTH}
      />
      <GrammaticalGenderSwitch />
      <Button
        variant="link"
        isCompact
        label={t('signUp.cancel')}
        onPress={cancelSignUp}
      />
    </Screen>
  );
}
