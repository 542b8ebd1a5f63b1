import { collapseWhitespace, getSearchKey } from './text';

const PUNCTUATION_AND_SPACES = /[\p{P} ]/gu;

/** The stored and displayed form of a typed or spoken tag name. It can be empty. */
export function normalizeTagName(input: string): string {
  return collapseWhitespace(input.trim().replace(/^#+/, '')).toLowerCase().normalize('NFC');
}

/**
 * The form in which tags are matched, so that "Café" and "cafe." are one tag.
 * `Tag.nameKey` stores it, so a change here needs a migration.
 */
export function getTagKey(name: string): string {
  const searchKey = getSearchKey(name);
  return searchKey.replace(PUNCTUATION_AND_SPACES, '') || searchKey;
}
