import { useTranslation } from 'react-i18next';

import { Chip } from '@/src/components/atoms/Chip';
import { Row } from '@/src/components/atoms/Stack';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { BOARD_CATEGORIES, type BoardCategory } from '@/src/locale/phrases';
import { spacing } from '@/src/theme';

interface BoardChipsProps {
  value: BoardCategory;
  onChange: (category: BoardCategory) => void;
}

/** The chips wrap instead of scrolling, so that every board is one tap away. */
export function BoardChips({ value, onChange }: BoardChipsProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <Row role="radiogroup" aria-label={t('boards.title')} gap="xxs" wrap>
      {BOARD_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`boards.category.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
          style={{
            flexGrow: 1,
            minWidth: '23%',
            paddingHorizontal: isTextLarge ? spacing.sm : spacing.xxs,
          }}
        />
      ))}
    </Row>
  );
}
