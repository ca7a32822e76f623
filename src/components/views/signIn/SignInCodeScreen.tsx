import { useTranslation } from 'react-i18next';

import envelopeWithArrow from '@iconify-icons/fluent-emoji-flat/envelope-with-arrow';

import { verifySignInCode } from '@/src/api/accounts';
import { CodeForm } from '@/src/components/blocks/CodeForm';
import { Illustration } from '@/src/components/blocks/Illustration';
import { Screen } from '@/src/components/blocks/Screen';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { getLanguage } from '@/src/locale/i18n';
import { startSession } from '@/src/store/sessionStore';

import { requestCode } from './requestCode';

export function SignInCodeScreen() {
  const { t } = useTranslation();
  const pendingCode = useRouteParams<'SignInCode'>();

  async function verifyCode(code: string): Promise<void> {
    await startSession(
      await verifySignInCode({
        ...pendingCode.contact,
        code,
        language: getLanguage(),
      }),
    );
  }

  return (
    <Screen title={t('codeForm.title')}>
      <Illustration emoji={envelopeWithArrow} />
      <CodeForm
        {...pendingCode}
        requestCode={requestCode}
        verifyCode={verifyCode}
      />
    </Screen>
  );
}
