import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { chooseBrowserFile } from '../browser/files';
import { loadAccelerometerReplay } from '../fakes/accelerometer';
import { loadMicrophoneReplay } from '../fakes/microphone';
import { loadLargeLog } from '../sampleData/largeLog';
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

const createDataCommand = (
  label: string,
  load: (services: Services) => Promise<void>,
): Command => ({
  label,
  run: async (services) => {
    await load(services);
    return 'Sample data loaded';
  },
});

export const COMMANDS: Command[] = [
  createDataCommand('Load sample data', loadSampleJob),
  createDataCommand('Add 1,000 entries', (services) => loadLargeLog(services, 1000)),
  createDataCommand('Add 100,000 entries', (services) => loadLargeLog(services, 100_000)),
  ...(Platform.OS === 'web' ? REPLAY_COMMANDS : []),
];
