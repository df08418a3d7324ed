import type { DecimalSeparator } from '@/domain/preferences';

export interface DeviceInfo {
  model: string;
  /** "Android 15" */
  osVersion: string;
  appVersion: string;
}

export interface AppActivity {
  /** False in the background, during a call and under a system prompt. */
  isActive(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface Haptics {
  playTick(): void;
  playSuccess(): void;
}

/** The operating system's general facilities. */
export interface System {
  appActivity: AppActivity;
  haptics: Haptics;
  getDeviceInfo(): DeviceInfo;
  getDecimalSeparator(): DecimalSeparator;
  createId(): string;
  copyText(text: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}
