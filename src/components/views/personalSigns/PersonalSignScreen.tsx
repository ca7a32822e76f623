import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import {
  type PersonalSign,
  deletePersonalSign,
  fetchPersonalSign,
  renamePersonalSign,
} from '@/src/api/personalSigns';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Text } from '@/src/components/atoms/Text';
import { ButtonRow } from '@/src/components/blocks/ButtonRow';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { Sheet } from '@/src/components/blocks/Sheet';
import { FigurePlayer } from '@/src/components/blocks/signFigure/FigurePlayer';
import { useAction } from '@/src/hooks/useAction';
import { useQuery } from '@/src/hooks/useQuery';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { showToast } from '@/src/store/toastStore';

import { SignTextField, useSignTextForm } from './SignTextForm';

export function PersonalSignScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signId } = useRouteParams<'PersonalSign'>();
  // A person's movement is not stored in the phone's plain-text cache.
  const query = useQuery(
    `personal-signs/${signId}`,
    () => fetchPersonalSign(signId),
    { isCachedOffline: false },
  );
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function deleteSign(): Promise<void> {
    await deletePersonalSign(signId);
    showToast(t('personalSigns.deleted'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('personalSigns.title')}
      footer={
        query.data && (
          <ButtonRow>
            <Button
              grow
              variant="outline"
              icon={Pencil}
              label={t('common.edit')}
              disabled={query.isReadOnly}
              onPress={() => setOpenSheet('rename')}
            />
            <Button
              grow
              variant="danger"
              icon={Trash}
              label={t('common.delete')}
              disabled={query.isReadOnly}
              onPress={() => setOpenSheet('delete')}
            />
          </ButtonRow>
        )
      }
    >
      <QueryState query={query}>
        {(sign) => (
          <>
            <Card tint="accentSurface" gap="xxs">
              <Text role="heading" variant="title">
                {sign.text}
              </Text>
              <Text variant="caption" color="secondaryText">
                {t('personalSigns.private')}
              </Text>
            </Card>
            {sign.takes[0]?.keyframes && (
              <FigurePlayer
                keyframes={sign.takes[0].keyframes}
                label={sign.text}
              />
            )}
            <RenameSheet
              sign={sign}
              isOpen={openSheet === 'rename'}
              onClose={closeSheet}
              onRenamed={query.refresh}
            />
          </>
        )}
      </QueryState>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('personalSigns.deleteTitle')}
        message={t('personalSigns.deleteMessage')}
        confirmLabel={t('contributions.confirmDelete')}
        isDestructive
        onConfirm={deleteSign}
      />
    </Screen>
  );
}

interface RenameSheetProps {
  sign: PersonalSign;
  isOpen: boolean;
  onClose: () => void;
  onRenamed: () => Promise<unknown>;
}

/** It stays mounted while closed, so closing it keeps what was typed. */
function RenameSheet({ sign, isOpen, onClose, onRenamed }: RenameSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSignTextForm(sign.text);
  const submission = useAction(
    handleSubmit(async ({ text }) => {
      await renamePersonalSign(sign.id, text);
      await onRenamed();
      onClose();
    }),
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('common.edit')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={submission.isPending}
          onPress={() => submission.run()}
        />
      }
    >
      <SignTextField control={control} />
      <ErrorNotice error={submission.error} />
    </Sheet>
  );
}
