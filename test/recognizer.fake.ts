import type { FaultInjector } from '../dev/faultInjector';
import type { FakePermissions } from '../dev/permissions.fake';
import type { FakePlatform } from '../dev/platform';
import type { RecognizerErrorType, RecognizerListener } from '../src/types/audio';

export interface SpeechOptions {
  wordIntervalMs?: number;
  /** How many times each partial result is delivered. */
  repeatCount?: number;
  /**
   * What the listed words are first heard as. The revision replaces a word (`{ next: 'text' }`),
   * merges words (`{ alright: 'all right' }`) or splits one (`{ 'all right': 'alright' }`).
   */
  mishearings?: Record<string, string>;
  /** How long after a mishearing its revision arrives. A final result revises it in any case. */
  revisionDelayMs?: number;
  /** Words that only the final result has, directly before the phrase. */
  finalPrefix?: string;
  /** Narration that the microphone picks up directly before the phrase. */
  narration?: string;
  /**
   * What the pause after the phrase causes. `reset` restarts the transcript without a final result,
   * and `none` keeps accumulating. The default is `reset` on iOS and `final` on Android.
   */
  ending?: 'reset' | 'none' | 'final' | 'emptyFinal';
}

/** A word, or the words of one mishearing. */
interface Token {
  partialText: string;
  finalText: string;
  awaitsRevision: boolean;
}

const STYLES = {
  ios: { ending: 'reset', pauseMs: 2000, silenceTimeoutMs: 10_000 },
  android: { ending: 'final', pauseMs: 700, silenceTimeoutMs: 5000 },
} as const;

function splitTokens(phrase: string, { mishearings = {} }: SpeechOptions): string[] {
  const patterns = [...Object.keys(mishearings).map((words) => `${words}(?!\\S)`), '\\S+'];
  return phrase.match(new RegExp(patterns.join('|'), 'g')) ?? [];
}

export function createFakeRecognizer(
  platform: FakePlatform,
  faults: FaultInjector,
  permissions: FakePermissions,
) {
  let listener: RecognizerListener | null = null;
  let heardTokens: Token[] = [];
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  function endRequest() {
    clearTimeout(pauseTimer);
    clearTimeout(silenceTimer);
    listener = null;
    heardTokens = [];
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

  function formatTranscript(field: 'partialText' | 'finalText'): string {
    const text = heardTokens.map((token) => token[field]).join(' ');
    return recognizer.style === 'ios' ? text.charAt(0).toUpperCase() + text.slice(1) : text;
  }

  function endUtterance(ending: SpeechOptions['ending']) {
    if (ending === 'reset') {
      heardTokens = [];
    } else if (ending === 'final') {
      emitTranscript(formatTranscript('finalText'), true);
    } else if (ending === 'emptyFinal' && !heardTokens.some((token) => token.awaitsRevision)) {
      // An empty result revises nothing, so it waits for the pause after the last revision.
      emitTranscript('', true);
    }
  }

  function emitPartialResult({ repeatCount = 1, ending }: SpeechOptions) {
    const style = STYLES[recognizer.style];
    restartSilenceTimer();
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => endUtterance(ending ?? style.ending), style.pauseMs);
    for (let count = 0; count < repeatCount; count += 1) {
      emitTranscript(formatTranscript('partialText'));
    }
  }

  function hearToken(text: string, finalText: string, options: SpeechOptions) {
    if (!listener) {
      return;
    }
    if (recognizer.style === 'android' && heardTokens.length === 0) {
      emitTranscript('');
    }
    const { mishearings = {}, revisionDelayMs = 0 } = options;
    const misheardText = Object.hasOwn(mishearings, text) ? mishearings[text] : undefined;
    const awaitsRevision = misheardText !== undefined;
    const token = { partialText: misheardText ?? text, finalText, awaitsRevision };
    heardTokens.push(token);
    emitPartialResult(options);
    if (awaitsRevision) {
      setTimeout(() => {
        if (heardTokens.includes(token)) {
          token.partialText = text;
          token.awaitsRevision = false;
          emitPartialResult(options);
        }
      }, revisionDelayMs);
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
      const { wordIntervalMs = 300, narration = '', finalPrefix = '' } = options;
      const texts = splitTokens(`${narration} ${phrase}`, options);
      for (const [index, text] of texts.entries()) {
        const finalText = index === 0 ? `${finalPrefix} ${text}`.trim() : text;
        setTimeout(() => hearToken(text, finalText, options), index * wordIntervalMs);
      }
      return Math.max(0, texts.length - 1) * wordIntervalMs;
    },
  };
  faults.subscribeToKill(endRequest);
  return recognizer;
}
