import { MAX_SLIDE_COUNT, MAX_TAG_LENGTH, MAX_TITLE_LENGTH } from '@/types/entities';
import { formatNumber } from '@/utils/format';
import { normalizeTagName } from '@/utils/tagName';
import { countCodePoints, truncateCodePoints } from '@/utils/text';
import { UserFacingError } from '@/utils/UserFacingError';

/** Today's date in the device locale, such as "10 January". */
export function getDefaultTitle(): string {
  return new Date().toLocaleDateString(undefined, { day: 'numeric', month: 'long' });
}

/** The stored form of a typed title. It is empty if the input is blank. */
export function normalizeTitle(input: string): string {
  return truncateCodePoints(input.trim(), MAX_TITLE_LENGTH);
}

export function getDuplicateTitle(title: string): string {
  const suffix = ' copy';
  return truncateCodePoints(title, MAX_TITLE_LENGTH - suffix.length).trimEnd() + suffix;
}

export function assertSlideCount(slideCount: number): void {
  if (slideCount > MAX_SLIDE_COUNT) {
    throw new UserFacingError(`A show can hold up to ${formatNumber(MAX_SLIDE_COUNT)} slides`);
  }
}

/** Returns the normalized name, or throws the reason why `input` is not a tag name. */
export function parseTagName(input: string): string {
  const name = normalizeTagName(input);
  if (name === '') {
    throw new UserFacingError('A tag needs a name');
  }
  if (countCodePoints(name) > MAX_TAG_LENGTH) {
    throw new UserFacingError(`A tag can have up to ${MAX_TAG_LENGTH} characters`);
  }
  return name;
}
