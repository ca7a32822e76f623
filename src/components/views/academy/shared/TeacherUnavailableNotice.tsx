import { useTranslation } from 'react-i18next';

import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { Notice } from '@/src/components/atoms/Notice';

/** For a learner whose teacher is suspended, or where either has blocked the other. */
export function TeacherUnavailableNotice() {
  const { t } = useTranslation();
  return <Notice icon={UserRoundX} message={t('academy.teacherUnavailable')} />;
}
