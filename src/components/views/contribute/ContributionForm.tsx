import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { waitUntilProcessed } from '@/src/api/clipProcessing';
import {
  type ClipRefusal,
  fetchContribution,
  submitContribution,
} from '@/src/api/contributions';
import { Card } from '@/src/components/atoms/Card';
import { Toggle } from '@/src/components/atoms/Toggle';
import { DiscardGuard } from '@/src/components/blocks/DiscardGuard';
import { SignClipRecorder } from '@/src/components/blocks/SignClipRecorder';

interface ContributionFormProps {
  signId: string;
  onSent: () => void;
}

/** Nothing is uploaded until the consent box is ticked. */
export function ContributionForm({ signId, onSent }: ContributionFormProps) {
  const { t } = useTranslation();
  const [consent, setConsent] = useState(false);
  const [dictionaryConsent, setDictionaryConsent] = useState(false);

  async function processClip(mediaId: string): Promise<ClipRefusal | null> {
    const submitted = await submitContribution({
      signId,
      mediaId,
      consent,
      dictionaryConsent,
    });
    // The clip is stored by now. If polling fails, the user's list shows its outcome later.
    const { refusal } = await waitUntilProcessed(
      submitted,
      fetchContribution,
    ).catch(() => submitted);
    if (!refusal) {
      onSent();
    }
    return refusal;
  }

  return (
    <SignClipRecorder
      kind="contribution"
      submitLabel={t('contributionRecorder.submit')}
      isSubmitDisabled={!consent}
      processClip={processClip}
    >
      <DiscardGuard isDirty />
      <Card padding="sm">
        <Toggle
          kind="checkbox"
          label={t('contributionRecorder.consent')}
          description={t('contributionRecorder.consentHint')}
          value={consent}
          onChange={setConsent}
        />
        <Toggle
          kind="checkbox"
          label={t('contributionRecorder.dictionaryConsent')}
          description={t('contributionRecorder.dictionaryConsentHint')}
          value={dictionaryConsent}
          onChange={setDictionaryConsent}
        />
      </Card>
    </SignClipRecorder>
  );
}
