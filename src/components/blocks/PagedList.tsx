import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FlashList } from '@shopify/flash-list';

import { Spinner } from '@/src/components/atoms/Spinner';
import { Column } from '@/src/components/atoms/Stack';
import { useAction } from '@/src/hooks/useAction';
import type { PagedQuery } from '@/src/hooks/usePagedQuery';
import { spacing } from '@/src/theme';

import { QueryState } from './QueryState';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
}

/** A server list with paging, pull to refresh and every state. Its Screen is not scrollable. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>) {
  const refresh = useAction(query.refresh);
  return (
    <Column grow gap="sm">
      {query.data === undefined && header}
      <QueryState query={query}>
        {(items) => (
          <FlashList
            // A FlashList that was emptied while hidden can fail to render its next rows.
            key={String(items.length === 0)}
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => (
              <View style={{ paddingBottom: spacing.xs }}>
                {renderItem(item)}
              </View>
            )}
            ListHeaderComponent={
              header ? (
                <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
                  {header}
                </Column>
              ) : null
            }
            ListEmptyComponent={empty}
            ListFooterComponent={
              query.hasMore && query.isFetching ? <Spinner /> : null
            }
            onEndReached={query.loadMore}
            refreshing={refresh.isPending}
            onRefresh={refresh.run}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          />
        )}
      </QueryState>
    </Column>
  );
}
