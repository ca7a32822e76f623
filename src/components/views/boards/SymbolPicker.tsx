import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Search from 'lucide-react-native/icons/search';

import { Emoji } from '@/src/components/atoms/Emoji';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { TextField } from '@/src/components/atoms/TextField';
import { Sheet } from '@/src/components/blocks/Sheet';
import { useWording } from '@/src/hooks/useWording';
import { BUNDLED_PHRASES, searchPhrases } from '@/src/locale/phrases';
import { SYMBOLS, type SymbolName } from '@/src/locale/phrases/symbols';
import { createStyles, radii, spacing } from '@/src/theme';

interface SymbolPickerProps {
  value: SymbolName;
  onChange: (symbol: SymbolName) => void;
}

/** Offers the bundled symbols, each named and found by a phrase that uses it. */
export function SymbolPicker({ value, onChange }: SymbolPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getUserWording } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const phrases = (
    isOpen ? searchPhrases(BUNDLED_PHRASES, searchText) : []
  ).filter(
    ({ symbol }, index, matches) =>
      matches.findIndex((match) => match.symbol === symbol) === index,
  );

  function closeSheet(): void {
    setIsOpen(false);
    setSearchText('');
  }

  return (
    <>
      <ListRow
        title={t('phraseEditor.symbol')}
        subtitle={t('phraseEditor.symbolHint')}
        leading={<Emoji emoji={SYMBOLS[value]} size={56} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('phraseEditor.symbol')}
      >
        <TextField
          label={t('common.search')}
          placeholder={t('common.search')}
          isLabelHidden
          icon={Search}
          value={searchText}
          onChangeText={setSearchText}
        />
        <Row
          role="radiogroup"
          aria-label={t('phraseEditor.symbol')}
          gap="xs"
          justify="center"
          wrap
        >
          {phrases.map((phrase) => (
            <Pressable
              key={phrase.symbol}
              role="radio"
              aria-label={getUserWording(phrase).label}
              aria-checked={phrase.symbol === value}
              onPress={() => {
                onChange(phrase.symbol);
                closeSheet();
              }}
              style={[
                styles.option,
                phrase.symbol === value && styles.selected,
              ]}
            >
              <Emoji emoji={SYMBOLS[phrase.symbol]} size={40} />
            </Pressable>
          ))}
        </Row>
        {phrases.length === 0 && (
          <Text color="secondaryText" align="center">
            {t('phraseEditor.noSymbols')}
          </Text>
        )}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.brandSurface,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
