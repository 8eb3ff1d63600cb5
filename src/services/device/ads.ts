import type { AdConsent } from '@/domain/settings';
import type { AdService } from '@/services';

/** The release has no ad source, so every request is a no fill. A vendor's adapter goes here. */
export function createDeviceAdService(): AdService {
  let consent: AdConsent = 'unknown';

  return {
    showBanner: async () => null,
    getConsent: async () => consent,
    setConsent: async (value) => {
      consent = value;
    },
  };
}
