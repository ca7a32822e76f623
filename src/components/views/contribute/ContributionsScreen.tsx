import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import heartHands from '@iconify-icons/fluent-emoji-flat/heart-hands';
import { StackActions, useNavigation } from '@react-navigation/native';

import { fetchContributions } from '@/src/api/contributions';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { SignRow } from '@/src/components/blocks/SignRow';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';
import { formatDate } from '@/src/locale/format';

import { ContributionSheet } from './ContributionSheet';
import { ContributionStatusBadge } from './ContributionStatusBadge';

export function ContributionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const query = usePagedQuery('contributions', fetchContributions);
  const [selectedId, setSelectedId] = useState<string>();
  const selected = query.data?.find(({ id }) => id === selectedId);
  useSocketEvent('contribution:update', query.refresh);

  return (
    <Screen title={t('contributions.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={({ id, sign, status, createdAt }) => (
          <SignRow
            sign={sign}
            subtitle={
              isTextLarge
                ? t(`contributionStatus.${status}`)
                : formatDate(createdAt, 'd MMMM')
            }
            trailing={
              isTextLarge ? undefined : (
                <ContributionStatusBadge status={status} />
              )
            }
            onPress={() => setSelectedId(id)}
          />
        )}
        empty={
          <EmptyState
            emoji={heartHands}
            title={t('contributions.emptyTitle')}
            message={t('contributions.emptyMessage')}
            action={{
              label: t('contribute.record'),
              onPress: () =>
                navigation.dispatch(StackActions.popTo('Contribute')),
            }}
          />
        }
      />
      {selected && (
        <ContributionSheet
          contribution={selected}
          isReadOnly={query.isReadOnly}
          onChange={query.refresh}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}
