import { useTranslation } from 'react-i18next';

import Pencil from 'lucide-react-native/icons/pencil';

import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';

/** Tells the user that a form opened with input that was never saved. */
export function DraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={Pencil}
      message={t('draft.restored')}
      action={
        <Button
          label={t('draft.discard')}
          variant="neutral"
          isCompact
          onPress={onDiscard}
        />
      }
    />
  );
}
