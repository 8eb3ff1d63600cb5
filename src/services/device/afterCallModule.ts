import { requireOptionalNativeModule } from 'expo';

import type { AfterCallConfiguration } from '@/services';

/** The functions that AfterCallModule.kt in modules/after-call defines. */
interface AfterCallModule {
  setConfiguration(configuration: AfterCallConfiguration): Promise<void>;
  isBackgroundRestricted(): Promise<boolean>;
}

/** Null on iOS, which cannot report the end of a call to a closed app. */
export const afterCallModule = requireOptionalNativeModule<AfterCallModule>('AfterCall');
