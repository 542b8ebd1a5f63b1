import type { TagSummary } from '@/types/entities';
import type { SqlExecutor } from '@/types/storage';
import { createId } from '@/utils/createId';
import { getTagKey } from '@/utils/tagName';
import { JSON_LIST } from './sqlFragments';

interface TagRow {
  id: string;
  name: string;
}

/**
 * The tag that matches `name`. A different spelling counts only if an unlocked show or the show of
 * `slideId` uses it, because adopting it would reveal it.
 */
export async function selectMatchingTag(
  sql: SqlExecutor,
  name: string,
  slideId: string | null,
): Promise<TagRow | undefined> {
  const [tag] = await sql.execute<TagRow>(
    `SELECT id, name FROM Tag WHERE nameKey = ?1 AND (name = ?2 OR EXISTS (
      SELECT 1 FROM SlideTag
      CROSS JOIN Slide ON Slide.id = SlideTag.slideId CROSS JOIN Show ON Show.id = Slide.showId
      WHERE SlideTag.tagId = Tag.id
        AND (NOT Show.isLocked OR Show.id = (SELECT showId FROM Slide WHERE id = ?3))
    ))
    ORDER BY name = ?2 DESC LIMIT 1`,
    [getTagKey(name), name, slideId],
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
  const tag =
    (await selectMatchingTag(sql, name, slideIds[0] ?? null)) ?? (await insertTag(sql, name));
  await sql.execute(
    `INSERT INTO SlideTag (slideId, tagId)
    SELECT id, ? FROM Slide WHERE id IN ${JSON_LIST} AND NOT EXISTS (
      SELECT 1 FROM SlideTag CROSS JOIN Tag ON Tag.id = SlideTag.tagId
      WHERE SlideTag.slideId = Slide.id AND Tag.nameKey = ?
    )`,
    [tag.id, JSON.stringify(slideIds), getTagKey(name)],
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
    `SELECT min(Tag.name) AS name, count(*) AS slideCount
    FROM Tag
    CROSS JOIN SlideTag ON SlideTag.tagId = Tag.id
    CROSS JOIN Slide ON Slide.id = SlideTag.slideId
    WHERE +Slide.showId IN ${JSON_LIST}
    GROUP BY Tag.nameKey ORDER BY slideCount DESC, name`,
    [JSON.stringify(showIds)],
  );
}
