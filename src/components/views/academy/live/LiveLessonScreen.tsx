import { useTranslation } from 'react-i18next';

import { fetchLiveLesson } from '@/src/api/liveLessons';
import { useQuery } from '@/src/hooks/useQuery';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { QueryScreen } from '../shared/QueryScreen';
import { LearnerLiveLesson } from './LearnerLiveLesson';
import { TeacherLiveLesson } from './TeacherLiveLesson';

// The server's clock decides when the room opens.
const PHASE_REFRESH_INTERVAL_MS = 15_000;

export function LiveLessonScreen() {
  const { t } = useTranslation();
  const { lessonId } = useRouteParams<'LiveLesson'>();
  const query = useQuery(
    `academy/liveLessons/${lessonId}`,
    () => fetchLiveLesson(lessonId),
    { refreshIntervalMs: PHASE_REFRESH_INTERVAL_MS },
  );
  return (
    <QueryScreen query={query} title={t('liveLesson.title')}>
      {(lesson) =>
        lesson.enrollmentId === null ? (
          <TeacherLiveLesson lesson={lesson} />
        ) : (
          <LearnerLiveLesson
            query={query}
            lesson={lesson}
            threadId={lesson.enrollmentId}
          />
        )
      }
    </QueryScreen>
  );
}
