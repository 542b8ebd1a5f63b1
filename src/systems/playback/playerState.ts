import type { PlaybackRate, Slide } from '@/types/entities';

/** How long past its stored length a narration may take to report its end. */
export const NARRATION_END_TIMEOUT_MS = 1000;

/** The fields of a slide that cannot change while the player is open. */
export type QueuedSlide = Pick<Slide, 'id' | 'durationSec' | 'narration'>;

export type TransportStatus = 'idle' | 'playing' | 'paused' | 'waitingNarration' | 'ended';

export interface PlayerState {
  /** `idle` before the player opens and after it closes; `listening` while it awaits a tag name. */
  status: TransportStatus | 'listening';
  /** The status that `listening` returns to. Meaningless under any other status. */
  resumeStatus: TransportStatus;
  /** The playable slides, in playback order. */
  slides: readonly QueuedSlide[];
  index: number;
  rate: PlaybackRate;
  /** The consumed part of the slide's duration. It grows by `rate` per millisecond. */
  elapsedMs: number;
  /** Null if the slide has no narration, or once that has ended. */
  narrationElapsedMs: number | null;
  /** Increases each time a slide starts, including a restart of the same slide. */
  startCount: number;
  startCause: 'timer' | 'forward' | 'backward';
  isLooping: boolean;
  /** While positive, as under a zoom or a sheet, the slide's clock stops. Narration continues. */
  holdCount: number;
  decodedSlideIds: readonly string[];
  /** Lags behind `index` until the current slide's photo is decoded. */
  visibleSlideId: string | null;
  previousVisibleSlideId: string | null;
}

export function getCurrentSlide(state: PlayerState): QueuedSlide | undefined {
  return state.slides[state.index];
}

/** Null at the last slide of a show that does not loop. */
export function getNextIndex({ index, isLooping, slides }: PlayerState): number | null {
  if (index + 1 < slides.length) {
    return index + 1;
  }
  return isLooping && slides.length > 0 ? 0 : null;
}

export function getTransportStatus(state: PlayerState): TransportStatus {
  return state.status === 'listening' ? state.resumeStatus : state.status;
}

export function isPlayingStatus(status: PlayerState['status']): boolean {
  return status === 'playing' || status === 'waitingNarration';
}

export function isCurrentSlideVisible(state: PlayerState): boolean {
  return state.visibleSlideId === getCurrentSlide(state)?.id;
}

export function isClockRunning(state: PlayerState): boolean {
  return state.status === 'playing' && state.holdCount === 0 && isCurrentSlideVisible(state);
}

export function isNarrationPlaying(state: PlayerState): boolean {
  return (
    isPlayingStatus(state.status) &&
    state.narrationElapsedMs !== null &&
    isCurrentSlideVisible(state)
  );
}

/** The slide whose photo the player is waiting for, if any. */
export function getAwaitedSlideId(state: PlayerState): string | null {
  const status = getTransportStatus(state);
  const isAwaiting = status !== 'idle' && status !== 'ended' && !isCurrentSlideVisible(state);
  return isAwaiting ? (getCurrentSlide(state)?.id ?? null) : null;
}

/** At most three, from bottom to top: the previous photo, the visible one and the upcoming one. */
export function getMountedSlideIds(state: PlayerState): string[] {
  const upcomingIndex = isCurrentSlideVisible(state) ? getNextIndex(state) : state.index;
  const upcomingId = upcomingIndex === null ? undefined : state.slides[upcomingIndex]?.id;
  const slideIds = new Set([state.previousVisibleSlideId, state.visibleSlideId, upcomingId]);
  return Array.from(slideIds).filter((slideId) => typeof slideId === 'string');
}

export function getDurationMs(state: PlayerState): number {
  return (getCurrentSlide(state)?.durationSec ?? 0) * 1000;
}

export function getNarrationDurationMs(state: PlayerState): number {
  return getCurrentSlide(state)?.narration?.durationMs ?? 0;
}

/** The real time until the slide's clock runs out. Negative once that deadline has passed. */
export function getClockRemainingMs(state: PlayerState): number {
  return (getDurationMs(state) - state.elapsedMs) / state.rate;
}

function getNarrationRemainingMs(state: PlayerState): number {
  const { narrationElapsedMs } = state;
  return narrationElapsedMs === null ? 0 : getNarrationDurationMs(state) - narrationElapsedMs;
}

/** The time until the state changes by itself, or null if it does not. */
export function getNextTickDelayMs(state: PlayerState): number | null {
  if (isClockRunning(state)) {
    return getClockRemainingMs(state);
  }
  return isNarrationPlaying(state)
    ? getNarrationRemainingMs(state) + NARRATION_END_TIMEOUT_MS
    : null;
}

export interface SlideProgress {
  /** From 0 to 1, over the longer of the slide's duration and its narration. */
  fraction: number;
  /** Null while the progress stands still. */
  remainingMs: number | null;
}

export function getSlideProgress(state: PlayerState): SlideProgress {
  const clockFraction = state.elapsedMs / (getDurationMs(state) || 1);
  const narrationFraction =
    state.narrationElapsedMs === null
      ? 1
      : state.narrationElapsedMs / getNarrationDurationMs(state);
  const isAdvancing = isClockRunning(state) || (isNarrationPlaying(state) && state.holdCount === 0);
  return {
    fraction: Math.min(clockFraction, narrationFraction, 1),
    remainingMs: isAdvancing
      ? Math.max(getClockRemainingMs(state), getNarrationRemainingMs(state), 0)
      : null,
  };
}
