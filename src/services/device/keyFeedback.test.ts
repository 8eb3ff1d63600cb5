import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { KeyFeedbackService } from '@/services';

import { createDeviceKeyFeedbackService } from './keyFeedback';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

let keyFeedback: KeyFeedbackService;
/** The method calls that each player received, with the players in order of creation. */
let callsByPlayer: string[][];

function createFakePlayer(): AudioPlayer {
  const calls: string[] = [];
  callsByPlayer.push(calls);

  const player: Partial<AudioPlayer> = {
    pause: () => calls.push('pause'),
    seekTo: async (seconds) => {
      calls.push(`seekTo(${seconds})`);
    },
    play: () => calls.push('play'),
    remove: () => calls.push('remove'),
    release: () => calls.push('release'),
  };
  return player as AudioPlayer;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(createAudioPlayer).mockImplementation(createFakePlayer);
  callsByPlayer = [];
  keyFeedback = createDeviceKeyFeedbackService();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('playVibration', () => {
  it('uses the keyboard haptic on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await keyFeedback.playVibration();

    expect(performAndroidHapticsAsync).toHaveBeenCalledWith(AndroidHaptics.Keyboard_Tap);
    expect(impactAsync).not.toHaveBeenCalled();
  });

  it('uses a light impact on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await keyFeedback.playVibration();

    expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
  });
});

describe('loadSound', () => {
  it('sets an audio mode that mixes with other apps and respects silent mode', async () => {
    await keyFeedback.loadSound();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('creates no player when the audio mode cannot be set', async () => {
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session unavailable'));

    await expect(keyFeedback.loadSound()).rejects.toThrow('Session unavailable');

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it('creates players that keep the audio session active', async () => {
    await keyFeedback.loadSound();

    expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
      keepAudioSessionActive: true,
    });
  });

  it('creates one set of players for overlapping calls', async () => {
    await Promise.all([keyFeedback.loadSound(), keyFeedback.loadSound()]);

    expect(createAudioPlayer).toHaveBeenCalledTimes(3);
  });

  it('loads again when it follows a cancelled load', async () => {
    await Promise.all([
      keyFeedback.loadSound(),
      keyFeedback.unloadSound(),
      keyFeedback.loadSound(),
    ]);

    await keyFeedback.playSound();

    expect(callsByPlayer.flat()).toContain('play');
  });
});

describe('playSound', () => {
  it('does nothing before the sound is loaded', async () => {
    await keyFeedback.playSound();

    expect(callsByPlayer).toEqual([]);
  });

  it('pauses and rewinds a player before it plays', async () => {
    await keyFeedback.loadSound();

    await keyFeedback.playSound();

    expect(callsByPlayer[0]).toEqual(['pause', 'seekTo(0)', 'play']);
  });

  it('uses the players in rotation', async () => {
    await keyFeedback.loadSound();

    await Promise.all(Array.from({ length: 4 }, () => keyFeedback.playSound()));

    const playCounts = callsByPlayer.map((calls) => calls.filter((call) => call === 'play').length);
    expect(playCounts).toEqual([2, 1, 1]);
  });

  it('does not play a player that was released during the seek', async () => {
    await keyFeedback.loadSound();

    await Promise.all([keyFeedback.playSound(), keyFeedback.unloadSound()]);

    expect(callsByPlayer[0]).toEqual(['pause', 'seekTo(0)', 'remove', 'release']);
  });
});

describe('unloadSound', () => {
  it('unregisters and releases every player', async () => {
    await keyFeedback.loadSound();

    await keyFeedback.unloadSound();

    expect(callsByPlayer).toEqual(Array(3).fill(['remove', 'release']));
  });

  it('cancels a pending load', async () => {
    await Promise.all([keyFeedback.loadSound(), keyFeedback.unloadSound()]);

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });
});
