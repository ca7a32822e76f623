import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the user leaves a screen whose form `isDirty`. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) => setPendingAction(data.action));

  return (
    <ConfirmSheet
      isOpen={pendingAction !== undefined}
      onClose={() => setPendingAction(undefined)}
      title={t('discardGuard.title')}
      message={t('discardGuard.message')}
      confirmLabel={t('discardGuard.confirm')}
      isDestructive
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
    />
  );
}
