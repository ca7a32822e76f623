import { useTranslation } from 'react-i18next';

import camera from '@iconify-icons/fluent-emoji-flat/camera';
import { openSettings } from 'expo-linking';
import Settings from 'lucide-react-native/icons/settings';

import { EmptyState } from './EmptyState';

export function CameraDenied() {
  const { t } = useTranslation();
  return (
    <EmptyState
      emoji={camera}
      title={t('recorder.deniedTitle')}
      message={t('recorder.deniedMessage')}
      action={{
        label: t('common.openSettings'),
        icon: Settings,
        onPress: () => openSettings(),
      }}
    />
  );
}
