import { ScrollView } from 'react-native';

import { Chip } from '@/components/controls/Chip';

interface ChoiceRowProps {
  label: string;
  choices: readonly string[];
  value: string;
  onChange: (value: string) => void;
}

/** Ready-made texts for the field beside it. */
export const ChoiceRow = ({ label, choices, value, onChange }: ChoiceRowProps) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    className="-mx-4 grow-0"
    contentContainerClassName="gap-2 px-4"
  >
    {choices.map((choice) => (
      <Chip
        key={choice}
        label={choice}
        isSelected={choice === value}
        onPress={() => onChange(choice)}
      />
    ))}
  </ScrollView>
);
