import type { PhotoVariant } from '@/types/entities';
import type { StoredFile } from '@/types/storage';

/** From largest to smallest. `maxSize` bounds the longer edge, in pixels. */
export const PHOTO_VARIANTS: readonly { variant: PhotoVariant; maxSize: number }[] = [
  { variant: 'display', maxSize: 2560 },
  { variant: 'thumbnail', maxSize: 480 },
  { variant: 'lowResolution', maxSize: 16 },
];

export function getPhotoFile(fileId: string, variant: PhotoVariant): StoredFile {
  return { directory: 'photos', fileName: `${fileId}-${variant}.jpg` };
}

export function getPhotoFiles(fileId: string): StoredFile[] {
  return PHOTO_VARIANTS.map(({ variant }) => getPhotoFile(fileId, variant));
}
