import type { PhotoStatus, Slide } from '@/types/entities';
import type { SqlExecutor } from '@/types/storage';
import { getNarrationFile } from '@/utils/narrationFiles';
import { JSON_LIST, SLIDE_TAG_NAMES } from './sqlFragments';

interface SlideRow {
  id: string;
  photoAssetId: string;
  durationSec: number;
  caption: string;
  photoStatus: PhotoStatus;
  fileId: string;
  width: number;
  height: number;
  narrationPath: string | null;
  narrationDurationMs: number;
  tagNames: string;
}

const SELECT_SLIDES = `SELECT
    Slide.id, Slide.photoAssetId, Slide.durationSec, Slide.caption,
    Photo.status AS photoStatus, Photo.fileId, Photo.width, Photo.height,
    Narration.filePath AS narrationPath, Narration.durationMs AS narrationDurationMs,
    ${SLIDE_TAG_NAMES} AS tagNames
  FROM Slide
  CROSS JOIN Photo ON Photo.assetId = Slide.photoAssetId
  LEFT JOIN Narration ON Narration.slideId = Slide.id`;

function toSlide(row: SlideRow): Slide {
  return {
    id: row.id,
    photoAssetId: row.photoAssetId,
    photoStatus: row.photoStatus,
    photo:
      row.photoStatus === 'ready'
        ? { fileId: row.fileId, width: row.width, height: row.height }
        : null,
    durationSec: row.durationSec,
    caption: row.caption,
    narration:
      row.narrationPath === null
        ? null
        : {
            fileName: getNarrationFile(row.narrationPath).fileName,
            durationMs: row.narrationDurationMs,
          },
    tagNames: JSON.parse(row.tagNames),
  };
}

export async function selectSlidesOfShow(sql: SqlExecutor, showId: string): Promise<Slide[]> {
  const rows = await sql.execute<SlideRow>(
    `${SELECT_SLIDES} WHERE Slide.showId = ? ORDER BY Slide.position`,
    [showId],
  );
  return rows.map(toSlide);
}

/** Returns those of `slideIds` that belong to `showId`, in no particular order. */
export async function selectSlides(
  sql: SqlExecutor,
  showId: string,
  slideIds: readonly string[],
): Promise<Slide[]> {
  // The unary plus keeps the planner on the primary key rather than scanning the whole show.
  const rows = await sql.execute<SlideRow>(
    `${SELECT_SLIDES} WHERE Slide.id IN ${JSON_LIST} AND +Slide.showId = ?`,
    [JSON.stringify(slideIds), showId],
  );
  return rows.map(toSlide);
}

export async function selectSlideOrder(sql: SqlExecutor, showId: string): Promise<string[]> {
  const rows = await sql.execute<{ id: string }>(
    'SELECT id FROM Slide WHERE showId = ? ORDER BY position',
    [showId],
  );
  return rows.map(({ id }) => id);
}
