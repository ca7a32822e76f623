import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/atoms/Button';
import { Text } from '@/src/components/atoms/Text';
import { useAction } from '@/src/hooks/useAction';

import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  children,
  confirmLabel,
  isDestructive,
  onConfirm,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });

  function closeSheet(): void {
    confirmation.clearError();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      footer={
        <>
          <ErrorNotice error={confirmation.error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'emergency' : 'primary'}
            isLoading={confirmation.isPending}
            onPress={() => confirmation.run()}
          />
          <Button
            label={t('common.back')}
            variant="neutral"
            onPress={closeSheet}
          />
        </>
      }
    >
      {!!message && <Text color="secondaryText">{message}</Text>}
      {children}
    </Sheet>
  );
}
