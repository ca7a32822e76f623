import { Chip } from '@/src/components/atoms/Chip';
import type { Option } from '@/src/components/atoms/SegmentedControl';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A labelled choice of one among wrapping chips. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row role="radiogroup" aria-label={label} wrap gap="xs">
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
