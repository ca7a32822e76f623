import type { CourseDetail } from '@/src/api/courses';
import { i18n } from '@/src/locale/i18n';

import { type OutlineItem, buildOutline } from '../shared/outline';
import { getScorePercent } from '../shared/quizScore';

export interface ProgressItem extends OutlineItem {
  isDone: boolean;
}

/** Adds the learner's progress, feedback and best scores to the course's outline. */
export function buildProgressItems(detail: CourseDetail): ProgressItem[] {
  const { enrollment, reviewedLessonIds } = detail;
  return buildOutline(detail).map((item) => {
    const score = enrollment?.quizScores.find(
      ({ quizId }) => quizId === item.id,
    );
    if (score) {
      const bestScore = i18n.t('course.bestScore', {
        percent: getScorePercent(score),
      });
      const subtitle = score.isPassed
        ? bestScore
        : `${bestScore} · ${item.subtitle}`;
      return { ...item, subtitle, isDone: score.isPassed };
    }
    return {
      ...item,
      subtitle: reviewedLessonIds.includes(item.id)
        ? i18n.t('course.hasFeedback')
        : item.subtitle,
      isDone: enrollment?.completedLessonIds.includes(item.id) ?? false,
    };
  });
}

/** A live lesson waits for its date, so it is next only when nothing else is left. */
export function findNextItem(items: ProgressItem[]): ProgressItem | undefined {
  const openItems = items.filter(({ isDone }) => !isDone);
  return openItems.find(({ kind }) => kind !== 'live') ?? openItems[0];
}
