import { useTranslation } from 'react-i18next';

import Check from 'lucide-react-native/icons/check';

import { Icon } from '@/src/components/atoms/Icon';
import { Column } from '@/src/components/atoms/Stack';
import { radii, sizes, useTheme } from '@/src/theme';

import { ITEM_ICONS, type OutlineItem } from './outline';

const APPEARANCES = {
  done: { foreground: 'success', background: 'successTint' },
  current: { foreground: 'onBrand', background: 'brand' },
  open: { foreground: 'brand', background: 'inset' },
} as const;

interface ItemIconProps {
  kind: OutlineItem['kind'];
  state?: keyof typeof APPEARANCES;
}

export function ItemIcon({ kind, state = 'open' }: ItemIconProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = APPEARANCES[state];
  return (
    <Column
      {...(state === 'done' && {
        role: 'img',
        'aria-label': t('attendance.done'),
      })}
      align="center"
      justify="center"
      style={{
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.round,
        backgroundColor: colors[background],
      }}
    >
      <Icon
        icon={state === 'done' ? Check : ITEM_ICONS[kind]}
        color={foreground}
      />
    </Column>
  );
}
