import { router } from 'expo-router';
import { useState } from 'react';

import { CalibrationSheet } from '@/components/calibration/CalibrationSheet';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { SENSOR_NAMES, type ToolId, TOOLS } from '@/components/tools/registry';
import { CALIBRATION_DEFINITIONS, formatCalibration } from '@/domain/calibration/definitions';
import { formatProvenance } from '@/domain/calibration/provenance';
import type { CalibrationKey } from '@/domain/measurements/measurement';
import { getToolRoute } from '@/hooks/pointNavigation';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useIsSensorMissing } from '@/hooks/useIsSensorMissing';
import { useCalibrationStore } from '@/stores/calibration.store';

interface CalibrationGroup {
  toolId: ToolId;
  keys: CalibrationKey[];
  /** Listed only while they are set. */
  optionalKeys?: CalibrationKey[];
  /** Opens the tool's own guided calibration. */
  guideTitle: string;
}

const GROUPS: CalibrationGroup[] = [
  { toolId: 'light', keys: ['luxFactor'], guideTitle: 'Compare with a lux meter' },
  { toolId: 'sound', keys: ['splOffsetDb'], guideTitle: 'Compare with a sound meter' },
  {
    toolId: 'level',
    keys: ['pitchZero', 'rollZero'],
    optionalKeys: ['leftEdgeZero', 'rightEdgeZero', 'topEdgeZero', 'bottomEdgeZero'],
    guideTitle: 'Calibrate by reversal',
  },
  {
    toolId: 'ruler',
    keys: ['rulerScale', 'screenDiagonalIn'],
    guideTitle: 'Check against a bank card',
  },
];

interface GroupSectionProps {
  group: CalibrationGroup;
  onSelectKey: (key: CalibrationKey) => void;
}

const GroupSection = ({ group, onSelectKey }: GroupSectionProps) => {
  const { toolId, keys, optionalKeys = [], guideTitle } = group;
  const { title, icon, primarySensor } = TOOLS[toolId];
  const { decimalSeparator } = useDisplayPreferences();
  const calibrations = useCalibrationStore((store) => store.calibrations);
  const isSensorMissing = useIsSensorMissing(primarySensor);

  return (
    <Section title={title}>
      {[...keys, ...optionalKeys.filter((key) => key in calibrations)].map((key) => {
        const calibration = calibrations[key];
        return (
          <ListRow
            key={key}
            title={CALIBRATION_DEFINITIONS[key].label}
            subtitle={calibration && formatProvenance(calibration)}
            value={
              calibration ? formatCalibration(key, calibration.value, decimalSeparator) : 'Not set'
            }
            onPress={() => onSelectKey(key)}
          />
        );
      })}
      {primarySensor && isSensorMissing ? (
        <ListRow
          icon={icon}
          color="secondary"
          title={`${SENSOR_NAMES[primarySensor]} not fitted`}
        />
      ) : (
        <ListRow
          icon={icon}
          color="accent"
          title={guideTitle}
          onPress={() => router.push(`${getToolRoute(toolId)}?calibrate=1`)}
        />
      )}
    </Section>
  );
};

export const CalibrationScreen = () => {
  const [openKey, setOpenKey] = useState<CalibrationKey | null>(null);
  return (
    <Screen title="Calibration">
      <Banner
        tone="info"
        message="Calibrate against a traceable reference before professional use. Saved measurements keep the values that they were taken with."
      />
      {GROUPS.map((group) => (
        <GroupSection key={group.toolId} group={group} onSelectKey={setOpenKey} />
      ))}
      {openKey !== null && (
        <CalibrationSheet calibrationKey={openKey} onClose={() => setOpenKey(null)} />
      )}
    </Screen>
  );
};
