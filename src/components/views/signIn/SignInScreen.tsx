import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';
import { useNavigation } from '@react-navigation/native';

import { fetchSignInMethods } from '@/src/api/accounts';
import { Button } from '@/src/components/atoms/Button';
import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import {
  ContactForm,
  type ContactKind,
} from '@/src/components/blocks/ContactForm';
import { Illustration } from '@/src/components/blocks/Illustration';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { useQuery } from '@/src/hooks/useQuery';

import { requestCode } from './requestCode';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const methods = useQuery('sign-in-methods', fetchSignInMethods, {
    isCachedOffline: false,
  });
  const [selectedKind, setSelectedKind] = useState<ContactKind>('phone');
  const kind = methods.data?.phone ? selectedKind : 'email';

  return (
    <Screen title={t('signIn.title')}>
      <QueryState query={{ ...methods, isReadOnly: false }}>
        {({ phone: isPhoneAvailable }) => (
          <Column gap="md">
            <Illustration emoji={wavingHand} />
            <Text variant="subheading" align="center">
              {t('signIn.prompt')}
            </Text>
            {isPhoneAvailable && (
              <SegmentedControl
                label={t('contactForm.method')}
                options={[
                  { value: 'phone', label: t('contactForm.phoneOption') },
                  { value: 'email', label: t('contactForm.emailOption') },
                ]}
                value={kind}
                onChange={setSelectedKind}
              />
            )}
            <ContactForm
              key={kind}
              kind={kind}
              requestCode={requestCode}
              onCodeSent={(pendingCode) =>
                navigation.navigate('SignInCode', pendingCode)
              }
            />
          </Column>
        )}
      </QueryState>
      <Button
        variant="link"
        isCompact
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
