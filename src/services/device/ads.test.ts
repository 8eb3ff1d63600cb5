import { createDeviceAdService } from './ads';

describe('createDeviceAdService', () => {
  it('starts with unknown consent', async () => {
    await expect(createDeviceAdService().getConsent()).resolves.toBe('unknown');
  });

  it('returns the consent that was set', async () => {
    const ads = createDeviceAdService();

    await ads.setConsent('nonPersonalised');

    await expect(ads.getConsent()).resolves.toBe('nonPersonalised');
  });

  it('answers no fill even with consent', async () => {
    const ads = createDeviceAdService();

    await ads.setConsent('personalised');

    await expect(ads.showBanner()).resolves.toBeNull();
  });
});
