import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import {
  updatePreferences,
  usePreferencesStore,
} from '@/src/store/preferencesStore';

// Each language is named in itself, so that a user can always find their own.
const LANGUAGE_OPTIONS = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSwitch() {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => state.language);
  return (
    <SegmentedControl
      label={t('welcome.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(value) => updatePreferences({ language: value })}
    />
  );
}
