import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';

import {
  type TeacherCourse,
  deleteCourseItem,
  reorderCourseItems,
} from '@/src/api/teacherCourses';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { IconButton } from '@/src/components/atoms/IconButton';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { useAction } from '@/src/hooks/useAction';

import { ItemIcon } from '../shared/ItemIcon';
import { ITEM_ICONS, type OutlineItem, buildOutline } from '../shared/outline';

const FORM_ROUTES = {
  recorded: 'LessonForm',
  quiz: 'QuizForm',
  live: 'LiveLessonForm',
} as const;
const ITEM_KINDS = Object.keys(FORM_ROUTES) as OutlineItem['kind'][];

interface OutlineEditorProps {
  course: TeacherCourse;
  isReadOnly: boolean;
  onChange: (course: TeacherCourse) => unknown;
}

/** Lists, adds, reorders and deletes the lessons and quizzes of a course. */
export function OutlineEditor({
  course,
  isReadOnly,
  onChange,
}: OutlineEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isArranging, setIsArranging] = useState(false);
  const [itemToDelete, setItemToDelete] = useState<OutlineItem>();
  const items = buildOutline(course);

  const move = useAction(async (index: number, newIndex: number) => {
    const itemIds = items.map(({ id }) => id);
    itemIds.splice(newIndex, 0, ...itemIds.splice(index, 1));
    await onChange(await reorderCourseItems(course.id, itemIds));
  });

  function openForm(kind: OutlineItem['kind'], itemId?: string): void {
    navigation.navigate(FORM_ROUTES[kind], { courseId: course.id, itemId });
  }

  function openItem({ id, kind }: OutlineItem): void {
    if (kind === 'live') {
      navigation.navigate('LiveLesson', { lessonId: id });
    } else {
      openForm(kind, id);
    }
  }

  function renderControls(item: OutlineItem, index: number) {
    const { title } = item;
    return (
      <Row gap="xxs">
        <IconButton
          icon={ArrowUp}
          label={t('builder.moveUp', { title })}
          disabled={index === 0}
          onPress={() => move.run(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('builder.moveDown', { title })}
          disabled={index === items.length - 1}
          onPress={() => move.run(index, index + 1)}
        />
        <IconButton
          icon={Trash2}
          variant="danger"
          label={t('builder.deleteItem', { title })}
          onPress={() => setItemToDelete(item)}
        />
      </Row>
    );
  }

  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text role="heading" variant="subheading">
          {t('builder.content')}
        </Text>
        {items.length > 0 && (
          <Button
            isCompact
            variant="link"
            label={t(isArranging ? 'common.done' : 'builder.arrange')}
            disabled={isReadOnly}
            onPress={() => setIsArranging(!isArranging)}
          />
        )}
      </Row>
      {course.lessons.length === 0 && (
        <Notice tone="brand" message={t('builder.addFirstLesson')} />
      )}
      <ErrorNotice error={move.error} />
      {items.map((item, index) =>
        isArranging ? (
          <ListRow
            key={item.id}
            title={item.title}
            trailing={renderControls(item, index)}
          />
        ) : (
          <ListRow
            key={item.id}
            title={item.title}
            subtitle={item.subtitle}
            leading={<ItemIcon kind={item.kind} />}
            onPress={() => openItem(item)}
          />
        ),
      )}
      {!isReadOnly && (
        <Row gap="xs" align="stretch">
          {ITEM_KINDS.map((kind) => (
            <Card
              key={kind}
              tint="inset"
              padding="sm"
              gap="xxs"
              onPress={() => openForm(kind)}
              style={{ flex: 1, alignItems: 'center' }}
            >
              <Icon icon={ITEM_ICONS[kind]} color="brand" />
              <Text variant="captionStrong" align="center">
                {t(`builder.add.${kind}`)}
              </Text>
            </Card>
          ))}
        </Row>
      )}
      {itemToDelete && (
        <ConfirmSheet
          isOpen
          onClose={() => setItemToDelete(undefined)}
          title={t('builder.deleteItem', { title: itemToDelete.title })}
          message={t(
            itemToDelete.kind === 'live'
              ? 'builder.deleteLiveMessage'
              : 'builder.deleteItemMessage',
          )}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={async () =>
            onChange(await deleteCourseItem(course.id, itemToDelete.id))
          }
        />
      )}
    </Column>
  );
}
