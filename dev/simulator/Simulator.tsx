import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/layout/Sheet';
import type { Services } from '@/services/services';

import { type Command, COMMANDS } from './commands';
import { ControlEditor } from './ControlEditor';
import { type ControlGroup, controlGroups } from './controls';

interface SimulatorProps {
  services: Services;
}

const SimulatorSheet = ({ services, onClose }: SimulatorProps & { onClose: () => void }) => {
  const [openGroup, setOpenGroup] = useState<ControlGroup | null>(null);
  const [outcome, setOutcome] = useState<{ tone: 'info' | 'danger'; message: string } | null>(null);

  const runCommand = (command: Command): Promise<void> =>
    command.run(services).then(
      (message) => setOutcome({ tone: 'info', message }),
      (error: Error) => setOutcome({ tone: 'danger', message: error.message }),
    );

  if (openGroup) {
    return (
      <Sheet
        title={openGroup.title}
        onClose={onClose}
        footer={<Button label="All controls" onPress={() => setOpenGroup(null)} />}
      >
        {Object.keys(openGroup.controls).map((key) => (
          <ControlEditor key={key} group={openGroup} controlKey={key} />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet title="Simulator" onClose={onClose} footer={outcome && <Banner {...outcome} />}>
      <Section>
        {COMMANDS.map((command) => (
          <ListRow
            key={command.label}
            title={command.label}
            color="accent"
            accessory={null}
            onPress={() => runCommand(command)}
          />
        ))}
      </Section>
      <Section>
        {controlGroups.map((group) => (
          <ListRow key={group.title} title={group.title} onPress={() => setOpenGroup(group)} />
        ))}
      </Section>
    </Sheet>
  );
};

/** A tab at the right edge of the window, which opens the simulator's controls. */
export const Simulator = ({ services }: SimulatorProps) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <View testID="simulator" style={{ position: 'absolute', right: 0, top: '45%' }}>
        <Pressable
          role="button"
          aria-label="Simulator"
          hitSlop={{ left: 16 }}
          onPress={() => setIsOpen(true)}
          style={{
            width: 15,
            height: 64,
            justifyContent: 'center',
            borderTopLeftRadius: 8,
            borderBottomLeftRadius: 8,
            backgroundColor: '#6d28d9',
          }}
        >
          <Icon name="flask" size={14} color="onPrimary" />
        </Pressable>
      </View>
      {isOpen && (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <SimulatorSheet services={services} onClose={() => setIsOpen(false)} />
        </SafeAreaProvider>
      )}
    </>
  );
};
