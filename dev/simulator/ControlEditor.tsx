import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/controls/Chip';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { TextField } from '@/components/controls/TextField';
import { AppText } from '@/components/display/AppText';

import { type ControlGroup, type ControlValue, parseControlValue } from './controls';

interface ControlEditorProps {
  group: ControlGroup;
  controlKey: string;
}

export const ControlEditor = ({ group, controlKey }: ControlEditorProps) => {
  const control = group.controls[controlKey];
  const value = useStore(group.store, (values) => values[controlKey]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const setValue = (newValue: ControlValue): void =>
    group.store.setState({ [controlKey]: newValue });

  const applyText = (text: string): void => {
    try {
      setValue(parseControlValue(controlKey, control, text));
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage((error as Error).message);
    }
  };

  if (typeof value === 'boolean') {
    return <SwitchRow title={control.label} isOn={value} onChange={setValue} />;
  }
  if (!control.options) {
    return (
      <TextField
        label={control.label}
        defaultValue={String(value)}
        onChangeText={applyText}
        errorMessage={errorMessage}
      />
    );
  }
  return (
    <View className="gap-2">
      <AppText variant="label" color="secondary">
        {control.label}
      </AppText>
      <View role="radiogroup" aria-label={control.label} className="flex-row flex-wrap gap-2">
        {control.options.map((option) => (
          <Chip
            key={String(option)}
            label={String(option)}
            isSelected={option === value}
            onPress={() => setValue(option)}
          />
        ))}
      </View>
    </View>
  );
};
