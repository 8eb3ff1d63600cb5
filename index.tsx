import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { AppRoot } from '@/components/root/AppRoot';
import { createDeviceAdService } from '@/services/device/ads';
import { deviceAfterCallService } from '@/services/device/afterCall';
import { deviceClipboardService } from '@/services/device/clipboard';
import { createDeviceKeyFeedbackService } from '@/services/device/keyFeedback';
import { getDeviceLocale } from '@/services/device/locale';
import { createDevicePermissionService } from '@/services/device/permissions';
import { deviceRingerService } from '@/services/device/ringer';
import { deviceScreenReaderService } from '@/services/device/screenReader';
import { createStores } from '@/state/stores';

const stores = createStores({
  ads: createDeviceAdService(),
  permissions: createDevicePermissionService(AsyncStorage),
  storage: AsyncStorage,
  keyFeedback: createDeviceKeyFeedbackService(),
  ringer: deviceRingerService,
  afterCall: deviceAfterCallService,
  clipboard: deviceClipboardService,
  screenReader: deviceScreenReaderService,
  getDeviceLocale,
  createUuid: randomUUID,
});

registerRootComponent(() => <AppRoot stores={stores} />);
