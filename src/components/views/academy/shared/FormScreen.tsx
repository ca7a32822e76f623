import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { DraftNotice } from '@/src/components/blocks/DraftNotice';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Screen } from '@/src/components/blocks/Screen';
import { useAction } from '@/src/hooks/useAction';

import type { DraftForm } from './useDraftForm';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  draftForm: DraftForm<Values>;
  submitLabel?: string;
  headerActions?: ReactNode;
  children: ReactNode;
  onSave: (values: Values) => Promise<unknown>;
}

export function FormScreen<Values extends FieldValues>({
  title,
  draftForm,
  submitLabel,
  headerActions,
  children,
  onSave,
}: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: draftForm.form.control });
  const saving = useAction(() => draftForm.submit(onSave));
  return (
    <Screen
      title={title}
      headerActions={headerActions}
      footer={
        <>
          {/* The invalid field may be scrolled out of view. */}
          {Object.keys(errors).length > 0 && (
            <Notice tone="danger" message={t('builder.invalidForm')} />
          )}
          <ErrorNotice error={saving.error} />
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={saving.isPending}
            onPress={() => saving.run()}
          />
        </>
      }
    >
      {draftForm.isRestored && (
        <DraftNotice onDiscard={draftForm.discardDraft} />
      )}
      {children}
    </Screen>
  );
}
