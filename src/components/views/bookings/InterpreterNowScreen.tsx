import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Siren from 'lucide-react-native/icons/siren';

import type { Provider } from '@/src/api/providers';
import { Notice } from '@/src/components/atoms/Notice';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { ProviderCard } from '@/src/components/blocks/ProviderCard';
import { Screen } from '@/src/components/blocks/Screen';
import { useOffers } from '@/src/hooks/useOffers';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { CallSheet } from './CallSheet';
import {
  FilterButton,
  type Filters,
  NoMatches,
  countFilters,
} from './InterpreterFilters';
import { UnpaidCallNotice } from './UnpaidCallNotice';
import { useInterpreters } from './useInterpreters';

export function InterpreterNowScreen() {
  const isEmergency = useRouteParams<'InterpreterNow'>()?.isEmergency ?? false;
  return (
    <InterpreterList key={String(isEmergency)} isEmergency={isEmergency} />
  );
}

function InterpreterList({ isEmergency }: { isEmergency: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minutesLeft = useOffers().data?.emergencyMinutesLeft;
  const [filters, setFilters] = useState<Filters>({});
  const query = useInterpreters({
    ...filters,
    serviceType: 'instant',
    available: true,
    emergency: isEmergency || undefined,
  });
  // The selection is a copy, because paying makes the provider busy and drops them from the list.
  const [selected, setSelected] = useState<Provider>();
  const [isPreselecting, setIsPreselecting] = useState(isEmergency);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);

  if (isPreselecting && !selected && !query.isReadOnly && !query.isFetching) {
    const candidate = query.data?.find(({ id }) => !skippedIds.includes(id));
    if (candidate) {
      setSelected(candidate);
    }
  }

  function selectProvider(provider: Provider | undefined): void {
    setIsPreselecting(false);
    setSelected(provider);
  }

  function skipProvider({ id }: Provider): void {
    void query.refresh();
    if (isPreselecting) {
      setSkippedIds([...skippedIds, id]);
      setSelected(undefined);
    }
  }

  function renderEmptyState() {
    if (countFilters(filters) > 0) {
      return <NoMatches onClear={() => setFilters({})} />;
    }
    return isEmergency ? (
      <EmptyState
        emoji={hourglass}
        title={t('emergencyCall.empty')}
        message={t('emergencyCall.emptyHint')}
        action={{
          label: t('emergencyCall.showAll'),
          onPress: () =>
            navigation.navigate('InterpreterNow', { isEmergency: false }),
        }}
      />
    ) : (
      <EmptyState
        emoji={hourglass}
        title={t('interpreterNow.empty')}
        message={t('interpreterNow.emptyHint')}
        action={{
          label: t('book.title'),
          icon: CalendarDays,
          variant: 'primary',
          onPress: () => navigation.navigate('Book'),
        }}
      />
    );
  }

  return (
    <Screen
      title={t(isEmergency ? 'emergencyCall.title' : 'interpreterNow.title')}
      isScrollable={false}
      headerActions={<FilterButton filters={filters} onChange={setFilters} />}
    >
      <UnpaidCallNotice isHidden={selected !== undefined} />
      {isEmergency && minutesLeft !== undefined && (
        <Notice
          tone="brand"
          icon={Siren}
          message={t('emergencyCall.minutesLeft', { count: minutesLeft })}
        />
      )}
      <PagedList
        query={query}
        empty={renderEmptyState()}
        renderItem={(provider) => (
          <ProviderCard
            provider={provider}
            serviceType="instant"
            isSelected={provider.id === selected?.id}
            onPress={
              query.isReadOnly ? undefined : () => selectProvider(provider)
            }
          />
        )}
      />
      {selected && (
        <CallSheet
          key={selected.id}
          provider={selected}
          isEmergency={isEmergency}
          onUnavailable={() => skipProvider(selected)}
          onClose={() => selectProvider(undefined)}
          onPaid={(bookingId, consentsToRecording) => {
            selectProvider(undefined);
            navigation.navigate('Ring', { bookingId, consentsToRecording });
          }}
        />
      )}
    </Screen>
  );
}
