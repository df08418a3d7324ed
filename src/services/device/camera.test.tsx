import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createDeviceCamera } from './camera';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: class MockCameraView extends Component {
      takePictureAsync = mockTakePicture;
      render() {
        return createElement('CameraView', { ...this.props, testID: 'camera-view' });
      }
    },
  };
});

const renderPreview = (props = {}) => {
  const { Preview } = createDeviceCamera();
  const ref = createRef();
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(<Preview ref={ref} isTorchOn={false} zoom={0} {...callbacks} {...props} />);
  return { handle: ref.current, viewProps: screen.getByTestId('camera-view').props, ...callbacks };
};

describe('createDeviceCamera', () => {
  it('reports a permission that cannot be requested again as blocked', async () => {
    const response = { status: 'denied', granted: false, canAskAgain: false };
    Camera.requestCameraPermissionsAsync.mockResolvedValue(response);
    await expect(createDeviceCamera().permission.request()).resolves.toBe('blocked');
  });

  it('resolves a capture to the URI of the picture', async () => {
    mockTakePicture.mockResolvedValue({ uri: 'file:///cache/Camera/a.jpg', width: 3, height: 4 });
    await expect(renderPreview().handle.capturePhoto()).resolves.toBe('file:///cache/Camera/a.jpg');
  });

  it('rejects a capture that returns no picture', async () => {
    mockTakePicture.mockResolvedValue(undefined);
    await expect(renderPreview().handle.capturePhoto()).rejects.toThrow('unmounted camera view');
  });

  it('turns the torch on', () => {
    expect(renderPreview({ isTorchOn: true }).viewProps.enableTorch).toBe(true);
  });

  it('uses half of the exponential zoom range on iOS and the whole linear range on Android', () => {
    expect(renderPreview({ zoom: 1 }).viewProps.zoom).toBe(Platform.OS === 'ios' ? 0.5 : 1);
  });

  it('reports a camera that cannot start', () => {
    const { viewProps, onError } = renderPreview();
    viewProps.onMountError({ message: 'Camera could not be started' });
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
