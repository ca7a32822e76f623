import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import bookmark from '@iconify-icons/fluent-emoji-flat/bookmark';
import { StackActions, useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';

import {
  type SavedItem,
  deleteSavedItem,
  fetchSavedItems,
} from '@/src/api/savedItems';
import { Badge } from '@/src/components/atoms/Badge';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { SpeechFeedback } from '@/src/components/blocks/SpeechFeedback';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSpeech } from '@/src/hooks/useSpeech';
import { formatDate } from '@/src/locale/format';

const KIND_BADGES = {
  translation: { icon: Hand, tone: 'brand' },
  phrase: { icon: LayoutGrid, tone: 'accent' },
  lesson: { icon: GraduationCap, tone: 'success' },
} as const;

export function SavedList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery('saved-items', fetchSavedItems);
  const speech = useSpeech();
  const [spokenItemId, setSpokenItemId] = useState<string>();
  const [itemToRemove, setItemToRemove] = useState<SavedItem>();

  function renderAction({ id, kind, refId, text }: SavedItem) {
    return kind === 'lesson' && refId ? (
      <Button
        variant="outline"
        isCompact
        icon={Play}
        label={t('saved.openLesson')}
        onPress={() => navigation.navigate('Lesson', { lessonId: refId })}
      />
    ) : (
      <Button
        variant="outline"
        isCompact
        icon={Volume2}
        label={t('saved.speak')}
        onPress={() => {
          setSpokenItemId(id);
          speech.speak(text);
        }}
      />
    );
  }

  function renderItem(item: SavedItem) {
    return (
      <Card>
        <Row gap="xs" justify="space-between" wrap>
          <Badge {...KIND_BADGES[item.kind]} label={t(`saved.${item.kind}`)} />
          <Text variant="caption" color="secondaryText">
            {formatDate(item.createdAt, 'd MMMM yyyy')}
          </Text>
        </Row>
        <Text variant="subheading">{item.text}</Text>
        <Row gap="xs">
          <Row grow gap="xs" wrap>
            {renderAction(item)}
            {item.id === spokenItemId && <SpeechFeedback speech={speech} />}
          </Row>
          <IconButton
            icon={Trash}
            label={t('saved.remove')}
            disabled={query.isReadOnly}
            onPress={() => setItemToRemove(item)}
          />
        </Row>
      </Card>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={
          <EmptyState
            emoji={bookmark}
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
            action={{
              label: t('saved.emptyAction'),
              icon: Hand,
              onPress: () =>
                navigation.dispatch(
                  StackActions.popTo('Tabs', { screen: 'Translate' }),
                ),
            }}
          />
        }
      />
      {itemToRemove && (
        <ConfirmSheet
          isOpen
          onClose={() => setItemToRemove(undefined)}
          title={t('saved.removeTitle')}
          message={itemToRemove.text}
          confirmLabel={t('saved.remove')}
          isDestructive
          onConfirm={async () => {
            await deleteSavedItem(itemToRemove.id);
            await query.refresh();
          }}
        />
      )}
    </>
  );
}
