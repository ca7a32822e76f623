import Check from 'lucide-react-native/icons/check';

import { createStyles, radii, sizes, spacing } from '@/src/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ToggleProps {
  kind: 'checkbox' | 'switch';
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled checkbox or switch whose whole row is the touch target. */
export function Toggle({
  kind,
  label,
  description,
  value,
  onChange,
  disabled,
}: ToggleProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={kind}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {kind === 'checkbox' && (
        <Column
          align="center"
          justify="center"
          style={[styles.box, value && styles.active]}
        >
          {value && <Icon icon={Check} size={18} color="onBrand" />}
        </Column>
      )}
      <Column grow>
        <Text variant={description ? 'bodyStrong' : 'body'}>{label}</Text>
        {!!description && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </Column>
      {kind === 'switch' && (
        <Row
          justify={value ? 'flex-end' : 'flex-start'}
          style={[styles.track, value && styles.active]}
        >
          <Column align="center" justify="center" style={styles.thumb}>
            {value && <Icon icon={Check} size={16} color="heroStart" />}
          </Column>
        </Row>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  box: {
    width: 26,
    height: 26,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: 8,
  },
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.onDark,
  },
  active: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
