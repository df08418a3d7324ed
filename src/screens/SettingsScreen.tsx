import { router } from 'expo-router';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { Screen } from '@/components/layout/Screen';
import { PurchaseSection } from '@/components/purchase/PurchaseSection';
import { useSetting } from '@/hooks/useSetting';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const SEPARATOR_OPTIONS = [
  { value: ',', label: 'Comma' },
  { value: ';', label: 'Semicolon' },
] as const;

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'sunlight', label: 'Sunlight' },
] as const;

export const SettingsScreen = () => {
  const [unitSystem, setUnitSystem] = useSetting('unitSystem');
  const [csvSeparator, setCsvSeparator] = useSetting('csvSeparator');
  const [theme, setTheme] = useSetting('theme');

  return (
    <Screen title="Settings">
      <SegmentedControl
        label="Units"
        isLabelVisible
        options={UNIT_OPTIONS}
        value={unitSystem}
        onChange={setUnitSystem}
      />
      <SegmentedControl
        label="CSV separator"
        isLabelVisible
        options={SEPARATOR_OPTIONS}
        value={csvSeparator}
        onChange={setCsvSeparator}
      />
      <SegmentedControl
        label="Theme"
        isLabelVisible
        options={THEME_OPTIONS}
        value={theme}
        onChange={setTheme}
      />
      <Section title="Your data">
        <ListRow
          icon="map-marker-path"
          title="Jobs and routes"
          onPress={() => router.navigate('/jobs')}
        />
        <ListRow
          icon="vibrate"
          title="Vibration baselines"
          onPress={() => router.navigate('/baselines')}
        />
        <ListRow
          icon="backup-restore"
          title="Backup and restore"
          onPress={() => router.navigate('/backup')}
        />
      </Section>
      <PurchaseSection />
      <Section title="Plumbline">
        <ListRow
          icon="information-outline"
          title="Accuracy notice"
          onPress={() => router.navigate('/notice')}
        />
        <ListRow
          icon="shield-lock-outline"
          title="Privacy"
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="cellphone-information"
          title="About"
          onPress={() => router.navigate('/about')}
        />
      </Section>
    </Screen>
  );
};
