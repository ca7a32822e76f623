import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { CourseSummary } from '@/src/api/courses';
import { Badge } from '@/src/components/atoms/Badge';
import { Card } from '@/src/components/atoms/Card';
import { ProgressBar } from '@/src/components/atoms/ProgressBar';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

import { TeacherName } from '../shared/TeacherName';
import { TopicTile } from '../shared/TopicTile';
import { formatCoursePrice } from '../shared/coursePrice';

export function CourseCard({ summary }: { summary: CourseSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { course, enrollment, lessonCount, unreadMessageCount } = summary;
  const completedCount = enrollment?.completedLessonIds.length ?? 0;
  const isInProgress = enrollment !== null && !enrollment.certificateId;
  const progressText = t('course.progress', {
    count: completedCount,
    total: lessonCount,
  });
  return (
    <Card
      padding="sm"
      gap="sm"
      onPress={() => navigation.navigate('Course', { courseId: course.id })}
    >
      <Row gap="sm">
        <TopicTile topic={course.topic} size={88} />
        <Column grow gap="xxs">
          <Column>
            <Text variant="subheading">{course.title}</Text>
            <TeacherName name={course.teacher.name} />
          </Column>
          <Row gap="xxs" wrap justify="space-between">
            <Text variant="caption" color="secondaryText">
              {t(`academy.level.${course.level}`)} ·{' '}
              {t('course.lessonCount', { count: lessonCount })}
            </Text>
            {!enrollment && (
              <Badge
                tone={course.price === 0 ? 'success' : 'brand'}
                label={formatCoursePrice(course)}
              />
            )}
            {!!enrollment?.certificateId && (
              <Badge tone="success" icon={Award} label={t('course.done')} />
            )}
          </Row>
        </Column>
      </Row>
      {isInProgress && (
        <Column gap="xxs">
          <ProgressBar
            label={progressText}
            progress={completedCount / lessonCount}
          />
          <Text variant="caption" color="secondaryText">
            {progressText}
          </Text>
        </Column>
      )}
      {unreadMessageCount > 0 && (
        <Row>
          <Badge
            tone="accent"
            icon={MessageCircle}
            label={t('chat.unreadCount', { count: unreadMessageCount })}
          />
        </Row>
      )}
    </Card>
  );
}
