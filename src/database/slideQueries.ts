import type { Slide } from '@/types/entities';
import type { SqlExecutor, SqlValue } from '@/types/storage';
import { getNarrationFile } from '@/utils/narrationFiles';
import { JSON_LIST, SLIDE_TAG_NAMES, selectJsonArray } from './sqlFragments';

const SELECT_SLIDES = `SELECT json_group_array(json_object(
    'id', Slide.id,
    'photoAssetId', Slide.photoAssetId,
    'photoStatus', Photo.status,
    'photo', iif(Photo.status = 'ready',
      json_object('fileId', Photo.fileId, 'width', Photo.width, 'height', Photo.height), NULL),
    'durationSec', Slide.durationSec,
    'caption', Slide.caption,
    'narration', iif(Narration.id IS NULL, NULL,
      json_object('fileName', Narration.filePath, 'durationMs', Narration.durationMs)),
    'tagNames', json(${SLIDE_TAG_NAMES})
  ) ORDER BY Slide.position) AS items
  FROM Slide
  CROSS JOIN Photo ON Photo.assetId = Slide.photoAssetId
  LEFT JOIN Narration ON Narration.slideId = Slide.id`;

async function selectSlidesWhere(
  sql: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[],
): Promise<Slide[]> {
  const slides = await selectJsonArray<Slide>(
    sql,
    `${SELECT_SLIDES} WHERE ${condition}`,
    parameters,
  );
  for (const { narration } of slides) {
    if (narration) {
      narration.fileName = getNarrationFile(narration.fileName).fileName;
    }
  }
  return slides;
}

export function selectSlidesOfShow(sql: SqlExecutor, showId: string): Promise<Slide[]> {
  return selectSlidesWhere(sql, 'Slide.showId = ?', [showId]);
}

/** Returns those of `slideIds` that belong to `showId`. */
export function selectSlides(
  sql: SqlExecutor,
  showId: string,
  slideIds: readonly string[],
): Promise<Slide[]> {
  // The unary plus keeps the planner on the primary key rather than scanning the whole show.
  return selectSlidesWhere(sql, `Slide.id IN ${JSON_LIST} AND +Slide.showId = ?`, [
    JSON.stringify(slideIds),
    showId,
  ]);
}

export function selectSlideOrder(sql: SqlExecutor, showId: string): Promise<string[]> {
  return selectJsonArray(
    sql,
    `SELECT json_group_array(id) AS items
    FROM (SELECT id FROM Slide WHERE showId = ? ORDER BY position)`,
    [showId],
  );
}
