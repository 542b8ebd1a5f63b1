import type { Slide } from '@/types/entities';

/** A `pending` photo is still being copied, and so counts as available. */
export function isPhotoUnavailable({ photoStatus }: Slide): boolean {
  return photoStatus === 'missing' || photoStatus === 'unreadable';
}
