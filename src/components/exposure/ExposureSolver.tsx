import { useWindowDimensions } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { applySolution, type ExposureSettings, solveExposure } from '@/domain/exposure/exposure';
import { EXPOSURE_PARAMETERS, type ExposureParameter } from '@/domain/exposure/scales';
import type { LightLevel } from '@/domain/light/illuminance';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useServices } from '@/hooks/useServices';

import { ExposureScale } from './ExposureScale';

interface ExposureSolverProps {
  level: LightLevel | null;
  settings: ExposureSettings;
  onChange: (settings: ExposureSettings) => void;
}

const SOLVE_FOR_OPTIONS = [
  { value: 'iso', label: 'ISO' },
  { value: 'aperture', label: 'Aperture' },
  { value: 'shutter', label: 'Shutter' },
] as const;

/** In a shorter window the third scale is out of view, so the solved one comes first. */
const FULL_LAYOUT_MIN_HEIGHT_DP = 780;

export const ExposureSolver = ({ level, settings, onChange }: ExposureSolverProps) => {
  const { haptics } = useServices().system;
  const solution = level && solveExposure(level.ev100, settings);
  const { indexes, solveFor } = applySolution(settings, solution);

  const { height } = useWindowDimensions();
  const isShortWindow = !useIsWideWindow() && height < FULL_LAYOUT_MIN_HEIGHT_DP;
  const parameters = isShortWindow
    ? [solveFor, ...EXPOSURE_PARAMETERS.filter((parameter) => parameter !== solveFor)]
    : EXPOSURE_PARAMETERS;

  const setIndex = (parameter: ExposureParameter, index: number): void => {
    if (index === indexes[parameter]) return;
    haptics.playTick();
    onChange({ solveFor, indexes: { ...indexes, [parameter]: index } });
  };

  return (
    <>
      <SegmentedControl
        label="Solve for"
        isLabelVisible
        options={SOLVE_FOR_OPTIONS}
        value={solveFor}
        onChange={(parameter) => onChange({ solveFor: parameter, indexes })}
      />
      {parameters.map((parameter) => (
        <ExposureScale
          key={parameter}
          parameter={parameter}
          index={indexes[parameter]}
          isSolved={parameter === solveFor}
          solution={solution}
          onChange={(index) => setIndex(parameter, index)}
        />
      ))}
    </>
  );
};
