import type { ShowSummary } from '@/types/entities';
import type { SqlExecutor } from '@/types/storage';
import { getTimestamp, JSON_LIST } from './sqlFragments';

export interface NewShow {
  id: string;
  title: string;
  isLocked: boolean;
  coverSlideId: string | null;
  sourceTag: string | null;
}

type ShowSummaryRow = Omit<ShowSummary, 'isLocked'> & { isLocked: number };

const READY_PHOTO_OF_SLIDE = `SELECT Photo.fileId FROM Slide AS Cover
  CROSS JOIN Photo ON Photo.assetId = Cover.photoAssetId AND Photo.status = 'ready'`;

// Unavailable photos and narrations are the minority, so neither table is joined for every slide.
// The redundant `status <> 'ready'` selects the partial index.
const SELECT_SUMMARIES = `SELECT
    Show.id, Show.title, Show.isLocked, Show.coverSlideId, Show.updatedAt,
    count(Slide.position) AS slideCount,
    count(Slide.position) FILTER (WHERE Slide.photoAssetId NOT IN (
      SELECT assetId FROM Photo WHERE status <> 'ready' AND status <> 'pending'
    )) AS availableSlideCount,
    total(max(Slide.durationSec * 1000, iif(Slide.narrationId IS NULL, 0, (
      SELECT total(durationMs) FROM Narration WHERE Narration.slideId = Slide.id
    )))) AS totalDurationMs,
    coalesce(
      (${READY_PHOTO_OF_SLIDE} WHERE Cover.id = Show.coverSlideId),
      (${READY_PHOTO_OF_SLIDE} WHERE Cover.showId = Show.id ORDER BY Cover.position LIMIT 1)
    ) AS coverFileId
  FROM Show LEFT JOIN Slide ON Slide.showId = Show.id`;

function toShowSummary(row: ShowSummaryRow): ShowSummary {
  return { ...row, isLocked: Boolean(row.isLocked) };
}

/** Most recently edited first. */
export async function selectAllShowSummaries(sql: SqlExecutor): Promise<ShowSummary[]> {
  const rows = await sql.execute<ShowSummaryRow>(
    `${SELECT_SUMMARIES} GROUP BY Show.id ORDER BY Show.updatedAt DESC`,
  );
  return rows.map(toShowSummary);
}

export async function selectShowSummaries(
  sql: SqlExecutor,
  showIds: readonly string[],
): Promise<ShowSummary[]> {
  const rows = await sql.execute<ShowSummaryRow>(
    `${SELECT_SUMMARIES} WHERE Show.id IN ${JSON_LIST} GROUP BY Show.id`,
    [JSON.stringify(showIds)],
  );
  return rows.map(toShowSummary);
}

export async function insertShow(sql: SqlExecutor, show: NewShow): Promise<void> {
  const timestamp = getTimestamp();
  await sql.execute(
    `INSERT INTO Show (id, title, isLocked, coverSlideId, sourceTag, createdAt, updatedAt)
    VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      show.id,
      show.title,
      Number(show.isLocked),
      show.coverSlideId,
      show.sourceTag,
      timestamp,
      timestamp,
    ],
  );
}

export async function updateShowTitle(
  sql: SqlExecutor,
  showId: string,
  title: string,
): Promise<void> {
  await sql.execute('UPDATE Show SET title = ?, updatedAt = ? WHERE id = ?', [
    title,
    getTimestamp(),
    showId,
  ]);
}

export async function updateShowLock(
  sql: SqlExecutor,
  showId: string,
  isLocked: boolean,
): Promise<void> {
  await sql.execute('UPDATE Show SET isLocked = ? WHERE id = ?', [Number(isLocked), showId]);
}

export async function updateShowCover(sql: SqlExecutor, slideId: string): Promise<void> {
  await sql.execute(
    'UPDATE Show SET coverSlideId = ? WHERE id = (SELECT showId FROM Slide WHERE id = ?)',
    [slideId, slideId],
  );
}

/** Sets `updatedAt` on the shows that contain `slideIds`, and returns their identifiers. */
export async function touchShowsOfSlides(
  sql: SqlExecutor,
  slideIds: readonly string[],
): Promise<string[]> {
  const rows = await sql.execute<{ id: string }>(
    `UPDATE Show SET updatedAt = ?
    WHERE id IN (SELECT showId FROM Slide WHERE id IN ${JSON_LIST}) RETURNING id`,
    [getTimestamp(), JSON.stringify(slideIds)],
  );
  return rows.map(({ id }) => id);
}

/** The show's slides must be deleted first. */
export async function deleteShow(sql: SqlExecutor, showId: string): Promise<void> {
  await sql.execute('DELETE FROM Show WHERE id = ?', [showId]);
}
