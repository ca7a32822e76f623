import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import wastebasket from '@iconify-icons/fluent-emoji-flat/wastebasket';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

import { deleteAccount, deleteData } from '@/src/api/erasure';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Notice } from '@/src/components/atoms/Notice';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { Illustration } from '@/src/components/blocks/Illustration';
import { Screen } from '@/src/components/blocks/Screen';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { ProviderErasureNotices } from './ProviderErasureNotices';
import { applyErasure } from './applyErasure';

const DATA_ITEMS = [
  'contributions',
  'personalSigns',
  'savedItems',
  'medicalCard',
  'conversation',
] as const;

const SCOPES = {
  data: {
    sendRequest: deleteData,
    removed: DATA_ITEMS,
    kept: ['profile', 'history'],
  },
  account: {
    sendRequest: deleteAccount,
    removed: ['profile', ...DATA_ITEMS, 'messages', 'documents', 'courses'],
    kept: ['payments', 'offers'],
  },
} as const;

const OUTCOMES = [
  { name: 'removed', icon: X, tone: 'danger' },
  { name: 'kept', icon: Check, tone: 'success' },
] as const;

/** Says what a deletion removes and keeps, and then asks for confirmation. */
export function ErasureScreen() {
  const { t } = useTranslation();
  const { scope } = useRouteParams<'Erasure'>();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t(`erasure.${scope}.title`)}
      footer={
        <>
          {!isOnline && (
            <Notice icon={WifiOff} message={t('erasure.offline')} />
          )}
          <Button
            variant="emergency"
            icon={Trash}
            label={t(`erasure.${scope}.submit`)}
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      {scope === 'account' ? (
        <>
          <ProviderErasureNotices />
          <Notice message={t('erasure.account.bookings')} />
        </>
      ) : (
        <Illustration emoji={wastebasket} />
      )}
      {OUTCOMES.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Text role="heading" variant="subheading" color={tone}>
            {t(`erasure.${name}`)}
          </Text>
          {SCOPES[scope][name].map((item) => (
            <Row key={item} gap="sm">
              <IconTile icon={icon} tone={tone} size={28} isRound />
              <Text>{t(`erasure.item.${item}`)}</Text>
            </Row>
          ))}
        </Card>
      ))}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`erasure.${scope}.question`)}
        message={t('erasure.irreversible')}
        confirmLabel={t('erasure.confirm')}
        isDestructive
        onConfirm={async () => applyErasure(await SCOPES[scope].sendRequest())}
      />
    </Screen>
  );
}
