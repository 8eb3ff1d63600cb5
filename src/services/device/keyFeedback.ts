import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { KeyFeedbackService } from '@/services';

const CLICK_ASSET: number = require('../../../assets/key-click.wav');

/** Players are used in rotation, so that a fast key press does not cut off the previous click. */
const PLAYER_COUNT = 3;

export function createDeviceKeyFeedbackService(): KeyFeedbackService {
  let isSoundRequested = false;
  let players: AudioPlayer[] = [];
  let playerIndex = 0;

  async function loadSound(): Promise<void> {
    isSoundRequested = true;
    // Without mixWithOthers, a click takes audio focus from music and navigation.
    // On Android this call also turns the speakerphone on, so app.json blocks MODIFY_AUDIO_SETTINGS.
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
    if (isSoundRequested && players.length === 0) {
      players = Array.from({ length: PLAYER_COUNT }, createClickPlayer);
    }
  }

  async function unloadSound(): Promise<void> {
    isSoundRequested = false;
    players.forEach(releasePlayer);
    players = [];
  }

  async function playSound(): Promise<void> {
    const player = players[playerIndex];
    if (player === undefined) {
      return;
    }
    playerIndex = (playerIndex + 1) % PLAYER_COUNT;

    // Android leaves a finished player unpaused, so seekTo alone would play without a ringer check.
    player.pause();
    await player.seekTo(0);
    // unloadSound may have released the player during the seek.
    if (players.includes(player)) {
      player.play();
    }
  }

  return { playVibration, playSound, loadSound, unloadSound };
}

function playVibration(): Promise<void> {
  // On Android, impactAsync vibrates for 43 to 60 ms, which is too long for typing.
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
    : impactAsync(ImpactFeedbackStyle.Light);
}

function createClickPlayer(): AudioPlayer {
  // By default, iOS deactivates the audio session after each click.
  return createAudioPlayer(CLICK_ASSET, { keepAudioSessionActive: true });
}

function releasePlayer(player: AudioPlayer): void {
  // remove() only unregisters the player from expo-audio; release() frees the native player.
  player.remove();
  player.release();
}
