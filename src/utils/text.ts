const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that users treat as equal although Unicode decomposition keeps them apart. */
const EQUIVALENT_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(EQUIVALENT_CHARACTERS).join('')}]`, 'g');

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/**
 * The form in which text is compared: without case, accents or repeated whitespace.
 * `Slide.captionKey` stores it, so a change here needs a migration.
 */
export function getSearchKey(text: string): string {
  return collapseWhitespace(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(EQUIVALENT_PATTERN, (character) => EQUIVALENT_CHARACTERS[character] ?? character);
}
