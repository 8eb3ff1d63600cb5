import type { HostInstance } from 'react-native';

import type { DeviceLocale } from '@/domain/language';
import type { PermissionKind, PermissionStatus } from '@/domain/permissions';
import type { AdConsent } from '@/domain/settings';

export interface AdBannerContent {
  title: string;
  description: string;
}

/** Any call may reject or never settle. */
export interface AdService {
  /** Resolves with the banner to display, or null when there is no ad to serve. */
  showBanner(): Promise<AdBannerContent | null>;
  getConsent(): Promise<AdConsent>;
  setConsent(value: AdConsent): Promise<void>;
}

export interface PermissionService {
  /** The permissions that this device can use. No other kind is read or requested. */
  applicableKinds: readonly PermissionKind[];
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Opens at most one system prompt, and settles when it closes. */
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings, without waiting for the user's return. */
  openSystemSettings(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Drives the hardware. The caller applies the toggles and the ringer mode, and handles rejections. */
export interface KeyFeedbackService {
  playVibration(): Promise<void>;
  /** Does nothing until `loadSound` has resolved. */
  playSound(): Promise<void>;
  loadSound(): Promise<void>;
  /** Releases the audio players, and cancels a `loadSound` that is still pending. */
  unloadSound(): Promise<void>;
}

export type RingerMode = 'normal' | 'vibrate' | 'silent';

export interface RingerService {
  /** Reports the mode once it is known and on each change, for the lifetime of the app. */
  watchMode(listener: (mode: RingerMode) => void): void;
}

export interface AfterCallConfiguration {
  enabled: boolean;
  channelName: string;
  title: string;
  body: string;
  actionLabel: string;
}

export interface AfterCallService {
  /** Stores what the native receiver needs to post the card while JavaScript is not running. */
  setConfiguration(configuration: AfterCallConfiguration): Promise<void>;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface ScreenReaderService {
  isEnabled(): Promise<boolean>;
  announceText(text: string): void;
  moveFocus(element: HostInstance): void;
}

/** Everything outside the app's own code. An entry point supplies the implementations. */
export interface Services {
  ads: AdService;
  permissions: PermissionService;
  storage: KeyValueStorage;
  keyFeedback: KeyFeedbackService;
  ringer: RingerService;
  afterCall: AfterCallService;
  clipboard: ClipboardService;
  screenReader: ScreenReaderService;
  getDeviceLocale: () => DeviceLocale;
  createUuid: () => string;
}
