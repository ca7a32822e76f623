import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/blocks/Screen';
import { SessionList } from '@/src/components/blocks/SessionList';

export function ProviderScheduleScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('schedule.title')} isScrollable={false}>
      <SessionList isProvider />
    </Screen>
  );
}
