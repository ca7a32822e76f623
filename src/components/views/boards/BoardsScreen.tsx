import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/src/components/atoms/IconButton';
import { TextField } from '@/src/components/atoms/TextField';
import { PhraseBoard } from '@/src/components/blocks/PhraseBoard';
import { QuickReplyBar } from '@/src/components/blocks/QuickReplyBar';
import { Screen } from '@/src/components/blocks/Screen';
import { WordingSheet } from '@/src/components/blocks/WordingSheet';
import { useSpeech } from '@/src/hooks/useSpeech';
import { useWording } from '@/src/hooks/useWording';
import {
  BUNDLED_PHRASES,
  type Phrase,
  QUICK_REPLIES,
  convertCustomPhrase,
} from '@/src/locale/phrases';
import { usePhrasesStore } from '@/src/store/phrasesStore';

import { PhrasePanel } from './PhrasePanel';

const MIN_THREE_ACTION_WIDTH = 360;

/** Looks the phrase up on each render, so that an edit or a deletion reaches the panel. */
function usePhrase(id: string | undefined): Phrase | undefined {
  const record = usePhrasesStore((state) =>
    state.records.find(({ value }) => value.id === id),
  );
  return record
    ? convertCustomPhrase(record.value)
    : [...BUNDLED_PHRASES, ...Object.values(QUICK_REPLIES)].find(
        (phrase) => phrase.id === id,
      );
}

export function BoardsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const speech = useSpeech();
  const { getPartnerWording } = useWording();
  const [selectedId, setSelectedId] = useState<string>();
  const [searchText, setSearchText] = useState<string>();
  const [isWordingOpen, setIsWordingOpen] = useState(false);
  const selectedPhrase = usePhrase(selectedId);
  const isSearchOpen = searchText !== undefined;

  function speakPhrase(phrase: Phrase): void {
    const { text, spokenText } = getPartnerWording(phrase);
    speech.speak(text, { spokenText });
    setSelectedId(phrase.id);
    Keyboard.dismiss();
  }

  return (
    <Screen
      title={t('boards.title')}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            icon={isSearchOpen ? X : Search}
            label={t(isSearchOpen ? 'boards.closeSearch' : 'common.search')}
            onPress={() => setSearchText(isSearchOpen ? undefined : '')}
          />
          <IconButton
            icon={Settings2}
            label={t('wording.title')}
            onPress={() => setIsWordingOpen(true)}
          />
          {width >= MIN_THREE_ACTION_WIDTH && (
            <IconButton
              icon={Plus}
              label={t('phraseEditor.addTitle')}
              onPress={() => navigation.navigate('PhraseEditor', {})}
            />
          )}
        </>
      }
      footer={<QuickReplyBar onSelect={speakPhrase} />}
    >
      {isSearchOpen && (
        <TextField
          label={t('boards.search')}
          placeholder={t('boards.search')}
          isLabelHidden
          icon={Search}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          maxLength={100}
          value={searchText}
          onChangeText={setSearchText}
          onFocus={() => setSelectedId(undefined)}
        />
      )}
      {/* While the user types a search, the keyboard and the results need the panel's space. */}
      {(!isSearchOpen || selectedPhrase) && (
        <PhrasePanel
          phrase={selectedPhrase}
          speech={speech}
          onSpeak={speakPhrase}
        />
      )}
      <PhraseBoard
        searchText={searchText}
        selectedId={selectedId}
        onSelect={speakPhrase}
      />
      <WordingSheet
        isOpen={isWordingOpen}
        onClose={() => setIsWordingOpen(false)}
      />
    </Screen>
  );
}
