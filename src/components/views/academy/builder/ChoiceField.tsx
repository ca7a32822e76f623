import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

interface ChoiceFieldProps<Values extends FieldValues, Choice> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  choices: readonly Choice[];
  getLabel: (choice: Choice) => string;
  onChange?: () => void;
}

export function ChoiceField<
  Values extends FieldValues,
  Choice extends string | number,
>({
  control,
  name,
  label,
  choices,
  getLabel,
  onChange,
}: ChoiceFieldProps<Values, Choice>) {
  const { field } = useController({ control, name });
  return (
    <Column gap="xxs">
      <Text variant="captionStrong">{label}</Text>
      <SegmentedControl<Choice>
        label={label}
        options={choices.map((value) => ({ value, label: getLabel(value) }))}
        value={field.value}
        onChange={(value) => {
          if (value !== field.value) {
            field.onChange(value);
            onChange?.();
          }
        }}
      />
    </Column>
  );
}
