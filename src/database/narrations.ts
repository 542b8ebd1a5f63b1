import type { Narration } from '@/types/entities';
import type { SqlExecutor, StoredFile } from '@/types/storage';
import { createId } from '@/utils/createId';
import { getNarrationFile } from '@/utils/narrationFiles';
import { getTimestamp, JSON_LIST } from './sqlFragments';

/** The slide must have no narration. */
export async function insertNarration(
  sql: SqlExecutor,
  slideId: string,
  narration: Narration,
): Promise<void> {
  const narrationId = createId();
  await sql.execute(
    'INSERT INTO Narration (id, slideId, filePath, durationMs, recordedAt) VALUES (?, ?, ?, ?, ?)',
    [narrationId, slideId, narration.fileName, Math.round(narration.durationMs), getTimestamp()],
  );
  await sql.execute('UPDATE Slide SET narrationId = ? WHERE id = ?', [narrationId, slideId]);
}

/** Returns the files of the deleted narrations. */
export async function deleteNarrations(
  sql: SqlExecutor,
  slideIds: readonly string[],
): Promise<StoredFile[]> {
  const rows = await sql.execute<{ slideId: string; filePath: string }>(
    `DELETE FROM Narration WHERE slideId IN ${JSON_LIST} RETURNING slideId, filePath`,
    [JSON.stringify(slideIds)],
  );
  await sql.execute(`UPDATE Slide SET narrationId = NULL WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(rows.map(({ slideId }) => slideId)),
  ]);
  return rows.map(({ filePath }) => getNarrationFile(filePath));
}
