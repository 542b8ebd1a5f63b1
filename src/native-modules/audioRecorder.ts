import pLimit from 'p-limit';
import type { EventSubscription } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import type { AudioRecorder, RecordingListener } from '@/types/audio';
import { NativeAudioSession } from './specs/NativeAudioSession';

const PROGRESS_INTERVAL_SEC = 0.1;
/** About the noise floor of a quiet room. The meter shows 0 at and below it. */
const SILENCE_DB = -50;

interface Recording {
  path: string;
  interruptionSubscription: EventSubscription;
}

function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

export function createAudioRecorder(): AudioRecorder {
  const sound = createSound();
  // The library runs each call on a background thread, so unserialized calls race.
  const enqueue = pLimit(1);
  let activeRecording: Recording | null = null;

  function releaseRecording(recording: Recording) {
    activeRecording = null;
    recording.interruptionSubscription.remove();
    sound.removeRecordBackListener();
    NativeAudioSession.deactivate('recorder');
  }

  async function startRecording(path: string, listener: RecordingListener) {
    if (activeRecording) {
      throw new Error('AudioRecorder.start: a recording is already in progress');
    }
    const interruptionSubscription = NativeAudioSession.onInterruption(() => {
      interruptionSubscription.remove();
      listener.onInterruption();
    });
    const recording = { path, interruptionSubscription };
    activeRecording = recording;

    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DB }) => {
      if (recording === activeRecording) {
        listener.onProgress(currentPosition, convertDecibelsToLevel(currentMetering));
      }
    });

    try {
      await NativeAudioSession.activate('recorder');
      // 'medium' is mono AAC at 44.1 kHz. The last argument enables metering.
      await sound.startRecorder(path, { AudioQuality: 'medium' }, true);
    } catch (error) {
      releaseRecording(recording);
      throw error;
    }
  }

  async function stopRecording() {
    const recording = activeRecording;
    if (!recording) {
      throw new Error('AudioRecorder.stop: no recording is in progress');
    }
    try {
      await sound.stopRecorder();
    } finally {
      releaseRecording(recording);
    }
    // The last progress event lags the file, and says nothing about whether it can be played.
    return Math.round(await NativeAudioSession.getDurationMs(recording.path));
  }

  return {
    start: (path, listener) => enqueue(startRecording, path, listener),
    stop: () => enqueue(stopRecording),
  };
}
