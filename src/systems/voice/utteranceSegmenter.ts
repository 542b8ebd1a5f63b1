import { getMonotonicTimeMs } from '@/systems/playback/monotonicTime';
import { alignWords } from './alignWords';
import { COMMAND_PHRASES, parseTranscript, splitWords } from './parseTranscript';

/** A revision follows its word sooner than this, so a different transcript is a new one. */
const MAX_REVISION_DELAY_MS = 800;
/** iOS restarts its transcript after about 2 s of silence, and repeats a result much sooner. */
const MIN_RESET_DELAY_MS = 1500;
/** Limits on `Alignment.difference`: for a revision, and for the words before a long silence. */
const MAX_REVISION_DIFFERENCE = 0.5;
const MAX_SETTLED_DIFFERENCE = 0.2;

export interface Utterance {
  words: readonly string[];
  firstWordTimeMs: number;
  lastWordTimeMs: number;
  /** The recognizer revised the previous, unrecognized utterance into these words. */
  isCorrection: boolean;
}

interface Listener {
  /** How long the transcript must stay unchanged for an utterance of `words` to end. */
  getEndDelayMs(words: readonly string[]): number;
  onStart(): void;
  /**
   * `words` is empty if a revision withdrew all of them. Returns whether a revision may still turn
   * the utterance into a command.
   */
  onEnd(utterance: Utterance): { isCorrectable: boolean };
}

function getWordsAfter(earlierWords: readonly string[], words: readonly string[]): string[] {
  return words.slice(alignWords(earlierWords, words).wordCount);
}

/**
 * Turns transcripts that repeat, accumulate, get revised and reset into utterances, so that each
 * spoken word belongs to exactly one.
 */
export function createUtteranceSegmenter(listener: Listener) {
  let transcriptWords: readonly string[] = [];
  /** The transcript as it was when the last utterance ended. */
  let consumedWords: readonly string[] = [];
  /** The words that precede the last utterance, or null unless that one is correctable. */
  let wordsBeforeCorrectable: readonly string[] | null = null;
  let lastResultTimeMs = 0;
  let utterance: Utterance | null = null;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function endUtterance(): void {
    clearTimeout(endTimer);
    const endedUtterance = utterance;
    if (endedUtterance) {
      utterance = null;
      const precedingWords = consumedWords;
      consumedWords = transcriptWords;
      wordsBeforeCorrectable = listener.onEnd(endedUtterance).isCorrectable ? precedingWords : null;
    }
  }

  /** Ends the current utterance. The next transcript starts from nothing. */
  function endTranscript(): void {
    endUtterance();
    transcriptWords = [];
    consumedWords = [];
    wordsBeforeCorrectable = null;
  }

  /** No platform reports a reset, so it is inferred from the words and their timing. */
  function isReset(words: readonly string[], isFinal: boolean, silenceMs: number): boolean {
    const { wordCount, difference } = alignWords(transcriptWords, words);
    if (!isFinal && silenceMs >= MIN_RESET_DELAY_MS) {
      // Nobody pauses this long within a phrase such as "next slide".
      const addsWords = wordCount < words.length && !COMMAND_PHRASES.includes(words.join(' '));
      return !addsWords || difference > MAX_SETTLED_DIFFERENCE;
    }
    const isMuchShorter = words.length * 2 < transcriptWords.length;
    const isLate = !utterance && silenceMs >= MAX_REVISION_DELAY_MS;
    return difference > MAX_REVISION_DIFFERENCE && (isMuchShorter || isLate);
  }

  /** Reopens the last utterance if it was unrecognized and now reads as commands. */
  function reopenCorrectedUtterance(nowMs: number): void {
    if (!wordsBeforeCorrectable) {
      return;
    }
    const revisedWords = getWordsAfter(wordsBeforeCorrectable, transcriptWords);
    if (parseTranscript(revisedWords.join(' ')).length > 0) {
      consumedWords = wordsBeforeCorrectable;
      wordsBeforeCorrectable = null;
      utterance = { words: [], firstWordTimeMs: nowMs, lastWordTimeMs: nowMs, isCorrection: true };
    }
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
      isCorrection: utterance?.isCorrection ?? false,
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
      reopenCorrectedUtterance(nowMs);
      updateUtterance(getWordsAfter(consumedWords, words), nowMs);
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
