import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';

import {
  type Contribution,
  deleteContribution,
  setDictionaryConsent,
} from '@/src/api/contributions';
import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { Text } from '@/src/components/atoms/Text';
import { Toggle } from '@/src/components/atoms/Toggle';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Sheet } from '@/src/components/blocks/Sheet';
import { useAction } from '@/src/hooks/useAction';
import type { TranslationKey } from '@/src/locale/i18n';
import { getSignTexts } from '@/src/locale/signText';
import { showToast } from '@/src/store/toastStore';

const TONES = {
  processing: 'brand',
  uploaded: 'accent',
  accepted: 'success',
  rejected: 'danger',
} as const;

function getExplanationKey({
  status,
  refusal,
  rejectionReason,
}: Contribution): TranslationKey {
  if (refusal) {
    return `clipRefusal.${refusal}`;
  }
  return status === 'rejected'
    ? `rejectionReason.${rejectionReason ?? 'unclear'}`
    : `contributions.${status}`;
}

interface ContributionSheetProps {
  contribution: Contribution;
  isReadOnly: boolean;
  onChange: () => Promise<unknown>;
  onClose: () => void;
}

export function ContributionSheet({
  contribution,
  isReadOnly,
  onChange,
  onClose,
}: ContributionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, sign, status } = contribution;
  // The question replaces this sheet's content, because iOS presents one modal at a time.
  const [isConfirming, setIsConfirming] = useState(false);
  const consentChange = useAction(async (dictionaryConsent: boolean) => {
    await setDictionaryConsent(id, dictionaryConsent);
    await onChange();
  });
  const deletion = useAction(async () => {
    await deleteContribution(id);
    onClose();
    showToast(t('contributions.deleted'));
    await onChange();
  });

  function recordAgain(): void {
    onClose();
    navigation.navigate('ContributionRecorder', { signId: sign.id });
  }

  return (
    <Sheet isOpen onClose={onClose} title={getSignTexts(sign).title}>
      {isConfirming ? (
        <>
          <Text>{t('contributions.deleteQuestion')}</Text>
          <ErrorNotice error={deletion.error} />
          <Button
            variant="emergency"
            label={t('contributions.confirmDelete')}
            isLoading={deletion.isPending}
            onPress={() => deletion.run()}
          />
          <Button
            variant="neutral"
            label={t('common.back')}
            onPress={() => setIsConfirming(false)}
          />
        </>
      ) : (
        <>
          <Notice
            tone={TONES[status]}
            message={t(getExplanationKey(contribution))}
          />
          {status === 'rejected' ? (
            <Button
              icon={Video}
              label={t('contributions.recordAgain')}
              disabled={isReadOnly}
              onPress={recordAgain}
            />
          ) : (
            <Toggle
              kind="switch"
              label={t('contributionRecorder.dictionaryConsent')}
              description={t('contributionRecorder.dictionaryConsentHint')}
              value={contribution.dictionaryConsent}
              disabled={isReadOnly || consentChange.isPending}
              onChange={consentChange.run}
            />
          )}
          <ErrorNotice error={consentChange.error} />
          <Button
            variant="danger"
            icon={Trash}
            label={t('common.delete')}
            disabled={isReadOnly}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
    </Sheet>
  );
}
