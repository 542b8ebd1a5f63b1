import { MAX_DURATION_SEC, MIN_DURATION_SEC, type Slide } from '@/types/entities';
import { clamp } from './clamp';

export function clampDurationSec(durationSec: number): number {
  return clamp(Math.round(durationSec), MIN_DURATION_SEC, MAX_DURATION_SEC);
}

/** The slide's time on screen at rate 1. */
export function getSlideDurationMs({ durationSec, narration }: Slide): number {
  return Math.max(durationSec * 1000, narration?.durationMs ?? 0);
}

export function getTotalDurationMs(slides: readonly Slide[]): number {
  return slides.reduce((totalMs, slide) => totalMs + getSlideDurationMs(slide), 0);
}
