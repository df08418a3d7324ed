import { ButtonRow } from '@/components/controls/ButtonRow';
import { Banner } from '@/components/feedback/Banner';
import { StateMessage } from '@/components/feedback/StateMessage';
import { NotRespondingMessage } from '@/components/tools/SensorMessages';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import type { VibrationSession } from '@/hooks/vibration/useVibrationSession';

import { BaselineLine } from './BaselineLine';
import type { VibrationSheet } from './controls';
import { Countdown } from './Countdown';
import { createDisplayValue } from './displayValue';
import { LivePanel } from './LivePanel';
import { RecordingResult } from './RecordingResult';
import { WindowSlider } from './WindowSlider';

interface VibrationContentProps {
  session: VibrationSession;
  onOpenSheet: (sheet: VibrationSheet) => void;
}

export const VibrationContent = ({ session, onOpenSheet }: VibrationContentProps) => {
  const preferences = useDisplayPreferences();
  const { state, baseline, baselineQuery, isBaseline } = session;

  switch (state.status) {
    case 'ready':
      return (
        <>
          <LivePanel
            live={state.live}
            secondaryValue={createDisplayValue('peak', state.live?.peakMps2 ?? null, preferences)}
          />
          {baseline && <BaselineLine baseline={baseline} />}
          {session.mountingNote !== '' && <Banner tone="info" message={session.mountingNote} />}
          <WindowSlider />
        </>
      );
    case 'countdown':
      return <Countdown remainingS={state.remainingS} />;
    case 'recording':
      return (
        <LivePanel
          live={state.live}
          secondaryValue={{
            label: 'Recording',
            text: String(Math.ceil(state.remainingS)),
            unit: 's left',
            color: 'accent',
          }}
        />
      );
    case 'notResponding':
      return <NotRespondingMessage />;
    case 'tooShort':
      return (
        <StateMessage
          icon="pause-circle-outline"
          iconColor="warning"
          title="Recording interrupted"
          message="It stopped before there was enough to analyse. Record again, and stay on this screen until it ends."
        />
      );
    case 'finished':
      return (
        <>
          {baselineQuery.status === 'failed' && (
            <>
              <Banner tone="danger" message="The baseline could not be loaded." />
              <ButtonRow buttons={[{ label: 'Try again', onPress: baselineQuery.retry }]} />
            </>
          )}
          <RecordingResult analysis={state.analysis} baseline={baseline} />
          <ButtonRow
            buttons={[
              {
                label: isBaseline ? 'Baseline set' : 'Set as baseline',
                isDisabled: isBaseline || state.analysis.warnings.includes('interrupted'),
                onPress: () => onOpenSheet('baselineName'),
              },
              { label: 'Compare', onPress: () => onOpenSheet('compare') },
            ]}
          />
        </>
      );
  }
};
