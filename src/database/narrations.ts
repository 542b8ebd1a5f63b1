import type { Narration } from '@/types/entities';
import type { SqlExecutor, StoredFile } from '@/types/storage';
import { createId } from '@/utils/createId';
import { getNarrationFile } from '@/utils/narrationFiles';
import { getTimestamp, JSON_LIST } from './sqlFragments';

/** Returns the files of the deleted narrations. `Slide.narrationId` is left to the caller. */
export async function deleteNarrations(
  sql: SqlExecutor,
  slideIds: readonly string[],
): Promise<StoredFile[]> {
  const rows = await sql.execute<{ filePath: string }>(
    `DELETE FROM Narration WHERE slideId IN ${JSON_LIST} RETURNING filePath`,
    [JSON.stringify(slideIds)],
  );
  return rows.map(({ filePath }) => getNarrationFile(filePath));
}

/** Returns the file of the slide's previous narration, if it had one. */
export async function replaceNarration(
  sql: SqlExecutor,
  slideId: string,
  narration: Narration | null,
): Promise<StoredFile[]> {
  const previousFiles = await deleteNarrations(sql, [slideId]);
  const narrationId = narration && createId();
  if (narration) {
    await sql.execute(
      'INSERT INTO Narration (id, slideId, filePath, durationMs, recordedAt) VALUES (?, ?, ?, ?, ?)',
      [narrationId, slideId, narration.fileName, Math.round(narration.durationMs), getTimestamp()],
    );
  }
  await sql.execute('UPDATE Slide SET narrationId = ? WHERE id = ?', [narrationId, slideId]);
  return previousFiles;
}
