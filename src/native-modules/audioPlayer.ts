import pLimit from 'p-limit';
import type { EventSubscription } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '@/types/audio';
import { NativeAudioSession } from './specs/NativeAudioSession';

export function createAudioPlayer(): AudioPlayer {
  const sound = createSound();
  // The library runs each call on a background thread, so unserialized calls race.
  const enqueue = pLimit(1);
  const subscribers = new Set<EventSubscription[]>();
  let latestPlaybackId = 0;
  let isLoaded = false;

  /** A subscribed screen keeps the session, or the user's music would resume between slides. */
  function deactivateSessionIfIdle() {
    if (!isLoaded && subscribers.size === 0) {
      NativeAudioSession.deactivate('player');
    }
  }

  async function unloadFile() {
    isLoaded = false;
    await sound.stopPlayer();
  }

  async function playFile(path: string, onEnd: () => void) {
    try {
      await unloadFile();
      await NativeAudioSession.activate('player');
      // With a progress listener as well, iOS would report an interruption as the end.
      sound.addPlaybackEndListener(onEnd);
      await sound.startPlayer(path);
      isLoaded = true;
    } finally {
      deactivateSessionIfIdle();
    }
  }

  function stop() {
    latestPlaybackId += 1;
    return enqueue(async () => {
      await unloadFile();
      deactivateSessionIfIdle();
    });
  }

  return {
    play(path, onEnd) {
      latestPlaybackId += 1;
      const playbackId = latestPlaybackId;
      return enqueue(playFile, path, () => {
        if (playbackId === latestPlaybackId) {
          // A finished file that stays loaded would replay on `resume`.
          stop();
          onEnd();
        }
      });
    },

    pause: () =>
      enqueue(async () => {
        if (isLoaded) {
          await sound.pausePlayer();
        }
      }),

    resume: () =>
      enqueue(async () => {
        if (isLoaded) {
          await NativeAudioSession.activate('player');
          await sound.resumePlayer();
        }
      }),

    stop,

    setVolume: (volume) =>
      enqueue(async () => {
        await sound.setVolume(volume);
      }),

    subscribeToInterruptions(listener) {
      const subscriptions = [
        NativeAudioSession.onInterruption(listener),
        NativeAudioSession.onHeadphonesDisconnect(listener),
      ];
      subscribers.add(subscriptions);
      NativeAudioSession.setMonitoringEnabled(true);

      return () => {
        for (const subscription of subscriptions) {
          subscription.remove();
        }
        subscribers.delete(subscriptions);
        NativeAudioSession.setMonitoringEnabled(subscribers.size > 0);
        enqueue(deactivateSessionIfIdle);
      };
    },
  };
}
