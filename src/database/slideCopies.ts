import type { SqlExecutor } from '@/types/storage';
import { NEXT_POSITION } from './slideWrites';
import { getTimestamp, JSON_LIST, selectJsonArray } from './sqlFragments';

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

function buildSourceQuery(slideQuery: string): string {
  return `SELECT json_group_array(json_object(
      'slideId', id, 'showId', showId, 'photoAssetId', photoAssetId,
      'narrationPath', iif(narrationId IS NULL, NULL,
        (SELECT filePath FROM Narration WHERE slideId = Source.id))
    )) AS items
    FROM (SELECT Slide.id, showId, photoAssetId, narrationId FROM Slide ${slideQuery}) AS Source`;
}

export function selectSourcesOfShow(sql: SqlExecutor, showId: string): Promise<CopySource[]> {
  return selectJsonArray(sql, buildSourceQuery('WHERE showId = ? ORDER BY position'), [showId]);
}

export function selectSourcesById(
  sql: SqlExecutor,
  slideIds: readonly string[],
): Promise<CopySource[]> {
  const query = buildSourceQuery(`WHERE id IN ${JSON_LIST} ORDER BY position`);
  return selectJsonArray(sql, query, [JSON.stringify(slideIds)]);
}

/** Every slide that carries the tag, ordered by its show's `updatedAt` and then by `position`. */
export function selectSourcesByTag(sql: SqlExecutor, nameKey: string): Promise<CopySource[]> {
  const query = buildSourceQuery(
    `CROSS JOIN Show ON Show.id = showId
    WHERE Slide.id IN (SELECT slideId FROM Tag JOIN SlideTag ON tagId = Tag.id WHERE nameKey = ?)
    ORDER BY Show.updatedAt, Show.rowid, position`,
  );
  return selectJsonArray(sql, query, [nameKey]);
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
    SELECT copy.value, Source.tagId
    FROM json_each(?) AS copy CROSS JOIN SlideTag AS Source ON Source.slideId = copy.key
    ORDER BY Source.rowid`,
    [JSON.stringify(Object.fromEntries(copies.map(({ sourceId, id }) => [sourceId, id])))],
  );
}
