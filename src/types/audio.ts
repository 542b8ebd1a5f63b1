import type { Unsubscribe } from './device';

export interface RecordingListener {
  /** Fires about ten times per second. `level` is the input level from 0 to 1. */
  onProgress(elapsedMs: number, level: number): void;
  /** A call or another app took the microphone. The file is unplayable until `stop` runs. */
  onInterruption(): void;
}

/** Calls take effect in the order made, whether or not the caller awaits them. */
export interface AudioRecorder {
  /** Records AAC audio into a new .m4a file at `path`. */
  start(path: string, listener: RecordingListener): Promise<void>;
  /** Finalizes the file and returns its duration in milliseconds. Rejects if it is unreadable. */
  stop(): Promise<number>;
}

/** Calls take effect in the order made, whether or not the caller awaits them. */
export interface AudioPlayer {
  /**
   * Replaces the current playback; rejects if the file cannot be played. `onEnd` fires only when
   * this file plays to its end, and the platform can fail to report that.
   */
  play(path: string, onEnd: () => void): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Does nothing if no file is loaded. */
  stop(): Promise<void>;
  /** From 0 to 1. Also applies to files played later. */
  setVolume(volume: number): Promise<void>;
  /** Reports a call or lost headphones, whether or not a file is playing. */
  subscribeToInterruptions(listener: () => void): Unsubscribe;
}

export type RecognizerErrorType =
  'silence' | 'cancelled' | 'transient' | 'unavailable' | 'permission';

/** A request ends with its final transcript or its first error, and reports nothing afterwards. */
export interface RecognizerListener {
  /** Transcripts repeat, accumulate, get revised and reset. A final one can be empty. */
  onTranscript(transcript: string, isFinal: boolean): void;
  onError(type: RecognizerErrorType): void;
}

/** On-device English speech recognition. Calls take effect in the order made. */
export interface Recognizer {
  /** Whether this device can recognize without a network. Never prompts for permission. */
  isAvailable(): Promise<boolean>;
  /**
   * Replaces the current request. `hints` are phrases to favor. Never rejects: a failure to start
   * reaches `listener.onError`.
   */
  start(hints: readonly string[], listener: RecognizerListener): Promise<void>;
  /** Releases the microphone. The stopped request reports nothing more. Never rejects. */
  stop(): Promise<void>;
}
