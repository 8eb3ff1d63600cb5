import { SLOW_BANNER_DELAY_MS } from '../../dev/fakes/ads';
import { startStores } from '../../tests/support/startStores';
import { createTestServices } from '../../tests/support/testServices';

it('discards a response in flight when the consent changes', async () => {
  const { ads } = await startStores(createTestServices({ adMode: 'slow' }));
  ads.getState().requestBanner();
  await jest.advanceTimersByTimeAsync(100);
  ads.getState().chooseConsent('personalised');
  await jest.advanceTimersByTimeAsync(SLOW_BANNER_DELAY_MS);

  expect(ads.getState().banner).toBeNull();
});

it('discards a banner that is waiting for typing to stop when the consent changes', async () => {
  const { ads } = await startStores(createTestServices({ adMode: 'ok' }));
  ads.getState().recordKeyPress();
  ads.getState().requestBanner();
  await jest.advanceTimersByTimeAsync(100);
  ads.getState().chooseConsent('personalised');
  await jest.advanceTimersByTimeAsync(1000);

  expect(ads.getState().banner).toBeNull();
});
