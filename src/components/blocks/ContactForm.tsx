import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { yupResolver } from '@hookform/resolvers/yup';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { object, string } from 'yup';

import type { Contact } from '@/src/api/accounts';
import type { Schemas } from '@/src/api/client';
import { hasErrorCode } from '@/src/api/errors';
import { Button } from '@/src/components/atoms/Button';
import { Column } from '@/src/components/atoms/Stack';
import { parsePhone } from '@/src/helpers/phone';
import { removeInvisibleCharacters } from '@/src/helpers/text';
import { useAction } from '@/src/hooks/useAction';

import { ErrorNotice } from './ErrorNotice';
import { FormTextField } from './FormTextField';

export type ContactKind = 'phone' | 'email';

export interface PendingCode {
  contact: Contact;
  resendDelaySeconds: number;
}

const FIELD_PROPS = {
  phone: {
    icon: Smartphone,
    inputMode: 'tel',
    autoComplete: 'tel',
    placeholder: '050 123 4567',
  },
  email: {
    icon: Mail,
    inputMode: 'email',
    autoComplete: 'email',
    placeholder: 'name@example.com',
  },
} as const;

/** A longer wait means that the hourly limit was reached, and the last code has likely expired. */
const MAX_RESUMABLE_DELAY_SECONDS = 60;

interface ContactFormProps {
  kind: ContactKind;
  requestCode: (contact: Contact) => Promise<Schemas['CodeDelivery']>;
  onCodeSent: (pendingCode: PendingCode) => void;
}

/** Asks for a phone or email and requests a code for it. */
export function ContactForm({
  kind,
  requestCode,
  onCodeSent,
}: ContactFormProps) {
  const { t } = useTranslation();
  const invalidMessage = t(
    kind === 'phone' ? 'contactForm.invalidPhone' : 'contactForm.invalidEmail',
  );
  const addressSchema =
    kind === 'phone'
      ? string().transform((text: string) => parsePhone(text) ?? '')
      : string()
          .transform(removeInvisibleCharacters)
          .lowercase()
          .email(invalidMessage);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { address: '' },
    resolver: yupResolver(
      object({ address: addressSchema.required(invalidMessage) }),
    ),
  });

  const submission = useAction(
    handleSubmit(async ({ address }) => {
      const contact =
        kind === 'phone' ? { phone: address } : { email: address };
      try {
        onCodeSent({ contact, ...(await requestCode(contact)) });
      } catch (error) {
        const delaySeconds = hasErrorCode(error, 'code_requested_too_soon')
          ? Number(error.details.retryAfterSeconds)
          : Infinity;
        if (delaySeconds <= MAX_RESUMABLE_DELAY_SECONDS) {
          onCodeSent({ contact, resendDelaySeconds: delaySeconds });
        } else if (hasErrorCode(error, 'invalid_input')) {
          setError('address', { message: invalidMessage });
        } else {
          throw error;
        }
      }
    }),
  );

  return (
    <Column gap="md">
      <FormTextField
        {...FIELD_PROPS[kind]}
        control={control}
        name="address"
        label={t(`contactForm.${kind}`)}
        hint={kind === 'phone' ? t('contactForm.phoneHint') : undefined}
        isLeftToRight
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submission.run()}
      />
      <ErrorNotice error={submission.error} />
      <Button
        label={t('contactForm.submit')}
        isLoading={submission.isPending}
        onPress={() => submission.run()}
      />
    </Column>
  );
}
