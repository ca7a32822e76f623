import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Video from 'lucide-react-native/icons/video';

import {
  type LessonDetail,
  completeLesson,
  fetchLesson,
} from '@/src/api/courses';
import { deleteSavedItem, saveItem } from '@/src/api/savedItems';
import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Notice } from '@/src/components/atoms/Notice';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Screen } from '@/src/components/blocks/Screen';
import { VideoPlayer } from '@/src/components/blocks/VideoPlayer';
import { useAction } from '@/src/hooks/useAction';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { showToast } from '@/src/store/toastStore';

import { QueryScreen } from '../shared/QueryScreen';
import { TeacherUnavailableNotice } from '../shared/TeacherUnavailableNotice';
import { useSignedQuery } from '../shared/useSignedQuery';
import { AttemptList } from './AttemptList';

export function LessonScreen() {
  const { t } = useTranslation();
  const { lessonId } = useRouteParams<'Lesson'>();
  const query = useSignedQuery(`academy/lessons/${lessonId}`, () =>
    fetchLesson(lessonId),
  );
  return (
    <QueryScreen query={query} title={t('lesson.title')}>
      {(detail) => <LessonContent detail={detail} onChange={query.setData} />}
    </QueryScreen>
  );
}

interface LessonContentProps {
  detail: LessonDetail;
  onChange: (detail: LessonDetail) => unknown;
}

function LessonContent({ detail, onChange }: LessonContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isWatched, setIsWatched] = useState(false);
  const { lesson, isCompleted, savedItemId } = detail;

  const completion = useAction(async () => {
    await completeLesson(lesson.id);
    showToast(t('lesson.completed'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const saving = useAction(async () => {
    if (savedItemId) {
      await deleteSavedItem(savedItemId);
      onChange({ ...detail, savedItemId: null });
    } else {
      const item = await saveItem({
        kind: 'lesson',
        refId: lesson.id,
        text: lesson.title,
      });
      onChange({ ...detail, savedItemId: item.id });
      showToast(t('common.saved'));
    }
  });

  function renderCompletion() {
    if (isCompleted) {
      return <Notice tone="success" message={t('lesson.completed')} />;
    }
    return isWatched ? (
      <Button
        icon={Check}
        label={t('lesson.complete')}
        isLoading={completion.isPending}
        onPress={() => completion.run()}
      />
    ) : (
      <Notice tone="brand" message={t('lesson.watchFirst')} />
    );
  }

  return (
    <Screen
      title={lesson.title}
      headerActions={
        <IconButton
          icon={Bookmark}
          isFilled={savedItemId !== null}
          label={t(savedItemId ? 'lesson.unsave' : 'lesson.save')}
          isLoading={saving.isPending}
          onPress={() => saving.run()}
        />
      }
      footer={
        <>
          <ErrorNotice error={completion.error ?? saving.error} />
          {renderCompletion()}
        </>
      }
    >
      {lesson.video && (
        <VideoPlayer
          source={lesson.video}
          hasStudyControls
          onPlayToEnd={() => setIsWatched(true)}
        />
      )}
      {!!lesson.description && <Text>{lesson.description}</Text>}
      <Column gap="xs">
        {detail.isTeacherUnavailable ? (
          <TeacherUnavailableNotice />
        ) : (
          <ListRow
            title={t('lesson.record')}
            subtitle={t('lesson.recordHint')}
            leading={<IconTile icon={Video} tone="accent" />}
            onPress={() =>
              navigation.navigate('RecordSign', { lessonId: lesson.id })
            }
          />
        )}
        {lesson.signIds.length > 0 && (
          <ListRow
            title={t('practice.title')}
            subtitle={t('lesson.practiceHint')}
            leading={<IconTile icon={Hand} />}
            onPress={() =>
              navigation.navigate('SignPractice', { signIds: lesson.signIds })
            }
          />
        )}
      </Column>
      <AttemptList lessonId={lesson.id} />
    </Screen>
  );
}
