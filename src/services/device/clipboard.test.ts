import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { deviceClipboardService } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

describe('deviceClipboardService', () => {
  it('reads the text on the clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('1.75');

    await expect(deviceClipboardService.readText()).resolves.toBe('1.75');
  });

  it('writes text to the clipboard', async () => {
    await deviceClipboardService.writeText('70');

    expect(setStringAsync).toHaveBeenCalledWith('70');
  });
});
