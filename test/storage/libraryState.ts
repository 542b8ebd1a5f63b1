import { getNarrationFile } from '@/utils/narrationFiles';
import { getPhotoFiles } from '@/utils/photoFiles';

/** The stored content without generated identifiers, so that two runs can be compared. */
export function readLibrary({ database }) {
  const slides = database.query(
    `SELECT showId, photoAssetId AS photo, caption, durationSec,
      (SELECT durationMs FROM Narration WHERE slideId = Slide.id) AS narrationMs,
      (SELECT json_group_array(name) FROM Tag JOIN SlideTag ON tagId = Tag.id
        WHERE slideId = Slide.id) AS tags
    FROM Slide ORDER BY position`,
  );
  return database.query('SELECT id, title, isLocked FROM Show ORDER BY rowid').map((show) => ({
    title: show.title,
    isLocked: Boolean(show.isLocked),
    slides: slides
      .filter(({ showId }) => showId === show.id)
      .map(({ showId, tags, ...slide }) => ({ ...slide, tags: JSON.parse(tags).sort() })),
  }));
}

/** Every value of the version 1 columns. */
export function readVersion1Rows({ database }) {
  return [
    'SELECT id, title, isLocked, coverSlideId, createdAt, updatedAt, sourceTag FROM Show',
    'SELECT id, showId, photoAssetId, position, durationSec, caption, narrationId, createdAt FROM Slide',
    'SELECT id, slideId, filePath, durationMs, recordedAt FROM Narration',
    'SELECT id, name FROM Tag',
    'SELECT slideId, tagId FROM SlideTag',
    'SELECT appLockEnabled, defaultDurationSec, playbackRate, trialStartedAt FROM Settings',
  ].map((sql) => database.query(`${sql} ORDER BY 1, 2`));
}

const VIOLATION_QUERIES = {
  positionGaps: 'SELECT showId FROM Slide GROUP BY showId HAVING max(position) <> count(*) - 1',
  foreignKeys: 'PRAGMA foreign_key_check',
  unusedTags: 'SELECT name FROM Tag WHERE id NOT IN (SELECT tagId FROM SlideTag)',
  unusedPhotos: 'SELECT assetId FROM Photo WHERE assetId NOT IN (SELECT photoAssetId FROM Slide)',
  slidesWithoutPhoto: 'SELECT id FROM Slide WHERE photoAssetId NOT IN (SELECT assetId FROM Photo)',
  narrationLinks: `SELECT id FROM Slide
    WHERE narrationId IS NOT (SELECT id FROM Narration WHERE slideId = Slide.id)`,
  foreignCovers: `SELECT id FROM Show WHERE coverSlideId IS NOT NULL
    AND coverSlideId NOT IN (SELECT id FROM Slide WHERE showId = Show.id)`,
  pendingDeletions: 'SELECT fileName FROM PendingFileDeletion',
};

/** Every row has its complete file, every file has its row, and positions are 0..n-1. */
export function expectConsistentStorage({ database, fileSystem }) {
  for (const [name, sql] of Object.entries(VIOLATION_QUERIES)) {
    expect({ [name]: database.query(sql) }).toEqual({ [name]: [] });
  }

  const referencedFiles = [
    ...database
      .query('SELECT fileId FROM Photo WHERE fileId IS NOT NULL')
      .flatMap(({ fileId }) => getPhotoFiles(fileId)),
    ...database
      .query('SELECT filePath FROM Narration')
      .map(({ filePath }) => getNarrationFile(filePath)),
  ];
  const storedFileNames = ['photos', 'narration', 'tmp'].flatMap(fileSystem.getFileNames);
  expect(storedFileNames.sort()).toEqual(referencedFiles.map(({ fileName }) => fileName).sort());
  expect(
    referencedFiles.filter(
      (file) => fileSystem.getFile(fileSystem.getPath(file)).type === 'partial',
    ),
  ).toEqual([]);
}
