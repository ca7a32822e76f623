import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import {
  updatePreferences,
  usePreferencesStore,
} from '@/src/store/preferencesStore';

export function GrammaticalGenderSwitch() {
  const { t } = useTranslation();
  const grammaticalGender = usePreferencesStore(
    (state) => state.grammaticalGender,
  );
  return (
    <Column gap="xxs">
      <Text variant="captionStrong">{t('signUp.grammaticalGender')}</Text>
      <SegmentedControl
        label={t('signUp.grammaticalGender')}
        options={[
          { value: 'masculine', label: t('signUp.masculine') },
          { value: 'feminine', label: t('signUp.feminine') },
        ]}
        value={grammaticalGender}
        onChange={(value) => updatePreferences({ grammaticalGender: value })}
      />
    </Column>
  );
}
