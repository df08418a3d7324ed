import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from './files';
import { createDeviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the file URI with the MIME type for Android and the UTI for iOS', async () => {
  await createDeviceSharing(createDeviceFiles()).shareFile('exports/a.csv', 'csv');

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/a.csv`, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});
