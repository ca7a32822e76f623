import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';

import { yupResolver } from '@hookform/resolvers/yup';
import type { AnyObjectSchema } from 'yup';

import { deleteDraft, readDraft, writeDraft } from '@/src/store/draftStore';

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** True when the form opened on values that an earlier visit left unsaved. */
  isRestored: boolean;
  discardDraft: () => void;
  /** Validates, calls `save`, and deletes the draft once that resolves. */
  submit: (save: (values: Values) => Promise<unknown>) => Promise<void>;
}

/** A form that stores each change on the phone under `key`. Its values must be JSON. */
export function useDraftForm<Values extends FieldValues>(
  key: string,
  createInitialValues: () => Values,
  schema: AnyObjectSchema,
): DraftForm<Values> {
  const [draft, setDraft] = useState(() => readDraft<Values>(key));
  const [initialValues] = useState(createInitialValues);
  const form = useForm<Values>({
    defaultValues: (draft ?? initialValues) as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // The copy keeps react-hook-form's later mutations out of the store.
          const json = JSON.stringify(values);
          if (json === JSON.stringify(initialValues)) {
            deleteDraft(key);
          } else {
            writeDraft(key, JSON.parse(json));
          }
        },
      }),
    [form, key, initialValues],
  );

  return {
    form,
    isRestored: draft !== undefined,
    discardDraft() {
      form.reset(initialValues);
      deleteDraft(key);
      setDraft(undefined);
    },
    async submit(save) {
      let isSaved = false;
      await form.handleSubmit(async (values) => {
        await save(values);
        isSaved = true;
      })();
      if (isSaved) {
        deleteDraft(key);
      }
    },
  };
}
