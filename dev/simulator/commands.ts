import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { chooseBrowserFile } from '../browser/files';
import { loadAccelerometerReplay } from '../fakes/accelerometer';
import { loadMicrophoneReplay } from '../fakes/microphone';
import { loadSampleJob } from '../sampleData/sampleJob';

export interface Command {
  label: string;
  /** Resolves to the message that the panel shows. */
  run: (services: Services) => Promise<string>;
}

const createReplayCommand = (label: string, loadReplay: (bytes: Uint8Array) => void): Command => ({
  label,
  run: async () => {
    const bytes = await chooseBrowserFile();
    if (bytes === null) return 'No file chosen';
    loadReplay(bytes);
    return 'Recording loaded';
  },
});

// On a phone the sensors are real, so there is nothing to replay into.
const REPLAY_COMMANDS = [
  createReplayCommand('Replay a CSV file', (bytes) =>
    loadAccelerometerReplay(new TextDecoder().decode(bytes)),
  ),
  createReplayCommand('Replay a WAV file', loadMicrophoneReplay),
];

export const COMMANDS: Command[] = [
  {
    label: 'Load sample data',
    run: async (services) => {
      await loadSampleJob(services);
      return 'Sample data loaded';
    },
  },
  ...(Platform.OS === 'web' ? REPLAY_COMMANDS : []),
];
