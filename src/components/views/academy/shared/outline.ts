/** A course's lessons and quizzes as one ordered list. */
import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';

import type { CourseDetail } from '@/src/api/courses';
import { formatDateTime } from '@/src/locale/format';
import { i18n } from '@/src/locale/i18n';

export const ITEM_ICONS = { recorded: Play, live: Radio, quiz: ListChecks };

export interface OutlineItem {
  id: string;
  kind: keyof typeof ITEM_ICONS;
  position: number;
  title: string;
  subtitle: string;
}

export function buildOutline({
  lessons,
  quizzes,
}: Pick<CourseDetail, 'lessons' | 'quizzes'>): OutlineItem[] {
  return [
    ...lessons.map(
      ({ id, position, title, liveAt, durationMinutes }): OutlineItem => ({
        id,
        kind: liveAt ? 'live' : 'recorded',
        position,
        title,
        subtitle: liveAt
          ? formatDateTime(liveAt)
          : i18n.t('common.minutes', { count: durationMinutes }),
      }),
    ),
    ...quizzes.map(({ id, position, title, passMark }): OutlineItem => ({
      id,
      kind: 'quiz',
      position,
      title,
      subtitle: i18n.t('quiz.passMark', { passMark }),
    })),
  ].sort((first, second) => first.position - second.position);
}
