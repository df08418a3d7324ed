import { useState } from 'react';

import { NumberField } from '@/components/controls/NumberField';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { FormSheet } from '@/components/layout/FormSheet';
import type { LightLevel } from '@/domain/light/illuminance';
import {
  createTypedLightLevel,
  type TypedQuantity,
  validateTypedLight,
} from '@/domain/light/typedLight';
import { getDisplayUnit } from '@/domain/units/unitSystem';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useNumberInput } from '@/hooks/useNumberInput';

interface TypedLightSheetProps {
  onSubmit: (level: LightLevel) => void;
  onClose: () => void;
}

const QUANTITY_OPTIONS = [
  { value: 'illuminance', label: 'Illuminance' },
  { value: 'ev100', label: 'EV100' },
] as const;

export const TypedLightSheet = ({ onSubmit, onClose }: TypedLightSheetProps) => {
  const { unitSystem } = useDisplayPreferences();
  const [quantity, setQuantity] = useState<TypedQuantity>('illuminance');
  const { value, fieldProps } = useNumberInput('', (typedValue) =>
    validateTypedLight(typedValue, quantity, unitSystem),
  );
  const isEv = quantity === 'ev100';

  return (
    <FormSheet
      title="Light level"
      submitLabel="Use this value"
      failureMessage="The value was not applied."
      isSubmitDisabled={value === null}
      hasUnsavedInput={value !== null}
      onSubmit={() => {
        if (value !== null) onSubmit(createTypedLightLevel(value, quantity, unitSystem));
      }}
      onClose={onClose}
    >
      <SegmentedControl
        label="Quantity"
        options={QUANTITY_OPTIONS}
        value={quantity}
        onChange={setQuantity}
      />
      <NumberField
        {...fieldProps}
        label="Value"
        isLabelVisible={false}
        isLarge
        autoFocus
        unit={isEv ? 'EV' : getDisplayUnit('lx', unitSystem)}
        allowsNegative={isEv}
        hint={
          isEv
            ? 'Full sun 15, overcast 12, office 7, lit street 3.'
            : 'As a light meter at the subject reads it.'
        }
      />
    </FormSheet>
  );
};
