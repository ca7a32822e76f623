import { useTranslation } from 'react-i18next';

import type { Course } from '@/src/api/courses';
import { Badge } from '@/src/components/atoms/Badge';

export function PublicationBadge({ course }: { course: Course }) {
  const { t } = useTranslation();
  return course.published ? (
    <Badge tone="success" label={t('builder.published')} />
  ) : (
    <Badge label={t('builder.draft')} />
  );
}
