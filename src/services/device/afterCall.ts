import type { AfterCallService } from '@/services';

import { afterCallModule } from './afterCallModule';

export const deviceAfterCallService: AfterCallService = {
  setConfiguration: async (configuration) => {
    await afterCallModule?.setConfiguration(configuration);
  },
};
