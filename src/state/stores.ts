import type { Services } from '@/services';

import { createAdStore, type AdStore } from './adStore';
import { createCalculatorStore, type CalculatorStore } from './calculatorStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createKeyFeedback } from './keyFeedback';
import { createLifecycleStore, type LifecycleStore } from './lifecycleStore';
import { createPermissionStore, type PermissionStore } from './permissionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStorageFaultStore, type StorageFaultStore } from './storageFaultStore';
import { createToastStore, type ToastStore } from './toastStore';
import { createWelcomeStore, type WelcomeStore } from './welcomeStore';

export interface Stores {
  ads: AdStore;
  calculator: CalculatorStore;
  history: HistoryStore;
  lifecycle: LifecycleStore;
  permissions: PermissionStore;
  settings: SettingsStore;
  storageFaults: StorageFaultStore;
  toast: ToastStore;
  welcome: WelcomeStore;
  /** The stateless services that components call, since their input is localized text. */
  services: Pick<Services, 'afterCall' | 'clipboard' | 'screenReader'>;
}

/**
 * Creates the app's state and starts loading it. Call it outside React: Android can remount the
 * root component when a phone folds, and the expression being typed must survive that.
 */
export function createStores(services: Services): Stores {
  const toast = createToastStore();
  const storageFaults = createStorageFaultStore();
  const settings = createSettingsStore(services.storage, storageFaults);
  const history = createHistoryStore(services, storageFaults);
  const permissions = createPermissionStore(services.permissions, settings, toast);
  const welcome = createWelcomeStore(settings, permissions);
  const ads = createAdStore(services.ads, settings);
  const playKeyFeedback = createKeyFeedback(services, settings);
  const calculator = createCalculatorStore(history, toast, () => {
    playKeyFeedback();
    ads.getState().recordKeyPress();
  });
  const lifecycle = createLifecycleStore(services.getDeviceLocale, {
    settings,
    history,
    permissions,
  });

  void lifecycle.getState().startApp();

  return {
    ads,
    calculator,
    history,
    lifecycle,
    permissions,
    settings,
    storageFaults,
    toast,
    welcome,
    services,
  };
}
