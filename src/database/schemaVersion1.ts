import type { SqlExecutor } from '@/types/storage';

const STATEMENTS = [
  `CREATE TABLE Show (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
    isLocked INTEGER NOT NULL DEFAULT 0 CHECK (isLocked IN (0, 1)),
    coverSlideId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    sourceTag TEXT
  )`,
  `CREATE TABLE Slide (
    id TEXT PRIMARY KEY NOT NULL,
    showId TEXT NOT NULL REFERENCES Show (id),
    photoAssetId TEXT NOT NULL,
    position INTEGER NOT NULL CHECK (position >= 0),
    durationSec INTEGER NOT NULL CHECK (durationSec BETWEEN 1 AND 60),
    caption TEXT NOT NULL DEFAULT '' CHECK (length(caption) <= 200),
    narrationId TEXT,
    createdAt TEXT NOT NULL,
    UNIQUE (showId, position)
  )`,
  `CREATE TABLE Narration (
    id TEXT PRIMARY KEY NOT NULL,
    slideId TEXT NOT NULL UNIQUE REFERENCES Slide (id),
    filePath TEXT NOT NULL,
    durationMs INTEGER NOT NULL CHECK (durationMs > 0),
    recordedAt TEXT NOT NULL
  )`,
  `CREATE TABLE Tag (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 30 AND name = lower(name))
  )`,
  `CREATE TABLE SlideTag (
    slideId TEXT NOT NULL REFERENCES Slide (id),
    tagId TEXT NOT NULL REFERENCES Tag (id),
    PRIMARY KEY (slideId, tagId)
  )`,
  `CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    appLockEnabled INTEGER NOT NULL DEFAULT 0 CHECK (appLockEnabled IN (0, 1)),
    defaultDurationSec INTEGER NOT NULL DEFAULT 5 CHECK (defaultDurationSec BETWEEN 1 AND 60),
    playbackRate REAL NOT NULL DEFAULT 1 CHECK (playbackRate IN (0.5, 0.75, 1, 1.5, 2)),
    trialStartedAt TEXT,
    lastEntitlementCheck TEXT,
    entitlementActive INTEGER NOT NULL DEFAULT 0 CHECK (entitlementActive IN (0, 1))
  )`,
  'INSERT INTO Settings DEFAULT VALUES',
];

/** The schema of the earlier-named app. Its databases must always open, so this never changes. */
export async function createVersion1(transaction: SqlExecutor): Promise<void> {
  for (const statement of STATEMENTS) {
    await transaction.execute(statement);
  }
}
