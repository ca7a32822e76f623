import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import locked from '@iconify-icons/fluent-emoji-flat/locked';
import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { isAccessError } from '@/src/api/errors';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import { Skeleton } from '@/src/components/atoms/Skeleton';
import { Column } from '@/src/components/atoms/Stack';
import type { Query } from '@/src/hooks/useQuery';
import { getErrorMessage } from '@/src/locale/errorMessages';

import { EmptyState } from './EmptyState';

const SKELETON_HEIGHT = 84;

interface QueryStateProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and read-only states around the data of `query`. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return (
      <>
        {query.isReadOnly && (
          <Notice
            icon={WifiOff}
            message={t('common.readOnly')}
            action={
              <IconButton
                icon={RotateCw}
                variant="link"
                label={t('common.retry')}
                onPress={query.refresh}
              />
            }
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (isAccessError(query.error)) {
    return <EmptyState emoji={locked} title={getErrorMessage(query.error)} />;
  }
  if (query.error !== undefined) {
    return (
      <EmptyState
        emoji={satelliteAntenna}
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common.retry'),
          icon: RotateCw,
          isLoading: query.isFetching,
          onPress: query.refresh,
        }}
      />
    );
  }
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="sm"
    >
      <Skeleton height={SKELETON_HEIGHT} />
      <Skeleton height={SKELETON_HEIGHT} />
      <Skeleton height={SKELETON_HEIGHT} />
    </Column>
  );
}
