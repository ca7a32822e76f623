import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import envelopeWithArrow from '@iconify-icons/fluent-emoji-flat/envelope-with-arrow';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import { useNavigation } from '@react-navigation/native';

import {
  type Contact,
  changeContact,
  requestContactChangeCode,
} from '@/src/api/accounts';
import { Button } from '@/src/components/atoms/Button';
import { Text } from '@/src/components/atoms/Text';
import { CodeForm } from '@/src/components/blocks/CodeForm';
import {
  ContactForm,
  type PendingCode,
} from '@/src/components/blocks/ContactForm';
import { Illustration } from '@/src/components/blocks/Illustration';
import { Screen } from '@/src/components/blocks/Screen';
import { useProfile } from '@/src/hooks/useProfile';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { getLanguage } from '@/src/locale/i18n';
import { showToast } from '@/src/store/toastStore';

const EMOJIS = { phone: mobilePhone, email: envelopeWithArrow };

function requestCode(contact: Contact) {
  return requestContactChangeCode({ ...contact, language: getLanguage() });
}

export function ChangeContactScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind } = useRouteParams<'ChangeContact'>();
  const profile = useProfile();
  const [pendingCode, setPendingCode] = useState<PendingCode>();

  async function verifyCode(contact: Contact, code: string): Promise<void> {
    await profile.setData(
      await changeContact({ ...contact, code, language: getLanguage() }),
    );
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen title={t(`contactForm.${kind}`)}>
      <Illustration emoji={EMOJIS[kind]} />
      {pendingCode ? (
        <>
          <CodeForm
            {...pendingCode}
            requestCode={requestCode}
            verifyCode={(code) => verifyCode(pendingCode.contact, code)}
          />
          <Button
            variant="link"
            label={t(`changeContact.${kind}.edit`)}
            onPress={() => setPendingCode(undefined)}
          />
        </>
      ) : (
        <>
          <Text variant="subheading" align="center">
            {t(`changeContact.${kind}.prompt`)}
          </Text>
          <ContactForm
            kind={kind}
            requestCode={requestCode}
            onCodeSent={setPendingCode}
          />
        </>
      )}
    </Screen>
  );
}
