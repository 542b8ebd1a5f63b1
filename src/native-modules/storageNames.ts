import type { StorageDirectory } from '@/types/storage';

// An update finds its data by these names, so they carry no brand and must never change.
// Directories are relative to Documents on iOS and to filesDir on Android.

export const DATABASE_FILE_NAME = 'slideshows.sqlite';

export const DIRECTORY_NAMES: Record<StorageDirectory | 'database', string> = {
  database: 'database',
  narration: 'narration',
  photos: 'photos',
};
