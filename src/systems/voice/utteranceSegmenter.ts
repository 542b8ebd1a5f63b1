import { getMonotonicTimeMs } from '@/systems/playback/monotonicTime';
import { splitWords } from './parseTranscript';

/** A revision follows its word sooner than this, so a different transcript is a new one. */
const MAX_REVISION_DELAY_MS = 800;
/** iOS restarts its transcript after about 2 s of silence, and repeats a result much sooner. */
const MIN_RESET_DELAY_MS = 1500;

export interface Utterance {
  words: readonly string[];
  firstWordTimeMs: number;
  lastWordTimeMs: number;
}

interface Listener {
  /** How long the transcript must stay unchanged for an utterance of `words` to end. */
  getEndDelayMs(words: readonly string[]): number;
  onStart(): void;
  /** `words` is empty if a revision withdrew all of them. */
  onEnd(utterance: Utterance): void;
}

function countMatchingWords(first: readonly string[], second: readonly string[]): number {
  return first.filter((word, index) => word === second[index]).length;
}

/**
 * Turns transcripts that repeat, accumulate, get revised and reset into utterances, so that each
 * spoken word belongs to exactly one.
 */
export function createUtteranceSegmenter(listener: Listener) {
  let transcriptWords: readonly string[] = [];
  /** How many of the transcript's leading words belong to utterances that have ended. */
  let consumedWordCount = 0;
  let lastResultTimeMs = 0;
  let utterance: Utterance | null = null;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function endUtterance(): void {
    clearTimeout(endTimer);
    const endedUtterance = utterance;
    if (endedUtterance) {
      utterance = null;
      consumedWordCount += endedUtterance.words.length;
      listener.onEnd(endedUtterance);
    }
  }

  /** Ends the current utterance. The next transcript starts from nothing. */
  function endTranscript(): void {
    endUtterance();
    transcriptWords = [];
    consumedWordCount = 0;
  }

  /** No platform reports a reset, so it is inferred from the words and their timing. */
  function isReset(words: readonly string[], isFinal: boolean, silenceMs: number): boolean {
    const previousCount = transcriptWords.length;
    const isSimilar = countMatchingWords(transcriptWords, words) * 2 >= previousCount;
    if (isSimilar) {
      return !isFinal && words.length <= previousCount && silenceMs >= MIN_RESET_DELAY_MS;
    }
    return words.length * 2 < previousCount || (!utterance && silenceMs >= MAX_REVISION_DELAY_MS);
  }

  function updateUtterance(words: readonly string[], nowMs: number): void {
    if (words.join(' ') === (utterance?.words.join(' ') ?? '')) {
      return;
    }
    if (!utterance) {
      listener.onStart();
    }
    utterance = {
      words,
      firstWordTimeMs: utterance?.firstWordTimeMs ?? nowMs,
      lastWordTimeMs: nowMs,
    };
    clearTimeout(endTimer);
    endTimer = setTimeout(endUtterance, listener.getEndDelayMs(words));
  }

  function handleTranscript(transcript: string, isFinal: boolean): void {
    const words = splitWords(transcript);
    // An empty result withdraws nothing: a short word can be followed by an empty final result.
    if (words.length > 0) {
      const nowMs = getMonotonicTimeMs();
      if (isReset(words, isFinal, nowMs - lastResultTimeMs)) {
        endTranscript();
      }
      transcriptWords = words;
      lastResultTimeMs = nowMs;
      updateUtterance(words.slice(consumedWordCount), nowMs);
    }
    if (isFinal) {
      endTranscript();
    }
  }

  /** Drops the current utterance without reporting it. */
  function discardTranscript(): void {
    utterance = null;
    endTranscript();
  }

  return {
    handleTranscript,
    endTranscript,
    discardTranscript,
    hasUtterance: (): boolean => utterance !== null,
  };
}
