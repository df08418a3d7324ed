import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { useThemeColors } from '@/hooks/useThemeColors';
import { FONT_FAMILIES } from '@/theme/tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  /** Screen readers hear `label` either way. */
  isLabelVisible?: boolean;
  errorMessage?: string | null;
  /** Shown below the field while there is no error. */
  hint?: string;
  icon?: IconName;
  /** Inside the field, at the right. */
  accessory?: ReactNode;
  /** The field is the screen's dominant number. */
  isLarge?: boolean;
}

/** Shrinks with the text, because a digit or a sign that is scrolled out of view misleads. */
const getLargeFontSize = (text = ''): number =>
  Math.max(18, Math.min(36, Math.floor(220 / text.length)));

export const TextField = ({
  label,
  isLabelVisible = true,
  errorMessage,
  hint,
  icon,
  accessory,
  isLarge = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusBorderClass = isFocused ? 'border-accent' : 'border-selected';
  const message = errorMessage ?? hint;

  return (
    <View className="gap-2">
      {isLabelVisible && (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-xl border bg-panel pl-4 pr-2 ${errorMessage ? 'border-danger' : focusBorderClass}`}
      >
        {icon && <Icon name={icon} size={20} color="secondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={isLarge ? 1.2 : 2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 py-3 ${inputProps.multiline ? 'max-h-44 min-h-28' : 'min-h-14'}`}
          style={{
            color: colors.foreground,
            fontFamily: isLarge ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular,
            fontSize: isLarge ? getLargeFontSize(inputProps.value) : 16,
            ...(isLarge && { minHeight: 68 }),
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
        />
        {accessory}
      </View>
      {message ? (
        <AppText
          variant="label"
          weight="regular"
          color={errorMessage ? 'danger' : 'secondary'}
          role={errorMessage ? 'alert' : undefined}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
};
