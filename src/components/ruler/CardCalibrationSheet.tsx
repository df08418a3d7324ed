import { CalibrationSheet } from '@/components/calibration/CalibrationSheet';
import { formatFixed } from '@/domain/numbers/format';
import { type CardSide, deriveRulerScale, type RulerScale } from '@/domain/ruler/scale';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface CardCalibrationSheetProps {
  scale: RulerScale;
  cardSide: CardSide;
  measuredMm: number;
  onSaved: () => void;
  onClose: () => void;
}

/** Derives the ruler scale from the marked length of a bank card, or of any known object. */
export const CardCalibrationSheet = ({
  scale,
  cardSide,
  measuredMm,
  ...sheetProps
}: CardCalibrationSheetProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  return (
    <CalibrationSheet
      {...sheetProps}
      calibrationKey="rulerScale"
      initialReference={`Bank card, ${cardSide.name} side`}
      derivation={{
        label: 'True length',
        unit: 'mm',
        initialText: formatFixed(cardSide.lengthMm, 2, decimalSeparator, { plain: true }),
        hint: `The markers are ${formatFixed(measuredMm, 1, decimalSeparator)} mm apart on the current scale.`,
        deriveValue: (trueMm) =>
          trueMm > 0 ? deriveRulerScale(scale, measuredMm, trueMm) : 'Enter a length above 0.',
      }}
    />
  );
};
