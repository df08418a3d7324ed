import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { Section } from '@/components/display/Section';
import { Screen } from '@/components/layout/Screen';

interface PrivacyFact {
  icon: IconName;
  title: string;
  text: string;
}

// docs/privacy.md states the same facts. Change both together.
const SECTIONS: { title: string; facts: PrivacyFact[] }[] = [
  {
    title: 'On this phone',
    facts: [
      {
        icon: 'database-outline',
        title: 'Your work',
        text: 'Measurements, notes, photos, jobs, points, baselines and calibration are stored only here. Deleting the app deletes them.',
      },
      {
        icon: 'microphone-outline',
        title: 'Microphone and camera',
        text: 'Sound is analysed as it arrives and never saved. Photos are read on the phone and saved without their location. Plumbline never asks where you are.',
      },
      {
        icon: 'cloud-off-outline',
        title: 'No cloud backup',
        text: 'Your work is kept out of iCloud and Google backups. To move to a new phone, use Backup and restore in Settings.',
      },
    ],
  },
  {
    title: 'Only when you share it',
    facts: [
      {
        icon: 'export-variant',
        title: 'CSV files, reports and backups',
        text: 'They are made on the phone and go only where you send them. They can hold notes, job and point names, photos, the phone’s model and a report’s author. They are not encrypted.',
      },
    ],
  },
  {
    title: 'What other companies receive',
    facts: [
      {
        icon: 'advertisements',
        title: 'Google, for the ad on Home',
        text: 'Your IP address, which shows your rough location, a device or app identifier, the ads you see and tap, app launches and diagnostics. Ads are not personalised and your advertising ID is not used. Ads never start while you are offline or once you have removed them.',
      },
      {
        icon: 'storefront-outline',
        title: 'Apple or Google, for the purchase',
        text: 'When you are online, Plumbline asks the store for the price and whether you own “Remove ads”. The store takes the payment. Plumbline never sees your name or card.',
      },
      {
        icon: 'text-recognition',
        title: 'Google, for text recognition',
        text: 'On iPhone and iPad, the Reader’s library (ML Kit) sends the device model, app version, an installation identifier, timings and errors. It never sends the photo or its text. On Android, Plumbline removes the part that sends this.',
      },
    ],
  },
];

const FactRow = ({ icon, title, text }: PrivacyFact) => (
  <View accessible className="flex-row gap-3 p-4">
    <Icon name={icon} size={22} color="secondary" />
    <View className="flex-1 gap-1">
      <AppText weight="medium">{title}</AppText>
      <AppText variant="label" weight="regular" color="secondary">
        {text}
      </AppText>
    </View>
  </View>
);

export const PrivacyScreen = () => (
  <Screen title="Privacy">
    <View className="gap-2 py-2">
      <Icon name="shield-lock-outline" size={36} color="accent" />
      <AppText variant="heading">Plumbline collects nothing and shares nothing</AppText>
      <AppText color="secondary">
        There is no account, no server and no analytics. Your readings leave this phone only when
        you export them.
      </AppText>
    </View>
    {SECTIONS.map(({ title, facts }) => (
      <Section key={title} title={title}>
        {facts.map((fact) => (
          <FactRow key={fact.title} {...fact} />
        ))}
      </Section>
    ))}
  </Screen>
);
