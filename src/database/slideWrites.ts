import type { SqlExecutor, StoredFile } from '@/types/storage';
import { getSearchKey } from '@/utils/text';
import { deleteNarrations } from './narrations';
import { deleteUnusedPhotos } from './photos';
import { selectSlideOrder } from './slideQueries';
import { getTimestamp, JSON_LIST, selectJsonArray } from './sqlFragments';
import { deleteAllSlideTags } from './tags';

/** Greater than any stored position. */
const POSITION_OFFSET = 1_000_000_000;

/** The position after the last slide of the show that its parameter names. */
export const NEXT_POSITION = '(SELECT coalesce(max(position) + 1, 0) FROM Slide WHERE showId = ?)';

export async function appendSlide(
  sql: SqlExecutor,
  slide: { id: string; showId: string; photoAssetId: string; durationSec: number },
): Promise<void> {
  await sql.execute(
    `INSERT INTO Slide (id, showId, photoAssetId, durationSec, createdAt, position)
    VALUES (?, ?, ?, ?, ?, ${NEXT_POSITION})`,
    [slide.id, slide.showId, slide.photoAssetId, slide.durationSec, getTimestamp(), slide.showId],
  );
}

export async function updateSlideCaption(
  sql: SqlExecutor,
  slideId: string,
  caption: string,
): Promise<void> {
  await sql.execute('UPDATE Slide SET caption = ?, captionKey = ? WHERE id = ?', [
    caption,
    getSearchKey(caption),
    slideId,
  ]);
}

export async function updateSlideDurations(
  sql: SqlExecutor,
  slideIds: readonly string[],
  durationSec: number,
): Promise<void> {
  await sql.execute(`UPDATE Slide SET durationSec = ? WHERE id IN ${JSON_LIST}`, [
    durationSec,
    JSON.stringify(slideIds),
  ]);
}

export async function updateSlidePhotos(
  sql: SqlExecutor,
  slideIds: readonly string[],
  photoAssetId: string,
): Promise<void> {
  await sql.execute(`UPDATE Slide SET photoAssetId = ? WHERE id IN ${JSON_LIST}`, [
    photoAssetId,
    JSON.stringify(slideIds),
  ]);
}

/** Rewrites positions as 0..n-1. `slideIds` must list every slide of the show. */
export async function updateSlideOrder(
  sql: SqlExecutor,
  showId: string,
  slideIds: readonly string[],
): Promise<void> {
  // SQLite checks UNIQUE (showId, position) row by row, so moved rows pass through an unused range.
  await sql.execute(
    `UPDATE Slide SET position = entry.key + ${POSITION_OFFSET}
    FROM json_each(?) AS entry WHERE Slide.id = entry.value AND Slide.position <> entry.key`,
    [JSON.stringify(slideIds)],
  );
  await sql.execute(
    `UPDATE Slide SET position = position - ${POSITION_OFFSET}
    WHERE showId = ? AND position >= ${POSITION_OFFSET}`,
    [showId],
  );
}

/**
 * Deletes the slides with their narrations, and the tags and photos that only they used. Returns
 * the files that lost their last reference. The caller deletes or repairs their show.
 */
export async function deleteSlides(
  sql: SqlExecutor,
  slideIds: readonly string[],
): Promise<StoredFile[]> {
  const slideList = JSON.stringify(slideIds);
  const narrationFiles = await deleteNarrations(sql, slideIds);
  await deleteAllSlideTags(sql, slideIds);
  const assetIds = await selectJsonArray<string>(
    sql,
    `SELECT json_group_array(photoAssetId) AS items
    FROM json_each(?) AS entry CROSS JOIN Slide ON Slide.id = entry.value`,
    [slideList],
  );
  await sql.execute(`DELETE FROM Slide WHERE id IN ${JSON_LIST}`, [slideList]);
  return [...narrationFiles, ...(await deleteUnusedPhotos(sql, assetIds))];
}

/** Closes the gaps that deleted slides leave, and forgets a cover that was among them. */
export async function repairShow(sql: SqlExecutor, showId: string): Promise<void> {
  await updateSlideOrder(sql, showId, await selectSlideOrder(sql, showId));
  await sql.execute(
    `UPDATE Show SET coverSlideId = NULL
    WHERE id = ? AND NOT EXISTS (SELECT 1 FROM Slide WHERE Slide.id = Show.coverSlideId)`,
    [showId],
  );
}
