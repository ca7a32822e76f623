import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { AnyObjectSchema } from 'yup';

import { type DraftForm, useDraftForm } from '@/src/hooks/useDraftForm';
import { readDraft, writeDraft } from '@/src/store/draftStore';

/** A form whose draft is in the draft store under `key`. `createValues` runs once. */
export function useKeyedForm<Values extends FieldValues>(
  key: string,
  createValues: () => Values,
  schema: AnyObjectSchema,
): DraftForm<Values> {
  const [savedValues] = useState(createValues);
  return useDraftForm({
    savedValues,
    schema,
    readDraft: () => readDraft<Values>(key),
    writeDraft: (draft) => writeDraft(key, draft),
  });
}
