import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Price } from '@/src/api/payments';
import { Card } from '@/src/components/atoms/Card';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { formatAmount } from '@/src/helpers/money';
import { formatPrice } from '@/src/locale/format';
import { type ColorRole, type TextVariant, useTheme } from '@/src/theme';

interface AmountRowProps {
  label: string;
  value: string;
  color?: ColorRole;
  variant?: TextVariant;
}

export function AmountRow({ label, value, color, variant }: AmountRowProps) {
  // A total at twice its size would not fit beside its label.
  const maxFontSizeMultiplier = variant === 'subheading' ? 1.5 : 2;
  const textProps = { variant, color, maxFontSizeMultiplier };
  return (
    <Row accessible gap="sm" justify="space-between">
      <Text {...textProps}>{label}</Text>
      <Text
        {...textProps}
        align="end"
        style={{ flexShrink: 0, maxWidth: '70%' }}
      >
        {value}
      </Text>
    </Row>
  );
}

/** The left-to-right mark keeps the sign before the digits in Arabic. */
export function formatDeduction(fils: number): string {
  return `\u200E−${formatAmount(fils)}`;
}

interface PriceBreakdownProps {
  /** A price without deductions needs only `priceFull` and `total`. */
  price: Pick<Price, 'priceFull' | 'total'> & Partial<Price>;
  totalLabel?: string;
  /** Rows under the total, such as refunds. */
  children?: ReactNode;
}

export function PriceBreakdown({
  price,
  totalLabel,
  children,
}: PriceBreakdownProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const deductions = [
    {
      label: t('price.emergencyMinutes', { minutes: price.emergencyMinutes }),
      amount: price.emergencyCredit,
    },
    { label: t('price.discount'), amount: price.discount },
    { label: t('price.waived'), amount: price.waived },
  ];
  return (
    <Card tint="inset" testID="price-breakdown">
      <AmountRow
        label={t('price.full')}
        value={formatAmount(price.priceFull)}
      />
      {deductions.map(
        ({ label, amount }) =>
          !!amount && (
            <AmountRow
              key={label}
              label={label}
              value={formatDeduction(amount)}
              color="success"
            />
          ),
      )}
      <View
        style={{ height: 1, opacity: 0.3, backgroundColor: colors.inputBorder }}
      />
      <AmountRow
        variant="subheading"
        label={totalLabel ?? t('price.payNow')}
        value={formatPrice(price.total)}
      />
      {children}
    </Card>
  );
}
