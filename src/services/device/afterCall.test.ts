import type { AfterCallConfiguration, AfterCallService } from '@/services';

const CONFIGURATION: AfterCallConfiguration = {
  enabled: true,
  channelName: 'Nach dem Anruf',
  title: 'Anruf beendet',
  body: 'Noch etwas zu rechnen?',
  actionLabel: 'Rechner öffnen',
};

/** The adapter looks up its native module on import, so each test imports it again. */
function importService(nativeModules: Record<string, object>): AfterCallService {
  jest.resetModules();
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: (name: string) => nativeModules[name] ?? null,
  }));
  return jest.requireActual('./afterCall').deviceAfterCallService;
}

describe('deviceAfterCallService', () => {
  it('passes the configuration to the native module', async () => {
    const setConfiguration = jest.fn();
    const afterCall = importService({ AfterCall: { setConfiguration } });

    await afterCall.setConfiguration(CONFIGURATION);

    expect(setConfiguration).toHaveBeenCalledWith(CONFIGURATION);
  });

  it('resolves where the native module is absent', async () => {
    const afterCall = importService({});

    await expect(afterCall.setConfiguration(CONFIGURATION)).resolves.toBeUndefined();
  });
});
