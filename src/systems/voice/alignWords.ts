import { removeFillerWords } from './parseTranscript';

/** Cheaper than an edit, because a revision often recovers a word that the recognizer missed. */
const INSERTION_COST = 1;
const EDIT_COST = 3;
/** These limits bound the work for a transcript of any length. */
const MAX_COMPARED_WORD_COUNT = 20;
const MAX_COMPARED_WORD_LENGTH = 20;

export interface Alignment {
  /** How many leading words of the new transcript correspond to the earlier words. */
  wordCount: number;
  /** 0 if those words have the same letters, 1 if they have nothing in common. */
  difference: number;
}

function getLetters(words: readonly string[]): string[] {
  return removeFillerWords(words).flatMap((word) => [...word.slice(0, MAX_COMPARED_WORD_LENGTH)]);
}

/** One row of the edit distance table: `costs[n]` is the distance from `n` of `earlierLetters`. */
function getNextCosts(costs: number[], earlierLetters: string[], letter: string): number[] {
  const nextCosts = [(costs[0] ?? 0) + INSERTION_COST];
  for (const [index, earlierLetter] of earlierLetters.entries()) {
    const substitution = (costs[index] ?? 0) + (letter === earlierLetter ? 0 : EDIT_COST);
    const insertion = (costs[index + 1] ?? 0) + INSERTION_COST;
    const deletion = (nextCosts[index] ?? 0) + EDIT_COST;
    nextCosts.push(Math.min(substitution, insertion, deletion));
  }
  return nextCosts;
}

/**
 * Finds the prefix of `words` with the least edit distance from `earlierWords`. It compares letters,
 * so a revision may split, merge, add or replace words.
 */
export function alignWords(earlierWords: readonly string[], words: readonly string[]): Alignment {
  // Most transcripts only repeat or extend the earlier words.
  if (earlierWords.every((word, index) => word === words[index])) {
    return { wordCount: earlierWords.length, difference: 0 };
  }
  const startIndex = Math.max(earlierWords.length - MAX_COMPARED_WORD_COUNT, 0);
  const earlierLetters = getLetters(earlierWords.slice(startIndex));
  const maxCost = earlierLetters.length * EDIT_COST;
  const candidateWords = words.slice(startIndex, earlierWords.length + MAX_COMPARED_WORD_COUNT);

  let costs = Array.from({ length: earlierLetters.length + 1 }, (_, index) => index * EDIT_COST);
  let best = { wordCount: startIndex, cost: maxCost };
  for (const [index, word] of candidateWords.entries()) {
    for (const letter of getLetters([word])) {
      costs = getNextCosts(costs, earlierLetters, letter);
    }
    const wordCount = startIndex + index + 1;
    const cost = costs.at(-1) ?? 0;
    // A tie goes to the prefix that is closest to `earlierWords` in length.
    if (cost < best.cost || (cost === best.cost && wordCount <= earlierWords.length)) {
      best = { wordCount, cost };
    }
  }
  return { wordCount: best.wordCount, difference: best.cost / (maxCost || 1) };
}
