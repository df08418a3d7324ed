import { PrimaryReading } from '@/components/display/PrimaryReading';
import type { DisplayValue } from '@/components/display/Quantity';
import { MIN_LEVEL_DBFS } from '@/domain/sound/decibels';
import {
  formatLevel,
  getLevelSymbols,
  type LevelScale,
  RELATIVE_SCALE,
} from '@/domain/sound/notation';
import type { SoundResult } from '@/domain/sound/result';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface SoundHeadlineProps {
  result: SoundResult | null;
  scale: LevelScale;
  isSilent: boolean;
  isClipping: boolean;
}

/** The live level, or the Leq of a finished measurement. */
export const SoundHeadline = ({ result, scale, isSilent, isClipping }: SoundHeadlineProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const levelDbfs = isSilent ? MIN_LEVEL_DBFS : (result?.levelDbfs ?? result?.leqDbfs ?? null);
  const name = result?.levelDbfs === null ? getLevelSymbols(result.weighting).leq : 'Sound level';

  const createValue = (label: string, { offsetDb, unit }: LevelScale): DisplayValue => ({
    label,
    text: levelDbfs === null ? null : formatLevel(levelDbfs + offsetDb, decimalSeparator),
    unit,
    color: isClipping ? 'warning' : undefined,
  });

  // Digital silence says nothing about the sound pressure, so it has no estimate.
  if (!scale.isEstimate || isSilent) {
    return <PrimaryReading value={createValue(`${name} · relative`, RELATIVE_SCALE)} />;
  }
  return (
    <PrimaryReading
      value={createValue(`${name} · estimate`, scale)}
      secondaryValue={createValue('Relative', RELATIVE_SCALE)}
    />
  );
};
