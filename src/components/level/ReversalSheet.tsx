import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Banner } from '@/components/feedback/Banner';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Sheet } from '@/components/layout/Sheet';
import { isEdgePose } from '@/domain/level/pose';
import type { LevelReading } from '@/domain/level/reading';
import { computeReversal, type Reversal, validateReversalPosition } from '@/domain/level/reversal';
import { useSteadyCapture } from '@/hooks/level/useSteadyCapture';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { ReversalDiagram } from './ReversalDiagram';
import { ReversalResultSheet } from './ReversalResultSheet';

/** Time to take the hand off the phone. */
const RELEASE_DELAY_MS = 1500;

const getInstruction = (first: LevelReading | null): string => {
  if (first === null) {
    return 'Put the phone on a firm surface, flat or on the edge that you want to calibrate, and mark the spot. The surface need not be level.';
  }
  return isEdgePose(first.pose)
    ? 'Turn the phone end for end on the same edge and the same spot, so that the screen faces the other way.'
    : 'Turn the phone 180° on the same spot, still face up.';
};

interface ReversalSheetProps {
  liveReading: LevelReading | null;
  onClose: () => void;
}

/** Guides the two readings of a reversal calibration, then shows the result. */
export const ReversalSheet = ({ liveReading, onClose }: ReversalSheetProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const [first, setFirst] = useState<LevelReading | null>(null);
  const [reversal, setReversal] = useState<Reversal | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  const capture = useSteadyCapture(liveReading, {
    delayMs: RELEASE_DELAY_MS,
    onCapture: (reading) => {
      const message = validateReversalPosition(reading, first, decimalSeparator);
      setRefusal(message);
      if (message !== null) return;
      if (first === null) setFirst(reading);
      else setReversal(computeReversal(first, reading));
    },
  });

  if (reversal !== null) return <ReversalResultSheet reversal={reversal} onClose={onClose} />;

  const stepNumber = first === null ? 1 : 2;
  const footer = (
    <>
      {refusal !== null && !capture.isWaiting && <Banner tone="danger" message={refusal} />}
      <Button
        variant="primary"
        label={
          capture.isWaiting ? 'Keep still until it vibrates' : `Measure position ${stepNumber}`
        }
        isBusy={capture.isWaiting}
        isDisabled={liveReading === null}
        onPress={capture.start}
      />
    </>
  );

  return (
    <Sheet title="Calibrate by reversal" footer={footer} onClose={onClose}>
      <ProgressBar label="Calibration steps" progress={stepNumber / 2} />
      <ReversalDiagram isReversed={first !== null} />
      <AppText variant="strong" aria-live="polite">{`Step ${stepNumber} of 2`}</AppText>
      <AppText color="secondary">{getInstruction(first)}</AppText>
    </Sheet>
  );
};
