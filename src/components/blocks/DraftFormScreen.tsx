import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { useAction } from '@/src/hooks/useAction';
import type { DraftForm } from '@/src/hooks/useDraftForm';

import { ErrorNotice } from './ErrorNotice';
import { Screen } from './Screen';

interface DraftFormScreenProps<Values extends FieldValues> {
  title: string;
  draftForm: DraftForm<Values>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
  onSave: (values: Values) => Promise<unknown>;
  /** Replaces going back after a save. */
  onLeave?: (values: Values) => void;
}

/** Shows a form with its restored draft and its errors. A save deletes the draft and leaves. */
export function DraftFormScreen<Values extends FieldValues>({
  title,
  draftForm: { form, isRestored, discardDraft, deleteDraft },
  submitLabel,
  isSubmitDisabled,
  headerActions,
  children,
  onSave,
  onLeave,
}: DraftFormScreenProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors } = useFormState({ control: form.control });
  const saving = useAction(
    form.handleSubmit(async (values) => {
      await onSave(values);
      deleteDraft();
      // The user may have gone back during a slow save.
      if (!navigation.isFocused()) {
        return;
      }
      if (onLeave) {
        onLeave(values);
      } else {
        navigation.goBack();
      }
    }),
  );
  return (
    <Screen
      title={title}
      headerActions={headerActions}
      footer={
        <>
          {/* The invalid field may be scrolled out of view. */}
          {Object.keys(errors).length > 0 && (
            <Notice tone="danger" message={t('errors.invalid_input')} />
          )}
          <ErrorNotice error={saving.error} />
          <Button
            label={submitLabel ?? t('common.save')}
            disabled={isSubmitDisabled}
            isLoading={saving.isPending}
            onPress={() => saving.run()}
          />
        </>
      }
    >
      {isRestored && (
        <Notice
          icon={Pencil}
          message={t('draft.restored')}
          action={
            <Button
              label={t('draft.discard')}
              variant="neutral"
              isCompact
              onPress={discardDraft}
            />
          }
        />
      )}
      {children}
    </Screen>
  );
}
