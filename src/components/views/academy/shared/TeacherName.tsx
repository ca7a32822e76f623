import { useTranslation } from 'react-i18next';

import BadgeCheck from 'lucide-react-native/icons/badge-check';

import { Icon } from '@/src/components/atoms/Icon';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

export function TeacherName({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <Row gap="xxs">
      <Text variant="caption" color="secondaryText">
        {t('academy.teacherName', { name })}
      </Text>
      <Icon icon={BadgeCheck} size={16} color="brand" />
    </Row>
  );
}
