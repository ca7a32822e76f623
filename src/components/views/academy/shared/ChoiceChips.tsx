import { Chip } from '@/src/components/atoms/Chip';
import { Row } from '@/src/components/atoms/Stack';
import { spacing } from '@/src/theme';

interface ChoiceChipsProps<Choice> {
  label: string;
  choices: readonly Choice[];
  getLabel: (choice: Choice) => string;
  value: Choice;
  onChange: (choice: Choice) => void;
}

/** A radio group that fills its row, and wraps where large text needs it. */
export function ChoiceChips<Choice>({
  label,
  choices,
  getLabel,
  value,
  onChange,
}: ChoiceChipsProps<Choice>) {
  return (
    <Row wrap gap="xxs" role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={String(choice)}
          label={getLabel(choice)}
          isSelected={choice === value}
          onPress={() => choice !== value && onChange(choice)}
          style={{ flexGrow: 1, paddingHorizontal: spacing.xs }}
        />
      ))}
    </Row>
  );
}
