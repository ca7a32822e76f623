import { useTranslation } from 'react-i18next';

import { Emoji } from '@/src/components/atoms/Emoji';
import { ListRow } from '@/src/components/atoms/ListRow';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { useWording } from '@/src/hooks/useWording';
import type { Phrase } from '@/src/locale/phrases';
import { SYMBOLS } from '@/src/locale/phrases/symbols';
import { deletePhrase } from '@/src/store/phrasesStore';

interface DeletePhraseSheetProps {
  phrase: Phrase;
  onClose: () => void;
}

export function DeletePhraseSheet({ phrase, onClose }: DeletePhraseSheetProps) {
  const { t } = useTranslation();
  const { getUserWording } = useWording();
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('customPhrases.deleteTitle')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => deletePhrase(phrase.id)}
    >
      <ListRow
        title={getUserWording(phrase).text}
        leading={<Emoji emoji={SYMBOLS[phrase.symbol]} size={40} />}
      />
    </ConfirmSheet>
  );
}
