import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { formatConversion } from '@/domain/converter/conversion';
import type { Unit } from '@/domain/converter/unit';
import { MISSING_VALUE } from '@/domain/numbers/format';
import { useAction } from '@/hooks/useAction';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toast.store';

interface ConversionRowProps {
  unit: Unit;
  /** Null disables the row, as does a result that has overflowed. */
  value: number | null;
  /** The typed value is in this unit. */
  isSource: boolean;
  onSelect: (unit: Unit, value: number) => void;
}

export const ConversionRow = ({ unit, value, isSource, onSelect }: ConversionRowProps) => {
  const { system } = useServices();
  const { decimalSeparator } = useDisplayPreferences();
  const copyAction = useAction('The value was not copied.');
  const hasResult = value !== null && Number.isFinite(value);
  const text = hasResult ? formatConversion(value, decimalSeparator) : MISSING_VALUE;
  const color = isSource ? 'accent' : 'foreground';

  const copyResult = async (result: number): Promise<void> => {
    const plainText = formatConversion(result, decimalSeparator, { plain: true });
    await system.copyText(plainText);
    showToast({ tone: 'success', message: `Copied ${plainText}` });
  };

  return (
    <View className="ml-4 mr-1 flex-row items-center">
      <View className="absolute bottom-0 left-0 right-3 h-px bg-border" />
      <Pressable
        role="button"
        aria-label={`${unit.name}: ${hasResult ? `${text} ${unit.symbol}` : 'no result'}`}
        accessibilityHint="Converts from this unit"
        disabled={!hasResult}
        onPress={() => hasResult && onSelect(unit, value)}
        className="min-h-14 flex-1 flex-row flex-wrap content-center items-center gap-x-3 py-2 active:opacity-60"
      >
        <View className="shrink grow basis-20 flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText variant="strong" color={color}>
            {unit.symbol}
          </AppText>
          {unit.name !== unit.symbol && (
            <AppText variant="caption" color="secondary" className="shrink">
              {unit.name}
            </AppText>
          )}
        </View>
        <AppText
          variant="heading"
          isNumeric
          color={hasResult ? color : 'secondary'}
          maxFontSizeMultiplier={1.4}
          className="ml-auto"
        >
          {text}
        </AppText>
      </Pressable>
      <IconButton
        icon="content-copy"
        label={`Copy ${unit.symbol}`}
        color="secondary"
        isDisabled={!hasResult}
        onPress={() => hasResult && copyAction.run(() => copyResult(value))}
      />
    </View>
  );
};
