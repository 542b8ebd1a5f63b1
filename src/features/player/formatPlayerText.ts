import type { PlayerState } from '@/systems/playback/playerState';
import type { PlaybackRate } from '@/types/entities';
import { formatCount, formatNumber } from '@/utils/format';

/** "1.5×". */
export function formatRate(rate: PlaybackRate): string {
  return `${rate}×`;
}

/** "37 of 300". */
export function formatSlideNumber({ index, slides }: PlayerState): string {
  return `${formatNumber(index + 1)} of ${formatNumber(slides.length)}`;
}

export function formatSkippedSlides(skippedCount: number): string {
  const reason = skippedCount === 1 ? 'photo unavailable' : 'photos unavailable';
  return `${formatCount(skippedCount, 'slide')} skipped: ${reason}`;
}
