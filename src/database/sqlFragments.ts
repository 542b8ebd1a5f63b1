import type { SqlExecutor, SqlValue } from '@/types/storage';

/** A subquery over a JSON array parameter, so that any number of values takes one statement. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** The JSON array of the tag names of the enclosing query's `Slide`, in the order added. */
export const SLIDE_TAG_NAMES = `(
  SELECT json_group_array(Tag.name ORDER BY SlideTag.rowid)
  FROM SlideTag CROSS JOIN Tag ON Tag.id = SlideTag.tagId WHERE SlideTag.slideId = Slide.id
)`;

/**
 * Runs a query whose one value is a JSON array named `items`. For thousands of rows, parsing one
 * string is several times faster than converting each column of each row.
 */
export async function selectJsonArray<Item>(
  sql: SqlExecutor,
  query: string,
  parameters?: readonly SqlValue[],
): Promise<Item[]> {
  const [row] = await sql.execute<{ items: string }>(query, parameters);
  return row ? JSON.parse(row.items) : [];
}

export function getTimestamp(): string {
  return new Date().toISOString();
}
