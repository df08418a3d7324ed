import { Pressable, View } from 'react-native';

import { AppText } from '@/components/display/AppText';

interface SegmentedControlProps<Value> {
  label: string;
  /** Shows `label` above the control; screen readers hear it either way. */
  isLabelVisible?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value,>({
  label,
  isLabelVisible = false,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => (
  <View className="gap-2">
    {isLabelVisible && (
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
    )}
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl border border-border bg-surface"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-1 p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-lg px-1 py-1 ${isSelected ? 'bg-selected' : 'bg-transparent'}`}
            >
              <AppText
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'foreground' : 'secondary'}
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  </View>
);
