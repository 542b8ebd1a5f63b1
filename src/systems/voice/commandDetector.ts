import {
  isTagCommandType,
  joinTagName,
  parseTranscript,
  removeFillerWords,
  type TagCommandType,
  type VoiceCommand,
} from './parseTranscript';
import { createUtteranceSegmenter, type Utterance } from './utteranceSegmenter';

const UTTERANCE_END_DELAY_MS = 450;
/** People pause before a tag name and between its words. */
const TAG_UTTERANCE_END_DELAY_MS = 900;
/** Words this soon after unrecognized speech are the rest of the same sentence. */
const CONTINUATION_WINDOW_MS = 800;

export type Detection =
  | { type: 'commands'; commands: readonly VoiceCommand[]; text: string }
  | { type: 'cancel' | 'unrecognized' | 'ignored' };

interface Listener {
  /** The command whose tag name the player is waiting for, if any. */
  getPromptType(): TagCommandType | null;
  isNarrationPlaying(): boolean;
  onUtteranceStart(): void;
  /** Runs once for each utterance, and again if a revision corrects an unrecognized one. */
  onDetection(detection: Detection): void;
}

function interpretCommands(words: readonly string[]): Detection {
  const text = words.join(' ');
  const commands = parseTranscript(text);
  return commands.length > 0 ? { type: 'commands', commands, text } : { type: 'unrecognized' };
}

function interpretTagName(words: readonly string[], type: TagCommandType): Detection {
  // The answer may repeat the command: "tag", then "tag beach".
  const tagName = joinTagName(words[0] === type ? words.slice(1) : words);
  if (tagName === null) {
    return { type: 'unrecognized' };
  }
  return tagName === 'cancel'
    ? { type: 'cancel' }
    : { type: 'commands', commands: [{ type, tagName }], text: `${type} ${tagName}` };
}

/** Decides which of the recognizer's words are meant for the player. */
export function createCommandDetector(listener: Listener) {
  let lastUnrecognizedWordTimeMs = Number.NEGATIVE_INFINITY;
  let wasNarrationPlaying = false;

  function getEndDelayMs(words: readonly string[]): number {
    const awaitsTagName =
      listener.getPromptType() !== null ||
      isTagCommandType(removeFillerWords(words)[0]) ||
      parseTranscript(words.join(' ')).some(({ type }) => isTagCommandType(type));
    return awaitsTagName ? TAG_UTTERANCE_END_DELAY_MS : UTTERANCE_END_DELAY_MS;
  }

  function interpretWords(words: readonly string[]): Detection {
    if (words.length === 0) {
      return { type: 'ignored' };
    }
    const promptType = listener.getPromptType();
    return promptType ? interpretTagName(words, promptType) : interpretCommands(words);
  }

  /** The microphone hears the narration too, and the user must be able to interrupt it. */
  function interpretUnrecognized(words: readonly string[]): Detection {
    if (!wasNarrationPlaying && !listener.isNarrationPlaying()) {
      return { type: 'unrecognized' };
    }
    return words.at(-1) === 'stop' ? interpretCommands(['stop']) : { type: 'ignored' };
  }

  function handleUtteranceEnd(utterance: Utterance): { isCorrectable: boolean } {
    const words = removeFillerWords(utterance.words);
    const isContinuation =
      !utterance.isCorrection &&
      utterance.firstWordTimeMs - lastUnrecognizedWordTimeMs <= CONTINUATION_WINDOW_MS;
    const detection: Detection = isContinuation ? { type: 'unrecognized' } : interpretWords(words);
    if (detection.type !== 'unrecognized') {
      listener.onDetection(detection);
      return { isCorrectable: false };
    }
    lastUnrecognizedWordTimeMs = utterance.lastWordTimeMs;
    const fallback = interpretUnrecognized(words);
    listener.onDetection(fallback);
    return { isCorrectable: !isContinuation && fallback.type !== 'commands' };
  }

  return createUtteranceSegmenter({
    getEndDelayMs,
    onStart() {
      wasNarrationPlaying = listener.isNarrationPlaying();
      listener.onUtteranceStart();
    },
    onEnd: handleUtteranceEnd,
  });
}
