import { useState } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { HISTORY_INTERVAL_S } from '@/domain/sound/levelDetector';
import type { LevelScale } from '@/domain/sound/notation';
import type { SoundResult } from '@/domain/sound/result';
import type { SoundView } from '@/hooks/sound/useSoundView';

import { EMPTY_LEVEL_DBFS, getAxisTopDb } from './axes';
import { BandChart } from './BandChart';
import { HistoryChart } from './HistoryChart';
import { SpectrumChart } from './SpectrumChart';

interface SoundChartsProps {
  view: SoundView | null;
  scale: LevelScale;
}

const CHART_OPTIONS = [
  { value: 'history', label: 'History' },
  { value: 'bands', label: 'Bands' },
  { value: 'spectrum', label: 'Spectrum' },
] as const;

const AXIS_HOLD_DURATION_S = 5;

/** The broadband level that no band exceeds. Recent maxima keep the axis from jumping. */
const getCeilingDbfs = ({ levelDbfs, leqDbfs, historyDbfs }: SoundResult): number =>
  levelDbfs === null
    ? leqDbfs
    : Math.max(levelDbfs, ...historyDbfs.slice(-AXIS_HOLD_DURATION_S / HISTORY_INTERVAL_S));

export const SoundCharts = ({ view, scale }: SoundChartsProps) => {
  const [chart, setChart] = useState<(typeof CHART_OPTIONS)[number]['value']>('bands');
  const topDb = getAxisTopDb(view ? getCeilingDbfs(view.result) : EMPTY_LEVEL_DBFS, scale);
  const isMean = view?.result.levelDbfs === null;

  return (
    <>
      <SegmentedControl label="Chart" options={CHART_OPTIONS} value={chart} onChange={setChart} />
      {chart === 'history' && <HistoryChart result={view?.result ?? null} scale={scale} />}
      {chart === 'bands' && (
        <BandChart
          bands={view?.bands ?? []}
          scale={scale}
          topDb={topDb}
          legend={isMean ? 'third octaves, mean' : 'third octaves'}
        />
      )}
      {chart === 'spectrum' && (
        <SpectrumChart
          spectrum={view?.spectrum ?? null}
          dominantHz={view?.result.dominantHz ?? null}
          scale={scale}
          topDb={topDb}
          legend={isMean ? 'mean' : ''}
        />
      )}
    </>
  );
};
