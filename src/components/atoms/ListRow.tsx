import type { ReactNode } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isSelected,
  onPress,
}: ListRowProps) {
  return (
    <Card padding="sm" isSelected={isSelected} onPress={onPress}>
      <Row gap="sm">
        {leading}
        <Column grow>
          <Text variant="label">{title}</Text>
          {!!subtitle && (
            <Text variant="caption" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </Column>
        {trailing ??
          (onPress && (
            <Icon
              icon={ChevronRight}
              size={20}
              color="secondaryText"
              isDirectional
            />
          ))}
      </Row>
    </Card>
  );
}
