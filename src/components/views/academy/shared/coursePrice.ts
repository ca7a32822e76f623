import type { Course } from '@/src/api/courses';
import { formatPrice } from '@/src/locale/format';
import { i18n } from '@/src/locale/i18n';

export function formatCoursePrice({ price }: Course): string {
  return price === 0 ? i18n.t('academy.free') : formatPrice(price);
}
