import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { Screen } from '@/src/components/blocks/Screen';
import { SyncStatus } from '@/src/components/blocks/SyncStatus';
import { useWording } from '@/src/hooks/useWording';
import { type Phrase, convertCustomPhrase } from '@/src/locale/phrases';
import { SYMBOLS } from '@/src/locale/phrases/symbols';
import { useSyncErrorStore } from '@/src/store/offlineSync';
import { movePhrase, usePhrasesStore } from '@/src/store/phrasesStore';
import { spacing } from '@/src/theme';

import { DeletePhraseSheet } from './DeletePhraseSheet';

interface PhraseRowProps {
  phrase: Phrase;
  index: number;
  isLast: boolean;
  onDelete: () => void;
}

function PhraseRow({ phrase, index, isLast, onDelete }: PhraseRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text } = useWording().getUserWording(phrase);
  return (
    <Card padding="sm" style={{ marginBottom: spacing.xs }}>
      <Row gap="sm">
        <Emoji emoji={SYMBOLS[phrase.symbol]} size={40} />
        <Text variant="label">{text}</Text>
      </Row>
      <Row gap="xs">
        <Row gap="xs" grow>
          <IconButton
            icon={ArrowUp}
            label={t('customPhrases.moveUp', { text })}
            disabled={index === 0}
            onPress={() => movePhrase(index, -1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('customPhrases.moveDown', { text })}
            disabled={isLast}
            onPress={() => movePhrase(index, 1)}
          />
        </Row>
        <IconButton
          icon={Pencil}
          label={t('customPhrases.edit', { text })}
          onPress={() =>
            navigation.navigate('PhraseEditor', { phraseId: phrase.id })
          }
        />
        <IconButton
          icon={Trash2}
          label={t('customPhrases.delete', { text })}
          variant="danger"
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

/** Reorders, edits and deletes the user's own phrases. */
export function CustomPhrasesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = usePhrasesStore((state) => state.records);
  const syncError = useSyncErrorStore((errors) => errors.phrases);
  const [phraseToDelete, setPhraseToDelete] = useState<Phrase>();

  return (
    <Screen
      title={t('boards.category.custom')}
      isScrollable={false}
      footer={
        <Button
          label={t('boards.addOwn')}
          icon={Plus}
          onPress={() => navigation.navigate('PhraseEditor', {})}
        />
      }
    >
      {records.length === 0 ? (
        <EmptyState emoji={speechBalloon} title={t('boards.empty')} />
      ) : (
        <>
          <SyncStatus records={records} error={syncError} />
          <FlashList
            data={records.map(({ value }) => convertCustomPhrase(value))}
            keyExtractor={(phrase) => phrase.id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item, index }) => (
              <PhraseRow
                phrase={item}
                index={index}
                isLast={index === records.length - 1}
                onDelete={() => setPhraseToDelete(item)}
              />
            )}
          />
        </>
      )}
      {phraseToDelete && (
        <DeletePhraseSheet
          phrase={phraseToDelete}
          onClose={() => setPhraseToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
