import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Course } from '@/src/api/courses';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { createStyles, radii, spacing } from '@/src/theme';

import { TeacherName } from './TeacherName';
import { TOPIC_EMOJIS } from './courseTopics';

interface CourseHeroProps {
  course: Course;
  headline: string;
  children?: ReactNode;
}

export function CourseHero({ course, headline, children }: CourseHeroProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card tint="accentTint" gap="sm" style={styles.hero}>
      <Row gap="sm">
        <Column grow align="flex-start" gap="xxs">
          <Column style={styles.level}>
            <Text variant="caption">{t(`academy.level.${course.level}`)}</Text>
          </Column>
          <Text variant="subheading">{headline}</Text>
          <TeacherName name={course.teacher.name} />
        </Column>
        <Emoji emoji={TOPIC_EMOJIS[course.topic]} size={76} />
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { borderRadius: radii.hero },
  level: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
}));
