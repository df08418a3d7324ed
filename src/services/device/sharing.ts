import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { Files } from '@/services/files';
import type { SharedFileType, Sharing } from '@/services/sharing';

const OPTIONS_BY_TYPE: Record<SharedFileType, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const createDeviceSharing = (files: Files): Sharing => ({
  shareFile: (cachePath, type) => shareAsync(files.cache.getUri(cachePath), OPTIONS_BY_TYPE[type]),
});
