const MAX_TAG_WORD_COUNT = 3;
/** Anything longer is dictation or a recognizer fault, even if every word is a command. */
const MAX_UTTERANCE_WORD_COUNT = 20;

/** Punctuation separates words, except for an apostrophe or a hyphen inside one. */
const WORD_PATTERN = /[^\s\p{P}]+(?:['’-][^\s\p{P}]+)*/gu;

type TransportCommandType = 'faster' | 'slower' | 'normal' | 'stop' | 'go' | 'back' | 'next';

export type TagCommandType = 'tag' | 'group';

export type VoiceCommand =
  { type: TransportCommandType } | { type: TagCommandType; tagName: string | null };

const COMMAND_TYPES_BY_PHRASE: ReadonlyMap<string, TransportCommandType> = new Map([
  ['faster', 'faster'],
  ['go faster', 'faster'],
  ['slower', 'slower'],
  ['go slower', 'slower'],
  ['normal', 'normal'],
  ['normal speed', 'normal'],
  ['stop', 'stop'],
  ['go', 'go'],
  ['back', 'back'],
  ['go back', 'back'],
  ['next', 'next'],
  ['next slide', 'next'],
  ['next photo', 'next'],
]);

export const COMMAND_PHRASES = [...COMMAND_TYPES_BY_PHRASE.keys(), 'tag', 'group', 'cancel'];

export function isTagCommandType(word: string | undefined): word is TagCommandType {
  return word === 'tag' || word === 'group';
}

/** The words of `transcript` in lower case, without punctuation. */
export function splitWords(transcript: string): string[] {
  return transcript.toLowerCase().match(WORD_PATTERN) ?? [];
}

export function removeFillerWords(words: readonly string[]): string[] {
  return words.filter((word) => word !== 'please');
}

/** Null unless `words` has the length of a tag name. */
export function joinTagName(words: readonly string[]): string | null {
  return words.length > 0 && words.length <= MAX_TAG_WORD_COUNT ? words.join(' ') : null;
}

/** The commands that `transcript` wholly consists of. An empty array means unrecognized. */
export function parseTranscript(transcript: string): VoiceCommand[] {
  const words = removeFillerWords(splitWords(transcript));
  if (words.length > MAX_UTTERANCE_WORD_COUNT) {
    return [];
  }
  const commands: VoiceCommand[] = [];
  let index = 0;
  while (index < words.length) {
    const word = words[index] ?? '';
    if (isTagCommandType(word)) {
      const nameWords = words.slice(index + 1);
      const tagName = joinTagName(nameWords);
      return tagName === null && nameWords.length > 0 ? [] : [...commands, { type: word, tagName }];
    }
    const twoWordType = COMMAND_TYPES_BY_PHRASE.get(`${word} ${words[index + 1] ?? ''}`);
    const type = twoWordType ?? COMMAND_TYPES_BY_PHRASE.get(word);
    if (!type) {
      return [];
    }
    commands.push({ type });
    index += twoWordType ? 2 : 1;
  }
  return commands;
}
