import type { Photo, PhotoStatus } from '@/types/entities';
import type { SqlExecutor, StoredFile } from '@/types/storage';
import { getPhotoFiles } from '@/utils/photoFiles';
import { JSON_LIST, selectJsonArray } from './sqlFragments';

export interface NewPhoto extends Photo {
  assetId: string;
  isTracked: boolean;
}

export interface PhotoState {
  assetId: string;
  status: PhotoStatus;
  fileId: string | null;
}

export interface PhotoRow extends PhotoState {
  isTracked: number;
}

export interface PhotoUsage {
  showIds: string[];
  slideIds: string[];
}

// The redundant `status <> 'ready'` selects the partial index.
const IS_MISSING = "status <> 'ready' AND status = 'missing'";

function getFilesOfRows(rows: readonly { fileId: string | null }[]): StoredFile[] {
  return rows.flatMap(({ fileId }) => (fileId === null ? [] : getPhotoFiles(fileId)));
}

export function selectAllPhotos(sql: SqlExecutor): Promise<PhotoRow[]> {
  return selectJsonArray(
    sql,
    `SELECT json_group_array(json_object(
      'assetId', assetId, 'status', status, 'fileId', fileId, 'isTracked', isTracked
    )) AS items FROM Photo`,
  );
}

/** Orders `assetIds` by their earliest position in any show, so that covers come first. */
export async function sortAssetIdsByPosition(
  sql: SqlExecutor,
  assetIds: readonly string[],
): Promise<string[]> {
  const rows = await sql.execute<{ photoAssetId: string }>(
    `SELECT photoAssetId FROM Slide WHERE photoAssetId IN ${JSON_LIST}
    GROUP BY photoAssetId ORDER BY min(position)`,
    [JSON.stringify(assetIds)],
  );
  return rows.map(({ photoAssetId }) => photoAssetId);
}

export async function selectPhotoUsage(
  sql: SqlExecutor,
  assetIds: readonly string[],
): Promise<PhotoUsage> {
  const rows = await sql.execute<{ id: string; showId: string }>(
    `SELECT id, showId FROM Slide WHERE photoAssetId IN ${JSON_LIST}`,
    [JSON.stringify(assetIds)],
  );
  return {
    showIds: [...new Set(rows.map(({ showId }) => showId))],
    slideIds: rows.map(({ id }) => id),
  };
}

/** Starting from a locked show, it omits unlocked ones, which must not receive its new photo. */
export async function selectSlidesSharingPhoto(
  sql: SqlExecutor,
  slideId: string,
): Promise<string[]> {
  const rows = await sql.execute<{ id: string }>(
    `SELECT Slide.id FROM Slide AS Source
    JOIN Show AS SourceShow ON SourceShow.id = Source.showId
    JOIN Slide ON Slide.photoAssetId = Source.photoAssetId
    JOIN Show ON Show.id = Slide.showId
    WHERE Source.id = ? AND (Show.isLocked OR NOT SourceShow.isLocked)`,
    [slideId],
  );
  return rows.map(({ id }) => id);
}

/** Stores the asset's new copy and returns the files of the copy that it replaces. */
export async function replacePhoto(sql: SqlExecutor, photo: NewPhoto): Promise<StoredFile[]> {
  const replacedRows = await sql.execute<{ fileId: string | null }>(
    'DELETE FROM Photo WHERE assetId = ? RETURNING fileId',
    [photo.assetId],
  );
  await sql.execute(
    `INSERT INTO Photo (assetId, status, fileId, width, height, isTracked)
    VALUES (?, 'ready', ?, ?, ?, ?)`,
    [photo.assetId, photo.fileId, photo.width, photo.height, Number(photo.isTracked)],
  );
  return getFilesOfRows(replacedRows);
}

/** Skips a photo whose `fileId` differs by now, because its state describes a replaced copy. */
export async function updatePhotoStatuses(
  sql: SqlExecutor,
  states: readonly PhotoState[],
): Promise<void> {
  await sql.execute(
    `UPDATE Photo SET status = entry.value ->> 'status', isNoticeDismissed = 0
    FROM json_each(?) AS entry
    WHERE Photo.assetId = entry.value ->> 'assetId' AND Photo.fileId IS entry.value ->> 'fileId'`,
    [JSON.stringify(states)],
  );
}

/** Stops tracking the missing photos, so that their copies play. Returns their identifiers. */
export async function untrackMissingPhotos(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.execute<{ assetId: string }>(
    `UPDATE Photo SET status = 'ready', isTracked = 0 WHERE ${IS_MISSING} RETURNING assetId`,
  );
  return rows.map(({ assetId }) => assetId);
}

export async function dismissMissingPhotoNotices(sql: SqlExecutor): Promise<void> {
  await sql.execute(`UPDATE Photo SET isNoticeDismissed = 1 WHERE ${IS_MISSING}`);
}

/** The number of missing photos, or 0 if the user has dismissed the notice of each. */
export async function countMissingPhotoNotices(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.execute<{ noticeCount: number }>(
    `SELECT iif(min(isNoticeDismissed) = 0, count(*), 0) AS noticeCount
    FROM Photo WHERE ${IS_MISSING}`,
  );
  return row?.noticeCount ?? 0;
}

/** Deletes those of `assetIds` that no slide uses, and returns their files. */
export async function deleteUnusedPhotos(
  sql: SqlExecutor,
  assetIds: readonly string[],
): Promise<StoredFile[]> {
  const rows = await sql.execute<{ fileId: string | null }>(
    `DELETE FROM Photo WHERE assetId IN ${JSON_LIST}
    AND NOT EXISTS (SELECT 1 FROM Slide WHERE photoAssetId = Photo.assetId) RETURNING fileId`,
    [JSON.stringify(assetIds)],
  );
  return getFilesOfRows(rows);
}
