import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card } from '@/src/components/atoms/Card';
import { Icon, type IconComponent } from '@/src/components/atoms/Icon';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { type Tone, createStyles, sizes, spacing } from '@/src/theme';

interface MenuProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function Menu({ title, children }: MenuProps) {
  const styles = useStyles();
  return (
    <Column gap="xxs">
      {title !== undefined && (
        <Text role="heading" variant="subheading" color="brand">
          {title}
        </Text>
      )}
      <Card padding="sm">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface MenuRowProps {
  icon: IconComponent;
  label: string;
  detail?: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon, label, detail, tone, ...props }: MenuRowProps) {
  const styles = useStyles();
  return (
    <Pressable {...props} hitSlop={spacing.xxs}>
      <Row gap="sm" style={styles.row}>
        <IconTile icon={icon} tone={tone} size={40} />
        <Column grow>
          <Text variant="bodyStrong" color={tone === 'danger' ? tone : 'text'}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          )}
        </Column>
        <Icon
          icon={ChevronRight}
          size={20}
          color="secondaryText"
          isDirectional
        />
      </Row>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  row: { minHeight: sizes.touchTarget },
}));
