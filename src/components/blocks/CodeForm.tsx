import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/src/api/accounts';
import type { Schemas } from '@/src/api/client';
import { isUnreachableError } from '@/src/api/errors';
import { Button } from '@/src/components/atoms/Button';
import { CODE_LENGTH, CodeInput } from '@/src/components/atoms/CodeInput';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { formatDuration } from '@/src/helpers/duration';
import { formatPhone } from '@/src/helpers/phone';
import { useAction } from '@/src/hooks/useAction';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { showToast } from '@/src/store/toastStore';

import type { PendingCode } from './ContactForm';
import { ErrorNotice } from './ErrorNotice';

interface CodeFormProps extends PendingCode {
  requestCode: (contact: Contact) => Promise<Schemas['CodeDelivery']>;
  verifyCode: (code: string) => Promise<unknown>;
}

/** Takes the code that was sent to `contact`, and submits it at the sixth digit. */
export function CodeForm({
  contact,
  resendDelaySeconds,
  requestCode,
  verifyCode,
}: CodeFormProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const currentTime = useCurrentTime();
  const [resendTime, setResendTime] = useState(
    currentTime + resendDelaySeconds * 1000,
  );
  const remainingSeconds = Math.round((resendTime - currentTime) / 1000);

  const verification = useAction(async (typedCode: string) => {
    try {
      await verifyCode(typedCode);
    } catch (error) {
      if (!isUnreachableError(error)) {
        setCode('');
      }
      throw error;
    }
  });
  const resend = useAction(async () => {
    const delivery = await requestCode(contact);
    setResendTime(Date.now() + delivery.resendDelaySeconds * 1000);
    verification.clearError();
    showToast(t('codeForm.resent'));
  });

  function handleCodeChange(typedCode: string): void {
    setCode(typedCode);
    verification.clearError();
    if (typedCode.length === CODE_LENGTH && typedCode !== code) {
      void verification.run(typedCode);
    }
  }

  return (
    <Column gap="md">
      <Column>
        <Text color="secondaryText" align="center">
          {t('codeForm.sentTo')}
        </Text>
        <Text variant="label" align="center" maxFontSizeMultiplier={1.4}>
          {'phone' in contact ? formatPhone(contact.phone) : contact.email}
        </Text>
      </Column>
      <CodeInput
        label={t('codeForm.label')}
        value={code}
        isInvalid={verification.error !== undefined}
        onChange={handleCodeChange}
      />
      <ErrorNotice error={verification.error ?? resend.error} />
      <Button
        label={t('codeForm.submit')}
        disabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.run(code)}
      />
      {remainingSeconds > 0 ? (
        <Text variant="caption" color="secondaryText" align="center">
          {t('codeForm.resendIn', { time: formatDuration(remainingSeconds) })}
        </Text>
      ) : (
        <Button
          variant="link"
          label={t('codeForm.resend')}
          isLoading={resend.isPending}
          onPress={() => resend.run()}
        />
      )}
    </Column>
  );
}
