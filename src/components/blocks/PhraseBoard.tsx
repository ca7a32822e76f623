import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/src/components/atoms/Button';
import {
  BUNDLED_BOARDS,
  BUNDLED_PHRASES,
  type Phrase,
  QUICK_REPLIES,
  convertCustomPhrase,
  searchPhrases,
} from '@/src/locale/phrases';
import { useBoardsStore } from '@/src/store/boardsStore';
import { usePhrasesStore } from '@/src/store/phrasesStore';
import { spacing } from '@/src/theme';

import { BoardChips } from './BoardChips';
import { ButtonRow } from './ButtonRow';
import { EmptyState } from './EmptyState';
import { PhraseGrid } from './PhraseGrid';

const MAX_SEARCH_RESULT_COUNT = 30;

interface PhraseBoardProps {
  /** When it is not blank, the matches of every board replace the open board. */
  searchText?: string;
  selectedId?: string;
  onSelect: (phrase: Phrase) => void;
}

/** The board chips and the open board's tiles: the bundled phrases, then the user's own. */
export function PhraseBoard({
  searchText = '',
  selectedId,
  onSelect,
}: PhraseBoardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const category = useBoardsStore((state) => state.category);
  const records = usePhrasesStore((state) => state.records);
  const scrollView = useRef<ScrollView>(null);
  const isSearching = searchText.trim() !== '';
  const customPhrases = records
    .map(({ value }) => value)
    .filter(
      ({ boardCategory }) =>
        isSearching || category === 'custom' || boardCategory === category,
    )
    .map(convertCustomPhrase);
  const phrases = isSearching
    ? searchPhrases(
        [...customPhrases, ...BUNDLED_PHRASES, ...Object.values(QUICK_REPLIES)],
        searchText,
      ).slice(0, MAX_SEARCH_RESULT_COUNT)
    : [...BUNDLED_BOARDS[category], ...customPhrases];
  const addAction = {
    label: t('boards.addOwn'),
    icon: Plus,
    onPress: () =>
      navigation.navigate('PhraseEditor', { initialText: searchText.trim() }),
  };

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [category, searchText]);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, gap: spacing.sm }}
    >
      {!isSearching && (
        <BoardChips
          value={category}
          onChange={(value) => useBoardsStore.setState({ category: value })}
        />
      )}
      {!isSearching && category === 'custom' && (
        <ButtonRow>
          <Button {...addAction} variant="outline" isCompact grow />
          {phrases.length > 0 && (
            <Button
              label={t('boards.manage')}
              icon={Pencil}
              variant="neutral"
              isCompact
              grow
              onPress={() => navigation.navigate('CustomPhrases')}
            />
          )}
        </ButtonRow>
      )}
      {phrases.length > 0 ? (
        <PhraseGrid
          phrases={phrases}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      ) : (
        <EmptyState
          emoji={isSearching ? magnifyingGlass : speechBalloon}
          title={t(isSearching ? 'boards.noResults' : 'boards.empty')}
          action={isSearching ? addAction : undefined}
        />
      )}
    </ScrollView>
  );
}
