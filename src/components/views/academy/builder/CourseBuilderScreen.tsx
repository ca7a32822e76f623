import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';

import {
  type TeacherCourse,
  deleteCourse,
  fetchTeacherCourse,
  setCoursePublished,
} from '@/src/api/teacherCourses';
import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { useAction } from '@/src/hooks/useAction';
import { useQuery } from '@/src/hooks/useQuery';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { showToast } from '@/src/store/toastStore';

import { CourseHero } from '../shared/CourseHero';
import { QueryScreen } from '../shared/QueryScreen';
import { formatCoursePrice } from '../shared/coursePrice';
import { OutlineEditor } from './OutlineEditor';
import { PublicationBadge } from './PublicationBadge';

export function CourseBuilderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { courseId } = useRouteParams<'CourseBuilder'>();
  const [isDeleting, setIsDeleting] = useState(false);
  const query = useQuery(`academy/teacherCourses/${courseId}`, () =>
    fetchTeacherCourse(courseId),
  );
  const publication = useAction(async (published: boolean) => {
    await query.setData(await setCoursePublished(courseId, published));
    showToast(t(published ? 'builder.publishDone' : 'builder.unpublishDone'));
  });

  async function deleteAndLeave(): Promise<void> {
    await deleteCourse(courseId);
    navigation.goBack();
  }

  function renderCourse(course: TeacherCourse) {
    return (
      <Screen
        title={course.title}
        onRefresh={query.refresh}
        headerActions={
          <IconButton
            icon={Pencil}
            label={t('builder.editDetails')}
            disabled={query.isReadOnly}
            onPress={() => navigation.navigate('CourseForm', { courseId })}
          />
        }
        footer={
          <>
            <ErrorNotice error={publication.error} />
            <Button
              variant={course.published ? 'outline' : 'primary'}
              label={t(
                course.published ? 'builder.unpublish' : 'builder.publish',
              )}
              disabled={query.isReadOnly || course.lessons.length === 0}
              isLoading={publication.isPending}
              onPress={() => publication.run(!course.published)}
            />
          </>
        }
      >
        <QueryState query={query}>
          {() => (
            <CourseHero course={course} headline={formatCoursePrice(course)}>
              <Row gap="xs" wrap>
                <PublicationBadge course={course} />
                <Text variant="caption">
                  {t(
                    course.published
                      ? 'builder.publishedHint'
                      : 'builder.draftHint',
                  )}
                </Text>
              </Row>
            </CourseHero>
          )}
        </QueryState>
        <OutlineEditor
          course={course}
          isReadOnly={query.isReadOnly}
          onChange={query.setData}
        />
        {!course.published && (
          <Button
            isCompact
            variant="danger"
            icon={Trash2}
            label={t('builder.deleteCourse')}
            disabled={query.isReadOnly}
            onPress={() => setIsDeleting(true)}
            style={{ marginTop: 'auto' }}
          />
        )}
        <ConfirmSheet
          isOpen={isDeleting}
          onClose={() => setIsDeleting(false)}
          title={t('builder.deleteCourse')}
          message={t('builder.deleteCourseMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteAndLeave}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen query={query} title={t('course.title')}>
      {renderCourse}
    </QueryScreen>
  );
}
