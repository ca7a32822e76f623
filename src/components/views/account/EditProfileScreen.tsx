import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { object, string } from 'yup';

import {
  MAX_PROFILE_TEXT_LENGTH,
  type User,
  updateProfile,
} from '@/src/api/accounts';
import { Avatar } from '@/src/components/atoms/Avatar';
import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { Column } from '@/src/components/atoms/Stack';
import { DiscardGuard } from '@/src/components/blocks/DiscardGuard';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { Screen } from '@/src/components/blocks/Screen';
import { formatPhone } from '@/src/helpers/phone';
import { useAction } from '@/src/hooks/useAction';
import { useProfile } from '@/src/hooks/useProfile';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { getLanguage } from '@/src/locale/i18n';
import { showToast } from '@/src/store/toastStore';

import { Menu, MenuRow } from './Menu';
import { getCountryName } from './countries';

/** Opens from the profile card, so the profile is already loaded. */
export function EditProfileScreen() {
  const { data: user } = useProfile();
  return user && <ProfileForm user={user} />;
}

function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly, setData } = useProfile();
  const countryCode =
    useRouteParams<'EditProfile'>()?.countryCode ?? user.countryCode;
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: { name: user.name, city: user.city ?? '' },
    resolver: yupResolver(
      object({
        name: string().trim().required(t('common.required')),
        city: string().trim().defined(),
      }),
    ),
  });
  const hasChanges = formState.isDirty || countryCode !== user.countryCode;
  const submission = useAction(
    handleSubmit(async ({ name, city }) => {
      await setData(
        await updateProfile({ name, city: city || null, countryCode }),
      );
      reset({ name, city });
      showToast(t('common.saved'));
    }),
  );

  return (
    <Screen
      title={t('profile.title')}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={t('common.save')}
            disabled={!hasChanges}
            isLoading={submission.isPending}
            onPress={() => submission.run()}
          />
        </>
      }
    >
      {isReadOnly && (
        <Notice icon={WifiOff} message={t('errors.network_error')} />
      )}
      <Column align="center">
        <Avatar name={user.name} size={88} />
      </Column>
      <FormTextField
        control={control}
        name="name"
        label={t('signUp.name')}
        autoComplete="name"
        maxLength={MAX_PROFILE_TEXT_LENGTH}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('profile.city')}
        textContentType="addressCity"
        maxLength={MAX_PROFILE_TEXT_LENGTH}
      />
      <Menu>
        <MenuRow
          icon={Globe}
          label={t('profile.country')}
          detail={getCountryName(countryCode, getLanguage())}
          onPress={() =>
            navigation.navigate('CountryPicker', { selectedCode: countryCode })
          }
        />
      </Menu>
      <Menu title={t('profile.signInMethods')}>
        <MenuRow
          icon={Smartphone}
          label={t('contactForm.phone')}
          detail={
            user.phone ? formatPhone(user.phone) : t('profile.addContact')
          }
          disabled={isReadOnly}
          onPress={() =>
            navigation.navigate('ChangeContact', { kind: 'phone' })
          }
        />
        <MenuRow
          icon={Mail}
          label={t('contactForm.email')}
          detail={user.email ?? t('profile.addContact')}
          disabled={isReadOnly}
          onPress={() =>
            navigation.navigate('ChangeContact', { kind: 'email' })
          }
        />
      </Menu>
      <DiscardGuard isDirty={hasChanges} />
    </Screen>
  );
}
