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
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { Sheet } from '@/src/components/blocks/Sheet';

import { ChipGroup } from './ChipGroup';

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
  const anyOption = { value: undefined, label: t('providerFilters.any') };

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
          label={t('providerFilters.gender')}
          options={[
            anyOption,
            ...GENDERS.map((value) => ({ value, label: t(`gender.${value}`) })),
          ]}
          value={filters.gender}
          onChange={(gender) => onChange({ ...filters, gender })}
        />
        <ChipGroup
          label={t('providerFilters.signLanguage')}
          options={[
            anyOption,
            ...SIGN_LANGUAGES.map((value) => ({
              value,
              label: t(`signLanguage.${value}`),
            })),
          ]}
          value={filters.signLanguage}
          onChange={(signLanguage) => onChange({ ...filters, signLanguage })}
        />
        <ChipGroup
          label={t('providerFilters.spokenLanguage')}
          options={[
            anyOption,
            ...SPOKEN_LANGUAGES.map((value) => ({
              value,
              label: t(`spokenLanguage.${value}`),
            })),
          ]}
          value={filters.spokenLanguage}
          onChange={(spokenLanguage) =>
            onChange({ ...filters, spokenLanguage })
          }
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
