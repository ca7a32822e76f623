import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/** Calls `storeDraft` with a form's values after each change, or with undefined when they equal `savedValues`. */
export function useFormDraft<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  savedValues: Values,
  storeDraft: (draft: Values | undefined) => void,
): void {
  const handleChange = useEffectEvent((values: Values) => {
    const isChanged = Object.entries(savedValues).some(
      ([name, savedValue]) => values[name] !== savedValue,
    );
    storeDraft(isChanged ? { ...values } : undefined);
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) =>
          type === 'change' && handleChange(values),
      }),
    [subscribe],
  );
}
