import { useState } from 'react';

import { readDraft, writeDraft } from '@/src/store/draftStore';

/** State that is kept on the phone under `key` until it is set back to undefined. */
export function useDraft<Value>(
  key: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const [value, setValue] = useState(() => readDraft<Value>(key));
  return [
    value,
    (newValue) => {
      setValue(newValue);
      writeDraft(key, newValue);
    },
  ];
}
