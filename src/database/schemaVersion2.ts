import type { SqlExecutor } from '@/types/storage';
import { getTagKey } from '@/utils/tagName';
import { getSearchKey } from '@/utils/text';

const STATEMENTS = [
  `CREATE TABLE Photo (
    assetId TEXT PRIMARY KEY NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('ready', 'pending', 'missing', 'unreadable')),
    fileId TEXT CHECK (fileId IS NOT NULL OR status IN ('pending', 'unreadable')),
    width INTEGER,
    height INTEGER,
    isTracked INTEGER NOT NULL DEFAULT 0,
    isNoticeDismissed INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  "INSERT INTO Photo (assetId, status) SELECT DISTINCT photoAssetId, 'pending' FROM Slide",
  `CREATE TABLE PendingFileDeletion (
    directory TEXT NOT NULL,
    fileName TEXT NOT NULL,
    PRIMARY KEY (directory, fileName)
  ) WITHOUT ROWID`,
  // SQLite cannot ignore accents or non-ASCII case, so these columns hold the comparable forms.
  "ALTER TABLE Slide ADD COLUMN captionKey TEXT NOT NULL DEFAULT ''",
  "ALTER TABLE Tag ADD COLUMN nameKey TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE Settings ADD COLUMN entitlementExpiresAt TEXT',
  'ALTER TABLE Settings ADD COLUMN loopEnabled INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE Settings ADD COLUMN shuffleEnabled INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE Settings ADD COLUMN panAndZoomEnabled INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE Settings ADD COLUMN microphoneRefused INTEGER NOT NULL DEFAULT 0',
  'CREATE INDEX SlideByPhotoAssetId ON Slide (photoAssetId)',
  'CREATE INDEX SlideTagByTagId ON SlideTag (tagId, slideId)',
  'CREATE INDEX TagByNameKey ON Tag (nameKey)',
  "CREATE INDEX PhotoNotReady ON Photo (status) WHERE status <> 'ready'",
];

/** Adds tables, columns and indexes. Every version 1 value stays as it is. */
export async function migrateToVersion2(transaction: SqlExecutor): Promise<void> {
  for (const statement of STATEMENTS) {
    await transaction.execute(statement);
  }

  const slides = await transaction.execute<{ id: string; caption: string }>(
    "SELECT id, caption FROM Slide WHERE caption <> ''",
  );
  await transaction.execute(
    `UPDATE Slide SET captionKey = entry.value ->> 1
    FROM json_each(?) AS entry WHERE Slide.id = entry.value ->> 0`,
    [JSON.stringify(slides.map(({ id, caption }) => [id, getSearchKey(caption)]))],
  );

  const tags = await transaction.execute<{ id: string; name: string }>('SELECT id, name FROM Tag');
  await transaction.execute(
    `UPDATE Tag SET nameKey = entry.value ->> 1
    FROM json_each(?) AS entry WHERE Tag.id = entry.value ->> 0`,
    [JSON.stringify(tags.map(({ id, name }) => [id, getTagKey(name)]))],
  );
}
