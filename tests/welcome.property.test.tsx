import { act, fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import {
  advanceTime,
  pressAndroidBack,
  renderApp,
  restartApp,
  returnToForeground,
} from './support/app';
import { SETTINGS_KEY } from './support/memoryStorage';
import { createTestServices } from './support/testServices';
import { STEP_DELAY_MS } from './support/welcome';
import { FAKE_AD_MODES } from '../dev/fakes/ads';

const urlArbitrary = fc.constantFrom('/', '/history', '/settings', '/privacy');

const eventArbitrary = fc.oneof(
  // `buttonIndices` count from the bottom of the screen, where the buttons that advance are.
  {
    weight: 9,
    arbitrary: fc.record({
      type: fc.constant('tap'),
      buttonIndices: fc.array(fc.constantFrom(0, 0, 1, 1, 2), { minLength: 1, maxLength: 2 }),
      delayMs: fc.constantFrom(0, STEP_DELAY_MS, STEP_DELAY_MS, STEP_DELAY_MS),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('settle'),
      outcome: fc.constantFrom('granted', 'denied', 'blocked', 'rejected'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constantFrom('back', 'foreground', 'restart'),
      url: urlArbitrary,
    }),
  },
);

/** Wraps the services with recorders of what the two invariants are about. */
function createRecorder(adMode) {
  const services = createTestServices({
    settings: null,
    adMode,
    permissions: { home: 'notAsked' },
  });
  const recorder = {
    services,
    openRequests: [],
    maxOpenRequestCount: 0,
    settingsAtBannerRequests: [],
  };

  services.permissions.requestPermission = () =>
    new Promise((resolve, reject) => {
      recorder.openRequests.push((outcome) =>
        outcome === 'rejected' ? reject(new Error('Injected failure')) : resolve(outcome),
      );
      recorder.maxOpenRequestCount = Math.max(
        recorder.maxOpenRequestCount,
        recorder.openRequests.length,
      );
    });
  const { showBanner } = services.ads;
  services.ads.showBanner = () => {
    recorder.settingsAtBannerRequests.push(services.storage.getDocument(SETTINGS_KEY));
    return showBanner();
  };
  return recorder;
}

async function performEvent(recorder, event) {
  switch (event.type) {
    case 'tap': {
      await advanceTime(event.delayMs);
      const buttons = screen.getAllByRole('button').reverse();
      return act(async () => {
        for (const index of event.buttonIndices) fireEvent.press(buttons[index % buttons.length]);
      });
    }
    case 'settle':
      return act(async () => recorder.openRequests.shift()?.(event.outcome));
    case 'back':
      return pressAndroidBack();
    case 'foreground':
      return returnToForeground();
    case 'restart':
      // A system dialog closes with the process that opened it.
      recorder.openRequests = [];
      return restartApp(recorder.services, event.url);
  }
}

it('never opens two requests, or requests a banner before language and consent', async () => {
  const recorders = [];

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...FAKE_AD_MODES),
      urlArbitrary,
      fc.array(eventArbitrary, { minLength: 30, maxLength: 40 }),
      async (adMode, launchUrl, events) => {
        const recorder = createRecorder(adMode);
        recorders.push(recorder);
        await renderApp(recorder.services, launchUrl);
        for (const event of events) await performEvent(recorder, event);
        screen.unmount();

        expect(recorder.maxOpenRequestCount).toBeLessThanOrEqual(1);
        for (const settings of recorder.settingsAtBannerRequests) {
          expect(settings).toMatchObject({
            language: 'en',
            adConsent: expect.stringMatching(/personalised/i),
          });
        }
      },
    ),
    { seed: 1759, numRuns: 12 },
  );

  // The runs must reach both kinds of request, or the invariants would hold trivially.
  expect(recorders.some((recorder) => recorder.maxOpenRequestCount === 1)).toBe(true);
  expect(recorders.some((recorder) => recorder.settingsAtBannerRequests.length > 0)).toBe(true);
});
