import { PrimaryReading } from '@/components/display/PrimaryReading';
import type { DisplayValue } from '@/components/display/Quantity';
import { MIN_LEVEL_DBFS } from '@/domain/sound/decibels';
import {
  formatElapsedTime,
  formatLevel,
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
  isHeld: boolean;
}

/** The live level, or the Leq of a finished measurement. */
export const SoundHeadline = ({
  result,
  scale,
  isSilent,
  isClipping,
  isHeld,
}: SoundHeadlineProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const levelDbfs = isSilent ? MIN_LEVEL_DBFS : (result?.levelDbfs ?? result?.leqDbfs ?? null);
  const levelName = isHeld ? 'Held level' : 'Sound level';
  const name =
    result?.levelDbfs === null ? `Average over ${formatElapsedTime(result.durationS)}` : levelName;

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
