import type { Settings } from '@/types/entities';
import type { FakeServices } from '../fakeServices';
import { buildRows, insertRows, type ShowSeed, updateSettings } from './seedRows';

const STALE_NARRATION_DIRECTORY =
  '/var/mobile/Containers/Data/Application/5B1D7C0E-3F62-4A89-9C47-E20A6D18F3B4/Documents/narration';

// A frozen copy, so that an accidental change to the app's version 1 schema fails the tests.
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
  'PRAGMA user_version = 1',
];

/** Leaves the data as the earlier-named app did: no photo copies, narration under stale paths. */
export async function seedVersion1(
  fakes: FakeServices,
  shows: readonly ShowSeed[],
  settings: Partial<Settings>,
): Promise<void> {
  const rows = buildRows(shows);
  for (const [assetId, status] of rows.photoStatuses) {
    if (status === 'missing' || status === 'unreadable') {
      fakes.photoLibrary.deleteAsset(assetId);
    } else {
      fakes.photoLibrary.setAsset(assetId);
    }
  }
  for (const { filePath: fileName, durationMs } of rows.narrations) {
    fakes.fileSystem.setFile({ directory: 'narration', fileName }, { type: 'audio', durationMs });
  }
  const narrations = rows.narrations.map((row) => ({
    ...row,
    filePath: `${STALE_NARRATION_DIRECTORY}/${row.filePath}`,
  }));

  const connection = fakes.database.open();
  for (const statement of STATEMENTS) {
    await connection.execute(statement);
  }
  await insertRows(connection, 'Show', rows.shows);
  await insertRows(connection, 'Slide', rows.slides);
  await insertRows(connection, 'Narration', narrations);
  await insertRows(connection, 'Tag', rows.tags);
  await insertRows(connection, 'SlideTag', rows.slideTags);
  await updateSettings(connection, settings);
  connection.close();
}
