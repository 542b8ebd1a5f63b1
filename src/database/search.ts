import type { SlideMatch } from '@/types/entities';
import type { SqlExecutor } from '@/types/storage';
import { getTagKey } from '@/utils/tagName';
import { SLIDE_TAG_NAMES } from './sqlFragments';

type SlideMatchRow = Omit<SlideMatch, 'tagNames'> & { tagNames: string };

// `instr` rather than LIKE, so that "%" and "_" in a query are ordinary characters.
const MATCHES_WORD = `(instr(Slide.captionKey, ?) > 0 OR Slide.id IN (
  SELECT slideId FROM Tag CROSS JOIN SlideTag ON SlideTag.tagId = Tag.id
  WHERE instr(Tag.nameKey, ?) > 0
))`;

/**
 * Slides whose caption or tags contain every word, in the order of `showIds` and then `position`.
 * `words` are search keys, and there is at least one.
 */
export async function selectSlideMatches(
  sql: SqlExecutor,
  showIds: readonly string[],
  words: readonly string[],
  maxCount: number,
): Promise<SlideMatch[]> {
  const rows = await sql.execute<SlideMatchRow>(
    `SELECT Slide.id AS slideId, Slide.showId, Slide.position, Slide.caption,
      iif(Photo.status = 'ready', Photo.fileId, NULL) AS fileId, ${SLIDE_TAG_NAMES} AS tagNames
    FROM (
      SELECT entry.key AS showIndex, Slide.id, Slide.showId, Slide.position, Slide.caption,
        Slide.photoAssetId
      FROM json_each(?) AS entry CROSS JOIN Slide ON Slide.showId = entry.value
      WHERE ${words.map(() => MATCHES_WORD).join(' AND ')}
      ORDER BY showIndex, Slide.position LIMIT ?
    ) AS Slide
    CROSS JOIN Photo ON Photo.assetId = Slide.photoAssetId
    ORDER BY showIndex, Slide.position`,
    [JSON.stringify(showIds), ...words.flatMap((word) => [word, getTagKey(word)]), maxCount],
  );
  return rows.map((row) => ({ ...row, tagNames: JSON.parse(row.tagNames) }));
}
