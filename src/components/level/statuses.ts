import type { Status } from '@/components/tools/StatusIndicators';
import { levelDescription } from '@/domain/level/description';
import { isEdgePose, POSE_LABELS, type PoseMode } from '@/domain/level/pose';
import type { LevelReading } from '@/domain/level/reading';
import type { SensorStatus } from '@/hooks/useSensorReading';

const FLAT_EXPLANATION =
  'Pitch is positive with the top edge raised, and roll with the right edge lowered. The bubble moves to the high side. Stand the phone on an edge for a tube level.';

const EDGE_EXPLANATION =
  'The angle is that of the edge, positive with its right end raised as you face the screen. Keep the side buttons off the surface. The heading is that of the rear camera.';

export const createPoseStatus = (
  reading: LevelReading | null,
  poseMode: PoseMode,
  onOpenOptions: () => void,
): Status => {
  const actions = [{ label: 'Level options', onPress: onOpenOptions }];
  if (reading === null) {
    const explanation = 'The accelerometer has not delivered a reading.';
    return { id: 'pose', label: 'No reading', tone: 'idle', explanation, actions };
  }
  return {
    id: 'pose',
    label: POSE_LABELS[reading.pose] + (poseMode === 'automatic' ? '' : ' · locked'),
    tone: 'active',
    explanation: isEdgePose(reading.pose) ? EDGE_EXPLANATION : FLAT_EXPLANATION,
    actions,
  };
};

const MISSING_FIELD_STATUSES: Partial<Record<SensorStatus, Omit<Status, 'id'>>> = {
  notFitted: {
    label: 'No compass',
    tone: 'idle',
    explanation:
      'This phone has no magnetometer, so it cannot show a heading. The level works as usual.',
  },
  notResponding: {
    label: 'Compass not responding',
    tone: 'danger',
    explanation:
      'The magnetometer has sent no data for 3 seconds. Reopen this tool. The level works as usual.',
  },
};

/** Null while the first field sample is awaited. */
export const createFieldStatus = (
  reading: LevelReading | null,
  magnetometerStatus: SensorStatus,
): Status | null => {
  if (!reading?.field) {
    const status = MISSING_FIELD_STATUSES[magnetometerStatus];
    return status ? { id: 'field', ...status } : null;
  }
  const { strengthUt, isDisturbed } = reading.field;
  return {
    id: 'field',
    label: `Field ${Math.round(strengthUt)} µT`,
    tone: isDisturbed ? 'warning' : 'active',
    explanation: isDisturbed
      ? levelDescription.flags.fieldDisturbed.explanation
      : 'The strength matches the Earth’s field, which is between 22 and 67 µT. The heading is magnetic: add your local declination for true north. Nearby steel can still bend it.',
  };
};
