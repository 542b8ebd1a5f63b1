/** A subquery over a JSON array parameter, so that any number of values takes one statement. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** The JSON array of the tag names of the enclosing query's `Slide`, in the order added. */
export const SLIDE_TAG_NAMES = `(
  SELECT json_group_array(name) FROM (
    SELECT Tag.name FROM SlideTag JOIN Tag ON Tag.id = SlideTag.tagId
    WHERE SlideTag.slideId = Slide.id ORDER BY SlideTag.rowid
  )
)`;

export function getTimestamp(): string {
  return new Date().toISOString();
}
