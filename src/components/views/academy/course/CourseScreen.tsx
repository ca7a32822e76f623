import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';

import { type CourseDetail, fetchCourse } from '@/src/api/courses';
import { Button, type ButtonProps } from '@/src/components/atoms/Button';
import { Icon } from '@/src/components/atoms/Icon';
import { ListRow } from '@/src/components/atoms/ListRow';
import { ProgressBar } from '@/src/components/atoms/ProgressBar';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { type Query, useQuery } from '@/src/hooks/useQuery';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { useSessionStore } from '@/src/store/sessionStore';

import { ChatButton } from '../shared/ChatButton';
import { CourseHero } from '../shared/CourseHero';
import { ItemIcon } from '../shared/ItemIcon';
import { QueryScreen } from '../shared/QueryScreen';
import { TeacherUnavailableNotice } from '../shared/TeacherUnavailableNotice';
import { formatCoursePrice } from '../shared/coursePrice';
import { type OutlineItem } from '../shared/outline';
import { EnrollmentSheet } from './EnrollmentSheet';
import { buildProgressItems, findNextItem } from './courseProgress';

export function CourseScreen() {
  const { t } = useTranslation();
  const { courseId } = useRouteParams<'Course'>();
  const query = useQuery(`academy/courses/${courseId}`, () =>
    fetchCourse(courseId),
  );
  return (
    <QueryScreen query={query} title={t('course.title')}>
      {(detail) => <CourseContent query={query} detail={detail} />}
    </QueryScreen>
  );
}

function ProgressHero({ detail }: { detail: CourseDetail }) {
  const { t } = useTranslation();
  const { course, enrollment, lessons } = detail;
  if (!enrollment) {
    return (
      <CourseHero
        course={course}
        headline={t('course.offer', { count: lessons.length })}
      >
        {!!course.description && <Text>{course.description}</Text>}
      </CourseHero>
    );
  }
  const count = enrollment.completedLessonIds.length;
  const headline = enrollment.certificateId
    ? t('course.completed')
    : t('course.progress', { count, total: lessons.length });
  return (
    <CourseHero course={course} headline={headline}>
      <ProgressBar
        label={headline}
        progress={enrollment.certificateId ? 1 : count / lessons.length}
        trackColor="page"
      />
    </CourseHero>
  );
}

interface CourseContentProps {
  query: Query<CourseDetail>;
  detail: CourseDetail;
}

function CourseContent({ query, detail }: CourseContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEnrolling, setIsEnrolling] = useState(false);
  const { course, enrollment } = detail;
  const isOwnCourse = useSessionStore(
    ({ userId }) => userId === course.teacher.id,
  );
  const items = buildProgressItems(detail);
  const nextItem = enrollment ? findNextItem(items) : undefined;

  function openItem({ id, kind }: OutlineItem): void {
    if (kind === 'quiz') {
      navigation.navigate('Quiz', { quizId: id });
    } else {
      navigation.navigate(kind === 'live' ? 'LiveLesson' : 'Lesson', {
        lessonId: id,
      });
    }
  }

  function getMainAction(): ButtonProps {
    const certificateId = enrollment?.certificateId;
    if (isOwnCourse) {
      return {
        label: t('course.edit'),
        onPress: () =>
          navigation.navigate('CourseBuilder', { courseId: course.id }),
      };
    }
    if (!enrollment) {
      return {
        label: t('course.enrollFor', { price: formatCoursePrice(course) }),
        disabled: query.isReadOnly,
        onPress: () => setIsEnrolling(true),
      };
    }
    if (certificateId) {
      return {
        label: t('course.viewCertificate'),
        icon: Award,
        onPress: () => navigation.navigate('Certificate', { certificateId }),
      };
    }
    return nextItem
      ? {
          label: t(`course.continue.${nextItem.kind}`),
          onPress: () => openItem(nextItem),
        }
      : { label: t('common.retry'), onPress: query.refresh };
  }

  const mainAction = getMainAction();
  return (
    <Screen
      title={course.title}
      onRefresh={query.refresh}
      footer={
        <Row gap="xs">
          <Button grow {...mainAction} />
          {enrollment && (
            <ChatButton
              threadId={enrollment.id}
              unreadCount={detail.unreadMessageCount}
            />
          )}
        </Row>
      }
    >
      <QueryState query={query}>
        {() => <ProgressHero detail={detail} />}
      </QueryState>
      {enrollment?.isTeacherUnavailable && <TeacherUnavailableNotice />}
      <Column gap="xs">
        {items.map((item) => {
          const openState = item === nextItem ? 'current' : 'open';
          return (
            <ListRow
              key={item.id}
              title={item.title}
              subtitle={item.subtitle}
              isSelected={item === nextItem}
              leading={
                <ItemIcon
                  kind={item.kind}
                  state={item.isDone ? 'done' : openState}
                />
              }
              trailing={
                enrollment ? undefined : (
                  <Icon icon={Lock} size={18} color="secondaryText" />
                )
              }
              onPress={enrollment ? () => openItem(item) : undefined}
            />
          );
        })}
      </Column>
      {isEnrolling && !enrollment && (
        <EnrollmentSheet
          course={course}
          onRefresh={query.refresh}
          onClose={() => setIsEnrolling(false)}
        />
      )}
    </Screen>
  );
}
