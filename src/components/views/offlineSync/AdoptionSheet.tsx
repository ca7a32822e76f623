import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { fetchMedicalCard } from '@/src/api/emergency';
import { Button } from '@/src/components/atoms/Button';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Notice } from '@/src/components/atoms/Notice';
import { Text } from '@/src/components/atoms/Text';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Sheet } from '@/src/components/blocks/Sheet';
import { useAction } from '@/src/hooks/useAction';
import { useQuery } from '@/src/hooks/useQuery';
import {
  adoptGuestCard,
  discardGuestCard,
  useMedicalCardStore,
} from '@/src/store/medicalCardStore';
import { syncOfflineData } from '@/src/store/offlineSync';
import {
  adoptGuestPhrases,
  discardGuestPhrases,
  usePhrasesStore,
} from '@/src/store/phrasesStore';
import { useSessionStore } from '@/src/store/sessionStore';

/** Asks whether what was entered signed out belongs to the user. Closing it asks again at the next launch. */
export function AdoptionSheet() {
  const { t } = useTranslation();
  const userId = useSessionStore((state) => state.userId);
  const [isDismissed, setIsDismissed] = useState(false);
  const phraseCount = usePhrasesStore(
    ({ records }) => records.filter(({ ownerId }) => ownerId === null).length,
  );
  const guestCard = useMedicalCardStore(({ record }) =>
    record?.ownerId === null ? record.value : null,
  );
  const { data: account } = useQuery(
    guestCard && 'medical-card',
    fetchMedicalCard,
    {
      isCachedOffline: false,
    },
  );
  const decision = useAction(async (isAdopted: boolean) => {
    await Promise.all(
      isAdopted && userId
        ? [adoptGuestPhrases(userId), adoptGuestCard(userId, account?.card)]
        : [discardGuestPhrases(), discardGuestCard()],
    );
    void syncOfflineData();
  });
  // Adoption merges into the account's card, so the question waits for it.
  const isReady = guestCard ? account !== undefined : phraseCount > 0;

  return (
    <Sheet
      isOpen={isReady && !isDismissed}
      onClose={() => setIsDismissed(true)}
      title={t('adoption.title')}
      footer={
        <>
          <ErrorNotice error={decision.error} />
          <Button
            label={t('adoption.adopt')}
            onPress={() => decision.run(true)}
          />
          <Button
            label={t('adoption.discard')}
            variant="danger"
            onPress={() => decision.run(false)}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('adoption.message')}</Text>
      {guestCard && (
        <ListRow
          title={t('medicalCard.title')}
          subtitle={guestCard.details.fullName}
          leading={<IconTile icon={HeartPulse} tone="danger" />}
        />
      )}
      {phraseCount > 0 && (
        <ListRow
          title={t('adoption.phrases', { count: phraseCount })}
          leading={<IconTile icon={LayoutGrid} />}
        />
      )}
      {account?.card && (
        <Notice tone="brand" message={t('adoption.mergesCard')} />
      )}
    </Sheet>
  );
}
