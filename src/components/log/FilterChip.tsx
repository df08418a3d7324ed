import { useState } from 'react';

import { Chip } from '@/components/controls/Chip';
import type { IconName } from '@/components/display/Icon';
import { OptionSheet } from '@/components/layout/OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  /** The option that turns the filter off, such as "All tools". */
  allLabel: string;
  options: { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Shows the chosen option, and opens the list of options. */
export const FilterChip = <Value,>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? allLabel;
  const allOption = { value: undefined, label: allLabel, icon: 'format-list-bulleted' } as const;

  return (
    <>
      <Chip
        hasMenu
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[allOption, ...options].map((option) => ({
            ...option,
            isSelected: option.value === value,
            onSelect: () => onChange(option.value),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
