import { useState } from 'react';
import { Image, Pressable, View } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { Banner } from '@/components/feedback/Banner';
import { useServices } from '@/hooks/useServices';

import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photoPath: string;
  thumbnailPath: string | null;
}

/** An entry's thumbnail, which opens the zoomable photo. */
export const PhotoViewer = ({ photoPath, thumbnailPath }: PhotoViewerProps) => {
  const { files } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const thumbnailUri = files.document.getUri(thumbnailPath ?? photoPath);

  if (failedUri === thumbnailUri) {
    return (
      <Banner tone="warning" icon="image-off-outline" message="The photo could not be opened." />
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open photo"
        onPress={() => setIsOpen(true)}
        className="aspect-[16/10] w-full max-w-[480px] self-center overflow-hidden rounded-2xl border border-border bg-black active:opacity-70"
      >
        <Image
          aria-hidden
          source={{ uri: thumbnailUri }}
          onError={() => setFailedUri(thumbnailUri)}
          style={{ flex: 1 }}
        />
        <View className="absolute bottom-2 right-2 rounded-full bg-black/70 p-2">
          <Icon name="magnify-plus-outline" size={22} color="onPrimary" />
        </View>
      </Pressable>
      {isOpen && (
        <ZoomablePhoto uri={files.document.getUri(photoPath)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};
