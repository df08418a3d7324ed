import { router } from 'expo-router';
import { useCallback } from 'react';
import { Image, Pressable } from 'react-native';

import { getLatestLogEntry } from '@/database/log';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

/** The thumbnail of the latest Reader entry, which opens that entry. */
export const LastCapture = () => {
  const { database, files } = useServices();
  const query = useQuery(
    useCallback(() => getLatestLogEntry(database, { tool: 'ocr' }), [database]),
  );
  const measurement = query.status === 'loaded' ? query.data?.measurement : null;
  if (!measurement?.thumbnailPath) return null;
  return (
    <Pressable
      role="button"
      aria-label="Open the last saved photo"
      onPress={() => router.push(`/log/${measurement.id}`)}
      className="h-12 w-12 overflow-hidden rounded-xl border-2 border-onPrimary active:opacity-70"
    >
      <Image
        aria-hidden
        source={{ uri: files.document.getUri(measurement.thumbnailPath) }}
        style={{ flex: 1 }}
      />
    </Pressable>
  );
};
