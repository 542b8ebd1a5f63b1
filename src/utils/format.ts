const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 slide", "1,200 slides". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "0:31", "1:02:03". */
export function formatDuration(durationMs: number): string {
  const totalSec = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** "24 slides · 2:40". */
export function formatShowLength(slideCount: number, totalDurationMs: number): string {
  return slideCount === 0
    ? 'No slides yet'
    : `${formatCount(slideCount, 'slide')} · ${formatDuration(totalDurationMs)}`;
}

/** "212 MB", "1.4 GB", in the decimal units that both platforms' storage settings use. */
export function formatBytes(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 1e6);
  return megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}

export function formatMissingPhotos(count: number): string {
  return `${formatCount(count, 'photo')} ${count === 1 ? 'is' : 'are'} no longer in your library`;
}
