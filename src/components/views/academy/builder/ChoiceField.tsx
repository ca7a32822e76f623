import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

import { ChoiceChips } from '../shared/ChoiceChips';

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
      <ChoiceChips<Choice>
        label={label}
        choices={choices}
        getLabel={getLabel}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onChange?.();
        }}
      />
    </Column>
  );
}
