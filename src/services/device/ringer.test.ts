import { Platform } from 'react-native';
import { addRingerListener, addSilentListener, type Mode } from 'react-native-volume-manager';

import { deviceRingerService } from './ringer';

jest.mock('react-native-volume-manager', () => ({
  addRingerListener: jest.fn(),
  addSilentListener: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
});

describe('deviceRingerService', () => {
  it.each([
    { mode: 'NORMAL', status: false, expected: 'normal' },
    { mode: 'MUTED', status: true, expected: 'normal' },
    { mode: 'VIBRATE', status: true, expected: 'vibrate' },
    { mode: 'SILENT', status: true, expected: 'silent' },
  ])('reports the Android mode $mode as $expected', ({ mode, status, expected }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const listener = jest.fn();
    deviceRingerService.watchMode(listener);

    const emitEvent = jest.mocked(addRingerListener).mock.lastCall?.[0];
    emitEvent?.({ mode: mode as Mode, status });

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it.each([
    { isMuted: true, expected: 'silent' },
    { isMuted: false, expected: 'normal' },
  ])('reports $expected on iOS when isMuted is $isMuted', ({ isMuted, expected }) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const listener = jest.fn();
    deviceRingerService.watchMode(listener);

    const emitEvent = jest.mocked(addSilentListener).mock.lastCall?.[0];
    emitEvent?.({ isMuted, initialQuery: true });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
