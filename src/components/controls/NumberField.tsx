import { Platform } from 'react-native';

import { AppText } from '@/components/display/AppText';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  /** Adds the ± key, which decimal keypads lack. */
  allowsNegative?: boolean;
  /** Uses a keypad with a slash and a space, for `1 1/2`. */
  allowsFraction?: boolean;
}

const FRACTION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

const toggleSign = (text: string): string => {
  const magnitude = text.trim().replace(/^[-−+]/, '');
  return /^\s*[-−]/.test(text) ? magnitude : `-${magnitude}`;
};

/** The field for every typed number. `useNumberInput` holds and parses its text. */
export const NumberField = ({
  unit,
  allowsNegative = false,
  allowsFraction = false,
  accessory,
  ...fieldProps
}: NumberFieldProps) => (
  <TextField
    keyboardType={allowsFraction ? FRACTION_KEYBOARD : 'decimal-pad'}
    returnKeyType="done"
    autoCorrect={false}
    autoComplete="off"
    {...fieldProps}
    accessory={
      <>
        {unit ? (
          <AppText color="secondary" className="pr-2">
            {unit}
          </AppText>
        ) : null}
        {allowsNegative && (
          <IconButton
            icon="plus-minus-variant"
            label="Change sign"
            onPress={() => fieldProps.onChangeText(toggleSign(fieldProps.value))}
          />
        )}
        {accessory}
      </>
    }
  />
);
