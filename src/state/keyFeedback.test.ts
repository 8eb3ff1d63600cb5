import { flushPromises, saveExpression, startStores } from '../../tests/support/startStores';
import { createPendingPromise, createTestServices } from '../../tests/support/testServices';

it.each`
  ringerMode   | vibration | keySound | vibrationCount | soundCount
  ${'normal'}  | ${true}   | ${true}  | ${1}           | ${1}
  ${'normal'}  | ${true}   | ${false} | ${1}           | ${0}
  ${'normal'}  | ${false}  | ${true}  | ${0}           | ${1}
  ${'normal'}  | ${false}  | ${false} | ${0}           | ${0}
  ${'vibrate'} | ${true}   | ${true}  | ${1}           | ${0}
  ${'vibrate'} | ${true}   | ${false} | ${1}           | ${0}
  ${'vibrate'} | ${false}  | ${true}  | ${0}           | ${0}
  ${'vibrate'} | ${false}  | ${false} | ${0}           | ${0}
  ${'silent'}  | ${true}   | ${true}  | ${0}           | ${0}
  ${'silent'}  | ${true}   | ${false} | ${0}           | ${0}
  ${'silent'}  | ${false}  | ${true}  | ${0}           | ${0}
  ${'silent'}  | ${false}  | ${false} | ${0}           | ${0}
`(
  'plays $vibrationCount vibration and $soundCount sound for ringer $ringerMode, vibration $vibration, keySound $keySound',
  async ({ ringerMode, vibration, keySound, vibrationCount, soundCount }) => {
    const services = createTestServices({ ringerMode, settings: { vibration, keySound } });
    (await startStores(services)).calculator.getState().pressKey('7');
    await flushPromises();

    expect(services.keyFeedback.playVibration).toHaveBeenCalledTimes(vibrationCount);
    expect(services.keyFeedback.playSound).toHaveBeenCalledTimes(soundCount);
  },
);

it('stops when the phone is switched to silent', async () => {
  const services = createTestServices();
  const stores = await startStores(services);
  const [reportMode] = services.ringer.watchMode.mock.lastCall;
  reportMode('silent');
  stores.calculator.getState().pressKey('7');

  expect(services.keyFeedback.playVibration).not.toHaveBeenCalled();
});

it('plays nothing until the ringer mode is known', async () => {
  const services = { ...createTestServices(), ringer: { watchMode: jest.fn() } };
  (await startStores(services)).calculator.getState().pressKey('7');

  expect(services.keyFeedback.playVibration).not.toHaveBeenCalled();
});

it.each([
  [false, 0],
  [true, 1],
])('loads the sound, when keySound is %s, %i times', async (keySound, loadCount) => {
  const services = createTestServices({ settings: { keySound } });
  await startStores(services);

  expect(services.keyFeedback.loadSound).toHaveBeenCalledTimes(loadCount);
});

it('unloads the sound when key sound is switched off', async () => {
  const services = createTestServices({ settings: { keySound: true } });
  (await startStores(services)).settings.getState().updateSettings({ keySound: false });

  expect(services.keyFeedback.unloadSound).toHaveBeenCalledTimes(1);
});

it.each([
  ['hangs', createPendingPromise],
  ['fails', () => Promise.reject(new Error('Injected failure'))],
])('does not affect typing when the hardware %s', async (_, implementation) => {
  const services = createTestServices({ settings: { keySound: true } });
  for (const method of Object.values(services.keyFeedback))
    method.mockImplementation(implementation);
  const stores = await startStores(services);
  saveExpression(stores, '40*1.75');

  expect(stores.calculator.getState().lastResult).toBe('70');
});
