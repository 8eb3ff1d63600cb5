import '@expo/metro-runtime';

import { AppRoot } from '@/components/root/AppRoot';
import { deviceClipboardService } from '@/services/device/clipboard';
import { createDeviceKeyFeedbackService } from '@/services/device/keyFeedback';
import { getDeviceLocale } from '@/services/device/locale';
import { deviceScreenReaderService } from '@/services/device/screenReader';
import { createStores } from '@/state/stores';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createFakeAdService } from './fakes/ads';
import { createFakeAfterCallService } from './fakes/afterCall';
import { createFakePermissionService } from './fakes/permissions';
import { fakeScreenReaderService } from './fakes/screenReader';
import { readLaunchOptions } from './launchOptions';
import { CallSimulator } from './overlays/CallSimulator';
import { PermissionDialog } from './overlays/PermissionDialog';

const { ad, ringer, ...initialStatuses } = readLaunchOptions();

const afterCall = createFakeAfterCallService();
const permissions = createFakePermissionService({
  initialStatuses,
  storage: AsyncStorage,
  onSettingsClosed: () => stores.lifecycle.getState().resumeApp(),
});

const stores = createStores({
  ads: createFakeAdService(ad),
  permissions,
  storage: AsyncStorage,
  keyFeedback: createDeviceKeyFeedbackService(),
  ringer: { watchMode: (listener) => listener(ringer) },
  afterCall,
  clipboard: deviceClipboardService,
  screenReader: Platform.OS === 'web' ? fakeScreenReaderService : deviceScreenReaderService,
  getDeviceLocale,
  createUuid: randomUUID,
});

registerRootComponent(() => (
  <AppRoot stores={stores}>
    <CallSimulator service={afterCall} />
    <PermissionDialog service={permissions} />
  </AppRoot>
));
