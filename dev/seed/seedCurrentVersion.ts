import { prepareDatabase } from '@/database/migrations';
import type { PhotoStatus, Settings } from '@/types/entities';
import { getNarrationFile } from '@/utils/narrationFiles';
import { getPhotoFile, PHOTO_VARIANTS } from '@/utils/photoFiles';
import { getTagKey } from '@/utils/tagName';
import { getSearchKey } from '@/utils/text';
import type { FakeServices } from '../fakeServices';
import { SAMPLE_IMAGE_SIZES } from '../sampleImages';
import { buildRows, insertRows, type ShowSeed, updateSettings } from './seedRows';

/** Creates the asset and its private copies, whose `fileId` is `assetId`. Returns the row. */
function seedPhoto(fakes: FakeServices, assetId: string, status: PhotoStatus) {
  const { imageName, isHidden } = fakes.photoLibrary.setAsset(assetId);
  const hasCopy = status === 'ready' || status === 'missing';
  if (status === 'missing' || status === 'unreadable') {
    fakes.photoLibrary.deleteAsset(assetId);
  }
  for (const { variant, maxSize } of hasCopy ? PHOTO_VARIANTS : []) {
    const file = { type: 'photo', assetId, imageName, maxSize } as const;
    fakes.fileSystem.setFile(getPhotoFile(assetId, variant), file);
  }
  const size = hasCopy ? SAMPLE_IMAGE_SIZES[imageName] : undefined;
  return {
    assetId,
    status,
    fileId: hasCopy ? assetId : null,
    width: size?.width ?? null,
    height: size?.height ?? null,
    isTracked: hasCopy && !isHidden,
  };
}

export async function seedCurrentVersion(
  fakes: FakeServices,
  shows: readonly ShowSeed[],
  settings: Partial<Settings>,
): Promise<void> {
  const rows = buildRows(shows);
  const photos = [...rows.photoStatuses].map(([id, status]) => seedPhoto(fakes, id, status));
  const slides = rows.slides.map((row) => ({ ...row, captionKey: getSearchKey(row.caption) }));
  const tags = rows.tags.map((row) => ({ ...row, nameKey: getTagKey(row.name) }));
  for (const { filePath, durationMs } of rows.narrations) {
    fakes.fileSystem.setFile(getNarrationFile(filePath), { type: 'audio', durationMs });
  }

  const connection = fakes.database.open();
  await prepareDatabase(connection);
  await connection.transaction(async (transaction) => {
    await insertRows(transaction, 'Show', rows.shows);
    await insertRows(transaction, 'Photo', photos);
    await insertRows(transaction, 'Slide', slides);
    await insertRows(transaction, 'Narration', rows.narrations);
    await insertRows(transaction, 'Tag', tags);
    await insertRows(transaction, 'SlideTag', rows.slideTags);
    await updateSettings(transaction, settings);
  });
  connection.close();
}
