import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import {
  GENDERS,
  type ProviderFilters,
  SIGN_LANGUAGES,
  SPOKEN_LANGUAGES,
} from '@/src/api/providers';
import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { ChipGroup } from '@/src/components/blocks/ChipGroup';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { Sheet } from '@/src/components/blocks/Sheet';

export type Filters = Pick<
  ProviderFilters,
  'signLanguage' | 'spokenLanguage' | 'gender'
>;

export function countFilters(filters: Filters): number {
  return Object.values(filters).filter(Boolean).length;
}

interface FilterButtonProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** A header button, and the sheet in which it filters by language and gender. */
export function FilterButton({ filters, onChange }: FilterButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const filterCount = countFilters(filters);

  return (
    <>
      {filterCount > 0 ? (
        <Button
          isCompact
          variant="brand"
          icon={SlidersHorizontal}
          label={String(filterCount)}
          aria-label={`${t('providerFilters.title')} (${filterCount})`}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <IconButton
          icon={SlidersHorizontal}
          label={t('providerFilters.title')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('providerFilters.title')}
        footer={
          <Button
            label={t('providerFilters.apply')}
            onPress={() => setIsOpen(false)}
          />
        }
      >
        <ChipGroup
          kind="radio"
          label={t('providerFilters.gender')}
          values={[undefined, ...GENDERS]}
          selectedValues={[filters.gender]}
          getLabel={(value) =>
            t(value ? `gender.${value}` : 'providerFilters.any')
          }
          onPress={(gender) => onChange({ ...filters, gender })}
        />
        <ChipGroup
          kind="radio"
          label={t('providerFilters.signLanguage')}
          values={[undefined, ...SIGN_LANGUAGES]}
          selectedValues={[filters.signLanguage]}
          getLabel={(value) =>
            t(value ? `signLanguage.${value}` : 'providerFilters.any')
          }
          onPress={(signLanguage) => onChange({ ...filters, signLanguage })}
        />
        <ChipGroup
          kind="radio"
          label={t('providerFilters.spokenLanguage')}
          values={[undefined, ...SPOKEN_LANGUAGES]}
          selectedValues={[filters.spokenLanguage]}
          getLabel={(value) =>
            t(value ? `spokenLanguage.${value}` : 'providerFilters.any')
          }
          onPress={(spokenLanguage) => onChange({ ...filters, spokenLanguage })}
        />
      </Sheet>
    </>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      emoji={magnifyingGlass}
      title={t('providerFilters.empty')}
      action={{ label: t('providerFilters.clear'), onPress: onClear }}
    />
  );
}
