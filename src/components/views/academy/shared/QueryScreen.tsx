import type { ReactNode } from 'react';

import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import type { Query } from '@/src/hooks/useQuery';

interface QueryScreenProps<Data> {
  query: Query<Data>;
  /** Shown while the data is loading or has failed. */
  title: string;
  /** Renders its own Screen. */
  children: (data: Data) => ReactNode;
}

/** For a screen whose header, footer or state depends on the data of `query`. */
export function QueryScreen<Data>({
  query,
  title,
  children,
}: QueryScreenProps<Data>) {
  return query.data === undefined ? (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  ) : (
    children(query.data)
  );
}
