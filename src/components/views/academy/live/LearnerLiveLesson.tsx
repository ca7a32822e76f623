import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';

import {
  type LiveLesson,
  releaseSeat,
  reserveSeat,
} from '@/src/api/liveLessons';
import { Button, type ButtonProps } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { Row } from '@/src/components/atoms/Stack';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { getDeviceAdapters } from '@/src/device/adapters';
import { useAction } from '@/src/hooks/useAction';
import type { useQuery } from '@/src/hooks/useQuery';

import { ChatButton } from '../shared/ChatButton';
import { TeacherUnavailableNotice } from '../shared/TeacherUnavailableNotice';
import { LiveSummary } from './LiveSummary';

interface LearnerLiveLessonProps {
  query: ReturnType<typeof useQuery<LiveLesson>>;
  lesson: LiveLesson;
  threadId: string;
}

function LearnerStatus({ lesson }: { lesson: LiveLesson }) {
  const { t } = useTranslation();
  if (lesson.isCompleted) {
    return <Notice tone="success" message={t('liveLesson.attended')} />;
  }
  if (lesson.isTeacherUnavailable) {
    return <TeacherUnavailableNotice />;
  }
  if (lesson.phase === 'ended') {
    return <Notice message={t('liveLesson.missed')} />;
  }
  if (lesson.hasSeat) {
    const key = lesson.phase === 'open' ? 'reservedOpen' : 'reserved';
    return <Notice tone="success" message={t(`liveLesson.${key}`)} />;
  }
  return lesson.freeSeatCount === 0 ? (
    <Notice message={t('errors.live_lesson_full')} />
  ) : (
    <Notice tone="brand" message={t('liveLesson.reserveHint')} />
  );
}

export function LearnerLiveLesson({
  query,
  lesson,
  threadId,
}: LearnerLiveLessonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, hasSeat, isTeacherUnavailable } = lesson;
  const reservation = useAction(async () => {
    await query.setData(await (hasSeat ? releaseSeat : reserveSeat)(lesson.id));
    if (!hasSeat) {
      // The reminder shows outside the app only with this permission.
      await getDeviceAdapters().localNotifications.requestPermission();
    }
  });

  function getMainAction(): ButtonProps {
    if (phase === 'ended' || (isTeacherUnavailable && !hasSeat)) {
      return {
        label: t('quiz.backToCourse'),
        onPress: () => navigation.goBack(),
      };
    }
    if (phase === 'open' && hasSeat && !isTeacherUnavailable) {
      return {
        label: t('liveLesson.join'),
        icon: Video,
        onPress: () => navigation.navigate('LiveRoom', { lessonId: lesson.id }),
      };
    }
    return {
      label: t(hasSeat ? 'liveLesson.release' : 'liveLesson.reserve'),
      variant: hasSeat ? 'outline' : 'primary',
      disabled: query.isReadOnly || (!hasSeat && lesson.freeSeatCount === 0),
      isLoading: reservation.isPending,
      onPress: () => reservation.run(),
    };
  }

  return (
    <Screen
      title={lesson.title}
      onRefresh={query.refresh}
      footer={
        <>
          <ErrorNotice error={reservation.error} />
          <Row gap="xs">
            <Button grow {...getMainAction()} />
            <ChatButton threadId={threadId} />
          </Row>
        </>
      }
    >
      <QueryState query={query}>
        {() => <LiveSummary lesson={lesson} />}
      </QueryState>
      <LearnerStatus lesson={lesson} />
    </Screen>
  );
}
