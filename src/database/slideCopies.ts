import type { SqlExecutor } from '@/types/storage';
import { NEXT_POSITION } from './slideWrites';
import { getTimestamp, JSON_LIST } from './sqlFragments';

export interface CopySource {
  slideId: string;
  showId: string;
  photoAssetId: string;
  narrationPath: string | null;
}

export interface SlideCopy {
  sourceId: string;
  id: string;
  narrationId: string | null;
  narrationFileName: string | null;
}

const SELECT_SOURCES = `SELECT
    Slide.id AS slideId, Slide.showId, Slide.photoAssetId, Narration.filePath AS narrationPath
  FROM Slide LEFT JOIN Narration ON Narration.slideId = Slide.id`;

export function selectSourcesOfShow(sql: SqlExecutor, showId: string): Promise<CopySource[]> {
  return sql.execute(`${SELECT_SOURCES} WHERE Slide.showId = ? ORDER BY Slide.position`, [showId]);
}

export function selectSourcesById(
  sql: SqlExecutor,
  slideIds: readonly string[],
): Promise<CopySource[]> {
  return sql.execute(`${SELECT_SOURCES} WHERE Slide.id IN ${JSON_LIST} ORDER BY Slide.position`, [
    JSON.stringify(slideIds),
  ]);
}

/** Every slide that carries the tag, ordered by its show's `updatedAt` and then by `position`. */
export function selectSourcesByTag(sql: SqlExecutor, nameKey: string): Promise<CopySource[]> {
  return sql.execute(
    `${SELECT_SOURCES} JOIN Show ON Show.id = Slide.showId
    WHERE Slide.id IN (
      SELECT slideId FROM Tag JOIN SlideTag ON SlideTag.tagId = Tag.id WHERE Tag.nameKey = ?
    )
    ORDER BY Show.updatedAt, Show.rowid, Slide.position`,
    [nameKey],
  );
}

/** Appends the copies to `showId` in the given order, with their narration rows. */
export async function insertSlideCopies(
  sql: SqlExecutor,
  showId: string,
  copies: readonly SlideCopy[],
): Promise<void> {
  await sql.execute(
    `INSERT INTO Slide
      (id, showId, position, createdAt, narrationId, photoAssetId, durationSec, caption, captionKey)
    SELECT copy.value ->> 1, ?, ${NEXT_POSITION} + copy.key, ?, copy.value ->> 2,
      Source.photoAssetId, Source.durationSec, Source.caption, Source.captionKey
    FROM json_each(?) AS copy CROSS JOIN Slide AS Source ON Source.id = copy.value ->> 0`,
    [
      showId,
      showId,
      getTimestamp(),
      JSON.stringify(copies.map((copy) => [copy.sourceId, copy.id, copy.narrationId])),
    ],
  );
  await sql.execute(
    `INSERT INTO Narration (id, slideId, filePath, durationMs, recordedAt)
    SELECT copy.value ->> 'narrationId', copy.value ->> 'id', copy.value ->> 'narrationFileName',
      Source.durationMs, Source.recordedAt
    FROM json_each(?) AS copy
    CROSS JOIN Narration AS Source ON Source.slideId = copy.value ->> 'sourceId'`,
    [JSON.stringify(copies.filter(({ narrationId }) => narrationId !== null))],
  );
}

export async function insertSlideTagCopies(
  sql: SqlExecutor,
  copies: readonly SlideCopy[],
): Promise<void> {
  await sql.execute(
    `INSERT INTO SlideTag (slideId, tagId)
    SELECT copy.value ->> 1, Source.tagId
    FROM json_each(?) AS copy CROSS JOIN SlideTag AS Source ON Source.slideId = copy.value ->> 0
    ORDER BY Source.rowid`,
    [JSON.stringify(copies.map((copy) => [copy.sourceId, copy.id]))],
  );
}
