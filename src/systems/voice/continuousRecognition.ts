import { getMonotonicTimeMs } from '@/systems/playback/monotonicTime';
import type { Recognizer, RecognizerErrorType } from '@/types/audio';

/** One delay per consecutive failure. The failure after the last one is final. */
const RETRY_DELAYS_MS = [250, 500, 1000, 2000];
/** Keeps a recognizer that reports silence at once from restarting in a busy loop. */
const MIN_SILENT_REQUEST_MS = 250;

export type RecognitionFailure = 'unavailable' | 'permission';

interface Listener {
  getHints(): readonly string[];
  onTranscript(transcript: string, isFinal: boolean): void;
  /** A request ended without a final transcript. */
  onRequestError(): void;
  /** Recognition has stopped and does not restart by itself. */
  onFailure(failure: RecognitionFailure): void;
}

/** Chains the recognizer's requests, each of which ends at a final transcript or an error. */
export function createContinuousRecognition(recognizer: Recognizer, listener: Listener) {
  let isRunning = false;
  let failureCount = 0;
  let requestTimeMs = 0;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function handleTranscript(transcript: string, isFinal: boolean): void {
    // Android sends an empty partial result even in a request that then fails.
    if (isFinal || transcript !== '') {
      failureCount = 0;
    }
    listener.onTranscript(transcript, isFinal);
    if (isFinal) {
      restartRequest(transcript === '' ? getSilenceDelayMs() : 0);
    }
  }

  function handleError(type: RecognizerErrorType): void {
    listener.onRequestError();
    if (type === 'silence') {
      failureCount = 0;
      restartRequest(getSilenceDelayMs());
      return;
    }
    const isRetryable = type === 'transient' || type === 'cancelled';
    const retryDelayMs = isRetryable ? RETRY_DELAYS_MS[failureCount] : undefined;
    if (retryDelayMs === undefined) {
      stop();
      listener.onFailure(type === 'permission' ? 'permission' : 'unavailable');
    } else {
      failureCount += 1;
      restartRequest(retryDelayMs);
    }
  }

  function getSilenceDelayMs(): number {
    return requestTimeMs + MIN_SILENT_REQUEST_MS - getMonotonicTimeMs();
  }

  function startRequest(): void {
    requestTimeMs = getMonotonicTimeMs();
    void recognizer.start(listener.getHints(), {
      onTranscript: handleTranscript,
      onError: handleError,
    });
  }

  function restartRequest(delayMs: number): void {
    // The command that the request delivered can have stopped recognition.
    if (!isRunning) {
      return;
    }
    if (delayMs > 0) {
      restartTimer = setTimeout(startRequest, delayMs);
    } else {
      startRequest();
    }
  }

  function start(): void {
    isRunning = true;
    failureCount = 0;
    startRequest();
  }

  function stop(): void {
    if (isRunning) {
      isRunning = false;
      clearTimeout(restartTimer);
      void recognizer.stop();
    }
  }

  return { start, stop };
}
