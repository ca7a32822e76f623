import { useTranslation } from 'react-i18next';

import movieCamera from '@iconify-icons/fluent-emoji-flat/movie-camera';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { fetchTeacherCourses } from '@/src/api/teacherCourses';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';

import { TopicTile } from '../shared/TopicTile';
import { formatCoursePrice } from '../shared/coursePrice';
import { PublicationBadge } from './PublicationBadge';

export function TeacherCoursesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courses = usePagedQuery('academy/teacherCourses', fetchTeacherCourses);
  return (
    <Screen
      title={t('teacherCourses.title')}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('teacherCourses.create')}
          disabled={courses.isReadOnly}
          onPress={() => navigation.navigate('CourseForm', {})}
        />
      }
    >
      <PagedList
        query={courses}
        renderItem={(course) => (
          <Card
            padding="sm"
            onPress={() =>
              navigation.navigate('CourseBuilder', { courseId: course.id })
            }
          >
            <Row gap="sm">
              <TopicTile topic={course.topic} />
              <Column grow gap="xxs">
                <Text variant="label">{course.title}</Text>
                <Row wrap gap="xxs" justify="space-between">
                  <Text variant="caption" color="secondaryText">
                    {t(`academy.level.${course.level}`)} ·{' '}
                    {formatCoursePrice(course)}
                  </Text>
                  <PublicationBadge course={course} />
                </Row>
              </Column>
            </Row>
          </Card>
        )}
        empty={
          <EmptyState
            emoji={movieCamera}
            title={t('teacherCourses.emptyTitle')}
            message={t('teacherCourses.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
