import type { Size } from '@/types/photoLibrary';

/** The largest size of `photo` that fits in `frame` without cropping. */
export function getFittedSize(photo: Size, frame: Size): Size {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}
