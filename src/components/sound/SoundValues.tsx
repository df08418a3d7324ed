import type { DisplayValue } from '@/components/display/Quantity';
import { ValueRow } from '@/components/display/ValueRow';
import { formatSignificant } from '@/domain/numbers/format';
import { findLoudest } from '@/domain/sound/bands';
import {
  formatElapsedTime,
  formatFrequency,
  formatLevel,
  getLevelSymbols,
  type LevelScale,
} from '@/domain/sound/notation';
import type { Weighting } from '@/domain/sound/weighting';
import type { SoundView } from '@/hooks/sound/useSoundView';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface SoundValuesProps {
  view: SoundView | null;
  weighting: Weighting;
  scale: LevelScale;
}

export const SoundValues = ({ view, weighting, scale }: SoundValuesProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const symbols = getLevelSymbols(weighting);
  const dominantHz = view?.result.dominantHz ?? null;

  const createLevel = (label: string, key: 'leqDbfs' | 'maxDbfs' | 'minDbfs'): DisplayValue => ({
    label,
    text: view && formatLevel(view.result[key] + scale.offsetDb, decimalSeparator),
    // The label already names the weighting.
    unit: scale.isEstimate ? 'dB' : scale.unit,
  });

  return (
    <ValueRow
      values={[
        createLevel(symbols.leq, 'leqDbfs'),
        createLevel(symbols.max, 'maxDbfs'),
        {
          label: 'Dominant',
          text: dominantHz === null ? null : formatFrequency(dominantHz, decimalSeparator),
          unit: 'Hz',
          placeholder: view ? 'no tone' : undefined,
        },
        { label: 'Elapsed', text: view && formatElapsedTime(view.result.durationS) },
        createLevel(symbols.min, 'minDbfs'),
        {
          label: 'Top band',
          text: view && formatSignificant(findLoudest(view.bands).frequencyHz, 3, decimalSeparator),
          unit: 'Hz',
        },
      ]}
    />
  );
};
