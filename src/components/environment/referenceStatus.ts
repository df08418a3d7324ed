import { formatDistanceStrict } from 'date-fns';

import type { Status } from '@/components/tools/StatusIndicators';
import { type RelativeAltitude, STALE_REFERENCE_AGE_MIN } from '@/domain/environment/altitude';
import { environmentDescription } from '@/domain/environment/description';

const NO_REFERENCE_STATUS: Status = {
  id: 'reference',
  label: 'No reference',
  tone: 'idle',
  explanation:
    'Tap Set reference at the starting level, then carry the phone up or down to read the height difference.',
};

const describeAge = (ageMin: number | null): string => {
  if (ageMin === null) return 'age unknown';
  if (ageMin === 0) return 'just set';
  return ageMin < 120 ? `${ageMin} min old` : `${formatDistanceStrict(0, ageMin * 60_000)} old`;
};

export const createReferenceStatus = (
  altitude: RelativeAltitude | null,
  onClear: () => void,
): Status => {
  if (altitude === null) return NO_REFERENCE_STATUS;
  return {
    id: 'reference',
    label: `Reference ${describeAge(altitude.referenceAgeMin)}`,
    tone: altitude.isStale ? 'warning' : 'active',
    explanation: altitude.isStale
      ? environmentDescription.flags.staleReference.explanation
      : `Heights are measured from where the reference was set. Weather also changes the pressure, so a reference goes stale after ${STALE_REFERENCE_AGE_MIN} minutes.`,
    actions: [{ label: 'Clear reference', onPress: onClear }],
  };
};
