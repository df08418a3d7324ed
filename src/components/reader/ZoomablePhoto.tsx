import { ImageZoom } from '@likashefqet/react-native-image-zoom';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/display/AppText';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ThemeScope } from '@/components/layout/ThemeScope';

const MAX_SCALE = 8;

interface ZoomablePhotoProps {
  uri: string;
  onClose: () => void;
}

/** A photo on the whole screen. It is open for as long as it is mounted. */
export const ZoomablePhoto = ({ uri, onClose }: ZoomablePhotoProps) => {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo"
      onRequestClose={onClose}
    >
      <ThemeScope>
        <View
          className="flex-1 bg-surface"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <ScreenHeader
            title="Photo"
            leadingAction={{ icon: 'close', label: 'Close', onPress: onClose }}
          />
          <View
            className="flex-1 overflow-hidden bg-black"
            accessible
            role="img"
            aria-label="Full-size photo"
          >
            {/* On Android a modal is a window of its own, outside the app's gesture root. */}
            <GestureHandlerRootView>
              <ImageZoom uri={uri} maxScale={MAX_SCALE} isDoubleTapEnabled />
            </GestureHandlerRootView>
          </View>
          <AppText variant="label" color="secondary" className="p-4 text-center">
            Pinch or double-tap to zoom
          </AppText>
        </View>
      </ThemeScope>
    </Modal>
  );
};
