import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { AppText } from '@/components/display/AppText';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { Sheet } from '@/components/layout/Sheet';
import type { PoseMode } from '@/domain/level/pose';
import { useSetting } from '@/hooks/useSetting';

const POSE_OPTIONS = [
  { value: 'automatic', label: 'Auto' },
  { value: 'flat', label: 'Flat' },
  { value: 'longEdge', label: 'Long edge' },
  { value: 'shortEdge', label: 'Upright' },
] as const;

interface LevelOptionsSheetProps {
  poseMode: PoseMode;
  onChangePoseMode: (poseMode: PoseMode) => void;
  onStartReversal: () => void;
  /** Null while there is no reading to compare. */
  onCompare: (() => void) | null;
  onClose: () => void;
}

export const LevelOptionsSheet = ({
  poseMode,
  onChangePoseMode,
  onStartReversal,
  onCompare,
  onClose,
}: LevelOptionsSheetProps) => {
  const [holdWhenSteady, setHoldWhenSteady] = useSetting('holdWhenSteady');
  return (
    <Sheet title="Level options" onClose={onClose}>
      <SegmentedControl
        label="Pose"
        isLabelVisible
        options={POSE_OPTIONS}
        value={poseMode}
        onChange={onChangePoseMode}
      />
      <AppText variant="label" weight="regular" color="secondary">
        Lock the pose for a steep surface, where Auto would switch to another one.
      </AppText>
      <Section>
        <SwitchRow
          title="Hold when steady"
          subtitle="For places where you cannot see the screen. The phone vibrates once it has the reading."
          isOn={holdWhenSteady}
          onChange={setHoldWhenSteady}
        />
      </Section>
      <Section title="Calibration">
        <ListRow
          icon="rotate-360"
          title="Calibrate by reversal"
          subtitle="Needs no level surface"
          onPress={onStartReversal}
        />
        {onCompare && (
          <ListRow
            icon="angle-acute"
            title="Match a reference level"
            subtitle="Enter what it shows on this surface"
            onPress={onCompare}
          />
        )}
      </Section>
    </Sheet>
  );
};
