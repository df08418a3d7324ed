import { format } from 'date-fns';

import { AppText } from '@/components/display/AppText';
import { getChangeColor } from '@/components/display/changeColor';
import { PrimaryReading } from '@/components/display/PrimaryReading';
import { Section } from '@/components/display/Section';
import { Banner } from '@/components/feedback/Banner';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { Measurement } from '@/domain/measurements/measurement';
import type { FormattedValue } from '@/domain/measurements/toolDescription';
import { joinUnit } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { DetailRow } from './DetailRow';

interface EntryProps {
  measurement: Measurement;
}

const formatValue = (
  { tool, values, units }: Measurement,
  name: string,
  preferences: DisplayPreferences,
): FormattedValue =>
  TOOL_DESCRIPTIONS[tool].formatValue(name, values[name], units[name], preferences);

/** When the entry was taken, its main value, and what limits its quality. */
export const EntryHeadline = ({ measurement }: EntryProps) => {
  const preferences = useDisplayPreferences();
  const description = TOOL_DESCRIPTIONS[measurement.tool];
  const mainName = description.getMainValueName(measurement);
  const { change } = description.summarize(measurement, preferences);

  return (
    <>
      <AppText weight="medium">{format(measurement.takenAt, 'EEEE d MMMM yyyy, HH:mm')}</AppText>
      {mainName !== null && mainName in measurement.values && (
        <PrimaryReading
          value={formatValue(measurement, mainName, preferences)}
          secondaryValue={
            change === null
              ? undefined
              : { label: 'Against baseline', text: change, color: getChangeColor(change) }
          }
        />
      )}
      {measurement.flags.map((flag) => (
        <Banner
          key={flag}
          tone="warning"
          title={description.flags[flag]?.label}
          message={description.flags[flag]?.explanation ?? flag}
        />
      ))}
    </>
  );
};

/** Every value and text field but the main value. */
export const EntryValues = ({ measurement }: EntryProps) => {
  const preferences = useDisplayPreferences();
  const mainName = TOOL_DESCRIPTIONS[measurement.tool].getMainValueName(measurement);
  const rows = [
    ...Object.keys(measurement.values)
      .filter((name) => name !== mainName)
      .map((name) => formatValue(measurement, name, preferences)),
    ...Object.entries(measurement.textFields).map(([label, text]) => ({ label, text, unit: '' })),
  ];
  if (rows.length === 0) return null;

  return (
    <Section title="Values">
      {rows.map(({ label, text, unit }, index) => (
        <DetailRow key={index} label={label} text={joinUnit(text, unit)} />
      ))}
    </Section>
  );
};
