import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useWording } from '@/src/hooks/useWording';
import { getLanguage } from '@/src/locale/i18n';
import { useBoardsStore } from '@/src/store/boardsStore';

import { GrammaticalGenderSwitch } from './GrammaticalGenderSwitch';
import { Sheet } from './Sheet';

interface WordingSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Sets the grammatical form and the other person's language, with or without an account. */
export function WordingSheet(props: WordingSheetProps) {
  const { t } = useTranslation();
  const { partnerLanguage } = useWording();
  return (
    <Sheet {...props} title={t('wording.title')}>
      <GrammaticalGenderSwitch />
      <Column gap="xxs">
        <Text variant="captionStrong">{t('wording.partnerLanguage')}</Text>
        <SegmentedControl
          label={t('wording.partnerLanguage')}
          options={[
            { value: 'ar', label: t('wording.arabic') },
            { value: 'en', label: t('wording.english') },
          ]}
          value={partnerLanguage}
          onChange={(value) =>
            useBoardsStore.setState({
              partnerLanguage: value === getLanguage() ? null : value,
            })
          }
        />
        <Text variant="caption" color="secondaryText">
          {t('wording.partnerLanguageHint')}
        </Text>
      </Column>
    </Sheet>
  );
}
