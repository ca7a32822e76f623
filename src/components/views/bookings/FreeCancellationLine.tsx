import { useTranslation } from 'react-i18next';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { formatDateTime } from '@/src/locale/format';

import { IconLine } from './IconLine';

export function FreeCancellationLine({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  return (
    <IconLine
      isSmall
      icon={RotateCcw}
      text={t('book.freeCancellation', { time: formatDateTime(deadline) })}
    />
  );
}
