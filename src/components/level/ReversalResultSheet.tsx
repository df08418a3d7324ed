import { useState } from 'react';

import { isReferenceTooLong, ReferenceField } from '@/components/calibration/ReferenceField';
import { AppText } from '@/components/display/AppText';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { FormSheet } from '@/components/layout/FormSheet';
import { CALIBRATION_DEFINITIONS, formatCalibration } from '@/domain/calibration/definitions';
import type { Reversal } from '@/domain/level/reversal';
import type { CalibrationKey } from '@/domain/measurements/measurement';
import { CALIBRATION_NOT_SAVED, useCalibrationActions } from '@/hooks/useCalibrationActions';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

const DEFAULT_REFERENCE = '180° reversal';

interface ReversalResultSheetProps {
  reversal: Reversal;
  onClose: () => void;
}

export const ReversalResultSheet = ({ reversal, onClose }: ReversalResultSheetProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const { saveValues } = useCalibrationActions();
  const [reference, setReference] = useState(DEFAULT_REFERENCE);
  const zeroEntries = Object.entries(reversal.zero) as [CalibrationKey, number][];

  return (
    <FormSheet
      title="Reversal result"
      submitLabel="Save calibration"
      failureMessage={CALIBRATION_NOT_SAVED}
      isSubmitDisabled={isReferenceTooLong(reference)}
      hasUnsavedInput={reference !== DEFAULT_REFERENCE}
      onSubmit={() => saveValues(reversal.zero, reference)}
      onClose={onClose}
    >
      <AppText color="secondary">
        The zero is the phone’s own error. Once saved, it is removed from every reading in this
        pose.
      </AppText>
      <Section>
        {zeroEntries.map(([key, value]) => (
          <ListRow
            key={key}
            title={CALIBRATION_DEFINITIONS[key].label}
            value={formatCalibration(key, value, decimalSeparator)}
          />
        ))}
        <ListRow
          title="True angle of the surface"
          value={formatCalibration('pitchZero', reversal.surfaceDeg, decimalSeparator)}
        />
      </Section>
      <ReferenceField value={reference} onChangeText={setReference} />
    </FormSheet>
  );
};
