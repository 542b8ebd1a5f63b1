import type { TagSummary } from '@/types/entities';
import type { SqlExecutor } from '@/types/storage';
import { createId } from '@/utils/createId';
import { getTagKey } from '@/utils/tagName';
import { JSON_LIST } from './sqlFragments';

interface TagRow {
  id: string;
  name: string;
}

export async function selectMatchingTag(
  sql: SqlExecutor,
  name: string,
): Promise<TagRow | undefined> {
  const [tag] = await sql.execute<TagRow>(
    'SELECT id, name FROM Tag WHERE nameKey = ? ORDER BY name = ? DESC LIMIT 1',
    [getTagKey(name), name],
  );
  return tag;
}

async function insertTag(sql: SqlExecutor, name: string): Promise<TagRow> {
  const id = createId();
  await sql.execute('INSERT INTO Tag (id, name, nameKey) VALUES (?, ?, ?)', [
    id,
    name,
    getTagKey(name),
  ]);
  return { id, name };
}

async function deleteUnusedTags(sql: SqlExecutor, tagIds: readonly string[]): Promise<void> {
  await sql.execute(
    `DELETE FROM Tag WHERE id IN ${JSON_LIST}
    AND NOT EXISTS (SELECT 1 FROM SlideTag WHERE tagId = Tag.id)`,
    [JSON.stringify([...new Set(tagIds)])],
  );
}

/** Tags the slides with `name`, or with the existing tag that matches it. `name` is normalized. */
export async function insertSlideTags(
  sql: SqlExecutor,
  slideIds: readonly string[],
  name: string,
): Promise<void> {
  const tag = (await selectMatchingTag(sql, name)) ?? (await insertTag(sql, name));
  await sql.execute(
    `INSERT OR IGNORE INTO SlideTag (slideId, tagId)
    SELECT id, ? FROM Slide WHERE id IN ${JSON_LIST}`,
    [tag.id, JSON.stringify(slideIds)],
  );
  // A new tag is unused if every slide was deleted in the meantime.
  await deleteUnusedTags(sql, [tag.id]);
}

export async function deleteSlideTag(
  sql: SqlExecutor,
  slideId: string,
  name: string,
): Promise<void> {
  const rows = await sql.execute<{ tagId: string }>(
    `DELETE FROM SlideTag
    WHERE slideId = ? AND tagId = (SELECT id FROM Tag WHERE name = ?) RETURNING tagId`,
    [slideId, name],
  );
  await deleteUnusedTags(
    sql,
    rows.map(({ tagId }) => tagId),
  );
}

export async function deleteAllSlideTags(
  sql: SqlExecutor,
  slideIds: readonly string[],
): Promise<void> {
  const rows = await sql.execute<{ tagId: string }>(
    `DELETE FROM SlideTag WHERE slideId IN ${JSON_LIST} RETURNING tagId`,
    [JSON.stringify(slideIds)],
  );
  await deleteUnusedTags(
    sql,
    rows.map(({ tagId }) => tagId),
  );
}

/** The tags in use within `showIds`, most used first. */
export function selectTagSummaries(
  sql: SqlExecutor,
  showIds: readonly string[],
): Promise<TagSummary[]> {
  return sql.execute(
    `SELECT Tag.name, count(*) AS slideCount
    FROM Tag
    CROSS JOIN SlideTag ON SlideTag.tagId = Tag.id
    CROSS JOIN Slide ON Slide.id = SlideTag.slideId
    WHERE +Slide.showId IN ${JSON_LIST}
    GROUP BY Tag.id ORDER BY slideCount DESC, Tag.name`,
    [JSON.stringify(showIds)],
  );
}
