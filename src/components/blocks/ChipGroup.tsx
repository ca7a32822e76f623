import Check from 'lucide-react-native/icons/check';

import { Chip } from '@/src/components/atoms/Chip';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

interface ChipGroupProps<Value> {
  kind: 'checkbox' | 'radio';
  label: string;
  values: readonly Value[];
  selectedValues: Value[];
  getLabel: (value: Value) => string;
  onPress: (value: Value) => void;
  error?: string;
}

export function ChipGroup<Value extends string | number | null | undefined>({
  kind,
  label,
  values,
  selectedValues,
  getLabel,
  onPress,
  error,
}: ChipGroupProps<Value>) {
  return (
    <Column gap="xxs">
      <Text variant="captionStrong">{label}</Text>
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      <Row
        wrap
        gap="xs"
        role={kind === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
      >
        {values.map((value) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Chip
              key={String(value)}
              role={kind}
              label={getLabel(value)}
              icon={isSelected && kind === 'checkbox' ? Check : undefined}
              isSelected={isSelected}
              onPress={() => onPress(value)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
