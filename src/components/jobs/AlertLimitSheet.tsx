import { useState } from 'react';

import { updatePoint } from '@/actions/points';
import { NumberField } from '@/components/controls/NumberField';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { FormSheet } from '@/components/layout/FormSheet';
import { getMeasurementTool } from '@/domain/jobs/activePoint';
import {
  getTargetLabel,
  LIMIT_SIGNIFICANT_DIGITS,
  type LimitTarget,
} from '@/domain/jobs/alertLimit';
import type { AlertLimit, Point } from '@/domain/jobs/job';
import { getToolUnitSystem } from '@/domain/jobs/trend';
import { formatSignificant } from '@/domain/numbers/format';
import {
  convertFromUnitSystem,
  convertToUnitSystem,
  getDisplayUnit,
} from '@/domain/units/unitSystem';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useServices } from '@/hooks/useServices';

const DIRECTION_OPTIONS = [
  { value: 'above', label: 'Above' },
  { value: 'below', label: 'Below' },
] as const;

interface AlertLimitSheetProps {
  point: Point;
  target: LimitTarget;
  onClose: () => void;
}

export const AlertLimitSheet = ({ point, target, onClose }: AlertLimitSheetProps) => {
  const services = useServices();
  const preferences = useDisplayPreferences();
  const unitSystem = getToolUnitSystem(getMeasurementTool(point.tool), preferences.unitSystem);
  const { alertLimit } = point;

  const formatLimit = ({ value, unit }: AlertLimit): string =>
    formatSignificant(
      convertToUnitSystem(value, unit, unitSystem).value,
      LIMIT_SIGNIFICANT_DIGITS,
      preferences.decimalSeparator,
      { plain: true },
    );

  const isSameTarget =
    alertLimit?.valueName === target.valueName && alertLimit.unit === target.unit;
  const initialText = isSameTarget ? formatLimit(alertLimit) : '';
  const input = useNumberInput(initialText);
  // Too little light is the usual fault; for the other tools it is too much.
  const [direction, setDirection] = useState(
    alertLimit?.direction ?? (target.unit === 'lx' ? 'below' : 'above'),
  );
  const isRemoval = isSameTarget && input.fieldProps.value.trim() === '';

  const saveLimit = (): Promise<void> =>
    updatePoint(services, point.id, {
      alertLimit:
        input.value === null
          ? null
          : {
              ...target,
              direction,
              value: convertFromUnitSystem(input.value, target.unit, unitSystem).value,
            },
    });

  return (
    <FormSheet
      title="Alert limit"
      submitLabel={isRemoval ? 'Remove limit' : 'Save limit'}
      failureMessage="The limit was not saved."
      isSubmitDisabled={input.value === null && !isRemoval}
      hasUnsavedInput={input.fieldProps.value !== initialText}
      onSubmit={saveLimit}
      onClose={onClose}
    >
      <SegmentedControl
        label="Mark a reading that is"
        isLabelVisible
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={setDirection}
      />
      <NumberField
        {...input.fieldProps}
        label={getTargetLabel(point, target, preferences)}
        unit={getDisplayUnit(target.unit, unitSystem)}
        hint="Your own limit, not a standard’s. Leave it empty for none."
        allowsNegative
      />
    </FormSheet>
  );
};
