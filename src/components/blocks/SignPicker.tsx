import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { SignFilter, SignSummary } from '@/src/api/signs';
import { Button } from '@/src/components/atoms/Button';
import { Column } from '@/src/components/atoms/Stack';
import { useSigns } from '@/src/hooks/useSigns';

import { QueryState } from './QueryState';
import { Sheet } from './Sheet';
import { SignRow } from './SignRow';
import { NoSignFound, SignSearchField } from './SignSearch';

interface SignPickerProps {
  isOpen: boolean;
  onClose: () => void;
  /** The sheet closes itself first. */
  onSelect: (sign: SignSummary) => void;
  /** Defaults to the signs that recognition knows. */
  scope?: SignFilter['scope'];
}

export function SignPicker({
  isOpen,
  onClose,
  onSelect,
  scope,
}: SignPickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('signPicker.title')}>
      <SignOptions
        scope={scope}
        onSelect={(sign) => {
          onClose();
          onSelect(sign);
        }}
      />
    </Sheet>
  );
}

function SignOptions({
  scope,
  onSelect,
}: Pick<SignPickerProps, 'scope' | 'onSelect'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useSigns({ scope, search });
  const { height } = useWindowDimensions();
  return (
    // A constant height keeps the search field still while the results change.
    <Column gap="xs" style={{ minHeight: height }}>
      <SignSearchField value={search} onChangeText={setSearch} />
      <QueryState query={query}>
        {(signs) => (
          <Column gap="xs">
            {signs.length === 0 && <NoSignFound />}
            {signs.map((sign) => (
              <SignRow
                key={sign.id}
                sign={sign}
                onPress={() => onSelect(sign)}
              />
            ))}
            {query.hasMore && (
              <Button
                variant="link"
                label={t('signPicker.more')}
                isLoading={query.isFetching}
                onPress={query.loadMore}
              />
            )}
          </Column>
        )}
      </QueryState>
    </Column>
  );
}
