import { useTranslation } from 'react-i18next';

import movieCamera from '@iconify-icons/fluent-emoji-flat/movie-camera';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { fetchTeacherCourses } from '@/src/api/teacherCourses';
import { Button } from '@/src/components/atoms/Button';
import { ListRow } from '@/src/components/atoms/ListRow';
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
          <ListRow
            title={course.title}
            subtitle={`${t(`academy.level.${course.level}`)} · ${formatCoursePrice(course)}`}
            leading={<TopicTile topic={course.topic} />}
            trailing={<PublicationBadge course={course} />}
            onPress={() =>
              navigation.navigate('CourseBuilder', { courseId: course.id })
            }
          />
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
