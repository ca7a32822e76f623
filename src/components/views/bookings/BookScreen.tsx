import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Search from 'lucide-react-native/icons/search';

import { Notice } from '@/src/components/atoms/Notice';
import { TextField } from '@/src/components/atoms/TextField';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { ProviderCard } from '@/src/components/blocks/ProviderCard';
import { Screen } from '@/src/components/blocks/Screen';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useOffers } from '@/src/hooks/useOffers';

import {
  FilterButton,
  type Filters,
  NoMatches,
  countFilters,
} from './InterpreterFilters';
import { ModePicker, SERVICE_TYPES, type ScheduledMode } from './ModePicker';
import { useInterpreters } from './useInterpreters';

export function BookScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDiscount = useOffers().data?.hasDiscount;
  const [mode, setMode] = useState<ScheduledMode>('remote');
  const [filters, setFilters] = useState<Filters>({});
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useInterpreters({
    ...filters,
    serviceType: SERVICE_TYPES[mode],
    search: search || undefined,
  });

  function clearFilters(): void {
    setFilters({});
    setSearchText('');
  }

  return (
    <Screen
      title={t('book.title')}
      isScrollable={false}
      headerActions={<FilterButton filters={filters} onChange={setFilters} />}
    >
      <TextField
        isLabelHidden
        icon={Search}
        label={t('book.search')}
        placeholder={t('book.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={60}
        returnKeyType="search"
        autoCorrect={false}
      />
      <ModePicker value={mode} onChange={setMode} />
      <PagedList
        query={query}
        header={
          hasDiscount && (
            <Notice icon={BadgePercent} message={t('book.discount')} />
          )
        }
        renderItem={(provider) => (
          <ProviderCard
            provider={provider}
            serviceType={SERVICE_TYPES[mode]}
            onPress={() =>
              navigation.navigate('BookProvider', {
                providerId: provider.id,
                mode,
              })
            }
          />
        )}
        empty={
          search || countFilters(filters) > 0 ? (
            <NoMatches onClear={clearFilters} />
          ) : (
            <EmptyState
              emoji={spiralCalendar}
              title={t('book.empty')}
              message={t('book.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
