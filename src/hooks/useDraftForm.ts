import { useEffect, useEffectEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';

import { yupResolver } from '@hookform/resolvers/yup';
import type { AnyObjectSchema } from 'yup';

interface DraftFormOptions<Values> {
  /** Must be JSON. While there is no draft, the form follows changes to them. */
  savedValues: Values;
  schema: AnyObjectSchema;
  readDraft: () => Values | undefined;
  /** Receives undefined to delete the draft. */
  writeDraft: (draft: Values | undefined) => void;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** True when the form opened on values that an earlier visit left unsaved. */
  isRestored: boolean;
  discardDraft: () => void;
  deleteDraft: () => void;
}

/** A form whose values are stored as a draft for as long as they differ from `savedValues`. */
export function useDraftForm<Values extends FieldValues>({
  savedValues,
  schema,
  readDraft,
  writeDraft,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const [restoredDraft, setRestoredDraft] = useState(readDraft);
  const form = useForm<Values>({
    defaultValues: (restoredDraft ?? savedValues) as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values>,
  });
  const savedJson = JSON.stringify(savedValues);

  // Parsing copies the values, which react-hook-form mutates later.
  const storeValues = useEffectEvent((json: string) =>
    writeDraft(json === savedJson ? undefined : JSON.parse(json)),
  );
  useEffect(() => {
    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      // Also fires without a change, which must not bring back a deleted draft.
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json !== previousJson) {
          previousJson = json;
          storeValues(json);
        }
      },
    });
  }, [form]);

  const followSavedValues = useEffectEvent((json: string) => {
    if (!readDraft() && json !== JSON.stringify(form.getValues())) {
      form.reset(savedValues);
    }
  });
  useEffect(() => followSavedValues(savedJson), [savedJson]);

  return {
    form,
    isRestored: restoredDraft !== undefined,
    discardDraft() {
      form.reset(savedValues);
      writeDraft(undefined);
      setRestoredDraft(undefined);
    },
    deleteDraft: () => writeDraft(undefined),
  };
}
