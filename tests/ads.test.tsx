import { screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  resizeWindow,
  restartApp,
  touchKeys,
} from './support/app';
import { SETTINGS_KEY } from './support/memoryStorage';
import { createPendingPromise, createTestServices } from './support/testServices';
import { launchFirstRun, pressStepButtons } from './support/welcome';
import { SLOW_BANNER_DELAY_MS } from '../dev/fakes/ads';

function queryBanner() {
  return screen.queryByTestId('ad-banner', { includeHiddenElements: true });
}

async function choosePersonalisedAds() {
  await pressButton('Settings');
  await pressButton(/^Ads/);
  await pressControl('radio', 'Personalised ads');
}

describe('order of calls', () => {
  it.each(['/', '/settings', '/privacy'])(
    'makes no call before the language choice, after a restart at %s too',
    async (url) => {
      const services = await launchFirstRun({ adMode: 'ok' });
      await restartApp(services, url);
      await advanceTime(5000);

      for (const method of Object.values(services.ads)) expect(method).not.toHaveBeenCalled();
    },
  );

  it('reads the consent after the language choice', async () => {
    const { ads } = await launchFirstRun();
    await pressStepButtons('Continue');

    expect(ads.getConsent).toHaveBeenCalledTimes(1);
  });

  it('sends each answer', async () => {
    const { ads } = await launchFirstRun();
    await pressStepButtons('Continue', 'Personalised ads', 'Back', 'Non-personalised ads');

    expect(ads.setConsent.mock.calls).toEqual([['personalised'], ['nonPersonalised']]);
  });

  it.each(['/', '/history'])(
    'requests no banner before consent, after a restart at %s too',
    async (url) => {
      const services = await launchFirstRun({ adMode: 'ok' });
      await pressStepButtons('Continue');
      await restartApp(services, url);
      await advanceTime(5000);

      expect(services.ads.showBanner).not.toHaveBeenCalled();
    },
  );

  it.each([{ adConsent: 'unknown' }, { language: null }])(
    'requests no banner on Calculator with %j',
    async (settings) => {
      const { ads } = await launchApp({ adMode: 'ok', settings });

      expect(ads.showBanner).not.toHaveBeenCalled();
    },
  );

  it('requests no banner on another screen than Calculator', async () => {
    const { ads } = await launchApp({ adMode: 'ok', url: '/settings' });

    expect(ads.showBanner).not.toHaveBeenCalled();
  });

  it('requests no banner from a service that has not accepted the stored consent', async () => {
    const services = createTestServices({ adMode: 'ok' });
    services.ads.getConsent.mockResolvedValue('personalised');
    services.ads.setConsent.mockRejectedValue(new Error('Injected failure'));
    await renderApp(services);

    expect(services.ads.showBanner).not.toHaveBeenCalled();
  });
});

it.each([
  ['hanging', createPendingPromise],
  ['failing', () => Promise.reject(new Error('Injected failure'))],
])(
  'completes the first run and calculates, with no error, despite a %s service',
  async (_, implementation) => {
    const { ads, storage } = await launchFirstRun();
    for (const method of Object.values(ads)) method.mockImplementation(implementation);
    await pressStepButtons(
      'Continue',
      'Personalised ads',
      'Continue',
      'Not now',
      'Not now',
      'Finish',
    );
    await touchKeys('40*1.75=');

    expect(screen.getByTestId('result')).toHaveTextContent('70');
    expect(storage.getDocument(SETTINGS_KEY).adConsent).toBe('personalised');
    expect(screen.queryByText(/couldn't|wrong/i)).toBeNull();
  },
);

describe('banner', () => {
  it('is labelled as an ad', async () => {
    await launchApp({ adMode: 'ok' });

    expect(within(queryBanner()).getByText('Ad')).toBeOnTheScreen();
  });

  it.each(['fail', 'noFill'])('stays collapsed in mode %s', async (adMode) => {
    await launchApp({ adMode });
    await advanceTime(10_000);

    expect(queryBanner()).toBeNull();
  });

  it('stays collapsed until a slow response arrives', async () => {
    await launchApp({ adMode: 'slow' });
    await advanceTime(SLOW_BANNER_DELAY_MS - 1);
    expect(queryBanner()).toBeNull();

    await advanceTime(1);

    expect(queryBanner()).toBeOnTheScreen();
  });

  it('opens only after 1 s without a key press', async () => {
    await launchApp({ adMode: 'slow' });
    for (const key of '123456') {
      await touchKeys(key);
      await advanceTime(999);
    }
    expect(queryBanner()).toBeNull();

    await advanceTime(1);

    expect(queryBanner()).toBeOnTheScreen();
  });

  it('stays collapsed on a screen that is too small for it', async () => {
    await resizeWindow(352, 339);
    await launchApp({ adMode: 'ok' });

    expect(queryBanner()).toBeNull();
  });

  it('is removed when the consent changes', async () => {
    await launchApp({ adMode: 'ok' });
    await choosePersonalisedAds();

    expect(queryBanner()).toBeNull();
  });

  it('discards the response to an outdated consent', async () => {
    await launchApp({ adMode: 'slow' });
    await advanceTime(SLOW_BANNER_DELAY_MS - 100);
    await choosePersonalisedAds();
    await pressButton('Back');
    await advanceTime(200);

    expect(queryBanner()).toBeNull();
  });

  it('is requested again under the new consent', async () => {
    await launchApp({ adMode: 'ok' });
    await choosePersonalisedAds();
    await pressButton('Back');

    expect(queryBanner()).toBeOnTheScreen();
  });
});
