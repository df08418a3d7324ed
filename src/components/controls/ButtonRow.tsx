import { useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  buttons: ButtonProps[];
}

const MIN_BUTTON_WIDTH_DP = 130;

/** Buttons of equal width, which wrap when they do not fit. */
export const ButtonRow = ({ buttons }: ButtonRowProps) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {buttons.map((button) => (
        <View
          key={button.label}
          className="shrink grow"
          style={{ flexBasis: MIN_BUTTON_WIDTH_DP * fontScale }}
        >
          <Button {...button} />
        </View>
      ))}
    </View>
  );
};
