import { useTranslation } from 'react-i18next';

import adhesiveBandage from '@iconify-icons/fluent-emoji-flat/adhesive-bandage';

import { EmptyState } from '@/src/components/blocks/EmptyState';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      emoji={adhesiveBandage}
      title={t('crash.title')}
      message={t('crash.message')}
      action={{
        label: t('common.retry'),
        variant: 'primary',
        onPress: onRetry,
      }}
    />
  );
}
