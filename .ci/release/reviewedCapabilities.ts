// A new entry here also needs a look at the privacy page and docs/privacy.md.

/** Each permission with the reason for it. */
export const ANDROID_PERMISSIONS = {
  'android.permission.ACCESS_NETWORK_STATE': 'Detects offline for the ad slot and the purchase',
  'android.permission.CAMERA': 'Reader',
  'android.permission.HIGH_SAMPLING_RATE_SENSORS': 'Vibration',
  'android.permission.INTERNET': 'The ad banner',
  'android.permission.MODIFY_AUDIO_SETTINGS': 'expo-audio sets the audio mode',
  'android.permission.RECORD_AUDIO': 'Sound',
  'android.permission.VIBRATE': 'Haptic ticks',
  'android.permission.WAKE_LOCK': 'Declared by the ads library',
  'com.android.vending.BILLING': 'The "Remove ads" purchase',
};

/** Each Info.plist usage string with the reason for it. */
export const IOS_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'Reader',
  NSLocalNetworkUsageDescription: 'expo-dev-launcher, whose build phase strips it from a release',
  NSMicrophoneUsageDescription: 'Sound',
  NSMotionUsageDescription: 'The barometer',
  NSPhotoLibraryUsageDescription: 'Reader',
};
