import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { GrammaticalGenderSwitch } from '@/src/components/blocks/GrammaticalGenderSwitch';
import { LanguageSwitch } from '@/src/components/blocks/LanguageSwitch';
import {
  updatePreferences,
  usePreferencesStore,
} from '@/src/store/preferencesStore';

import { Menu } from './Menu';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export function PreferencesMenu() {
  const { t } = useTranslation();
  const colorScheme = usePreferencesStore((state) => state.colorScheme);
  return (
    <Menu title={t('account.preferences')}>
      <Column gap="sm">
        <Column gap="xxs">
          <Text variant="captionStrong">{t('welcome.language')}</Text>
          <LanguageSwitch />
        </Column>
        <Column gap="xxs">
          <Text variant="captionStrong">{t('account.theme')}</Text>
          <SegmentedControl
            label={t('account.theme')}
            options={COLOR_SCHEMES.map((value) => ({
              value,
              label: t(`account.theme.${value}`),
            }))}
            value={colorScheme}
            onChange={(value) => updatePreferences({ colorScheme: value })}
          />
        </Column>
        <GrammaticalGenderSwitch />
      </Column>
    </Menu>
  );
}
