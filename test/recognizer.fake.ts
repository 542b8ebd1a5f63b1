import type { FaultInjector } from '../dev/faultInjector';
import type { FakePermissions } from '../dev/permissions.fake';
import type { FakePlatform } from '../dev/platform';
import type { RecognizerErrorType, RecognizerListener } from '../src/types/audio';

export interface SpeechOptions {
  wordIntervalMs?: number;
  /** How many times each partial result is delivered. */
  repeatCount?: number;
  /** What each listed word is first heard as, before a revision: `{ next: 'text' }`. */
  mishearings?: Record<string, string>;
  /** Narration that the microphone picks up directly before the phrase. */
  narration?: string;
  /**
   * What the pause after the phrase causes. `reset` restarts the transcript without a final result,
   * and `none` keeps accumulating. The default is `reset` on iOS and `final` on Android.
   */
  ending?: 'reset' | 'none' | 'final' | 'emptyFinal';
}

const STYLES = {
  ios: { ending: 'reset', pauseMs: 2000, silenceTimeoutMs: 10_000 },
  android: { ending: 'final', pauseMs: 700, silenceTimeoutMs: 5000 },
} as const;

export function createFakeRecognizer(
  platform: FakePlatform,
  faults: FaultInjector,
  permissions: FakePermissions,
) {
  let listener: RecognizerListener | null = null;
  let heardWords: string[] = [];
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  function endRequest() {
    clearTimeout(pauseTimer);
    clearTimeout(silenceTimer);
    listener = null;
    heardWords = [];
  }

  function emitTranscript(transcript: string, isFinal = false) {
    const currentListener = listener;
    if (isFinal) {
      endRequest();
    }
    currentListener?.onTranscript(transcript, isFinal);
  }

  function emitError(type: RecognizerErrorType) {
    const currentListener = listener;
    endRequest();
    currentListener?.onError(type);
  }

  function restartSilenceTimer() {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(
      () => emitError('silence'),
      STYLES[recognizer.style].silenceTimeoutMs,
    );
  }

  function formatTranscript(words: string[]): string {
    const text = words.join(' ');
    return recognizer.style === 'ios' ? text.charAt(0).toUpperCase() + text.slice(1) : text;
  }

  function endUtterance(ending: SpeechOptions['ending']) {
    if (ending === 'reset') {
      heardWords = [];
    } else if (ending !== 'none') {
      emitTranscript(ending === 'final' ? formatTranscript(heardWords) : '', true);
    }
  }

  function hearWord(word: string, { repeatCount = 1, mishearings = {}, ending }: SpeechOptions) {
    if (!listener) {
      return;
    }
    const style = STYLES[recognizer.style];
    const partials = recognizer.style === 'android' && heardWords.length === 0 ? [''] : [];
    if (Object.hasOwn(mishearings, word)) {
      partials.push(formatTranscript([...heardWords, mishearings[word] as string]));
    }
    heardWords.push(word);
    partials.push(...Array<string>(repeatCount).fill(formatTranscript(heardWords)));

    restartSilenceTimer();
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => endUtterance(ending ?? style.ending), style.pauseMs);
    for (const partial of partials) {
      emitTranscript(partial);
    }
  }

  function getStartError(): RecognizerErrorType | null {
    if (!recognizer.supportsOnDevice) {
      return 'unavailable';
    }
    const isPermitted =
      permissions.getStatus('microphone') === 'granted' &&
      permissions.getStatus('speech') === 'granted';
    return isPermitted ? recognizer.startError : 'permission';
  }

  const recognizer = {
    style: platform,
    supportsOnDevice: true,
    /** While set, every request fails with this error. */
    startError: null as RecognizerErrorType | null,
    startCount: 0,
    /** The hints of the latest request. */
    hints: [] as readonly string[],
    isAvailable: async (): Promise<boolean> => recognizer.supportsOnDevice,
    async start(hints: readonly string[], requestListener: RecognizerListener) {
      endRequest();
      recognizer.startCount += 1;
      recognizer.hints = hints;
      listener = requestListener;
      const error = getStartError();
      if (error) {
        silenceTimer = setTimeout(() => emitError(error), 0);
      } else {
        restartSilenceTimer();
      }
    },
    stop: async () => endRequest(),
    isListening: () => listener !== null,
    emitTranscript,
    emitError,
    /**
     * Streams `phrase` on timers and returns the delay of its last word in milliseconds.
     * A word spoken while no request is running is lost.
     */
    say(phrase: string, options: SpeechOptions = {}): number {
      const { wordIntervalMs = 300, narration = '' } = options;
      const words = `${narration} ${phrase}`.split(/\s+/).filter(Boolean);
      for (const [index, word] of words.entries()) {
        setTimeout(() => hearWord(word, options), index * wordIntervalMs);
      }
      return Math.max(0, words.length - 1) * wordIntervalMs;
    },
  };
  faults.subscribeToKill(endRequest);
  return recognizer;
}
