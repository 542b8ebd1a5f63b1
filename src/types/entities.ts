export const MIN_DURATION_SEC = 1;
export const MAX_DURATION_SEC = 60;
export const MAX_TITLE_LENGTH = 60;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_TAG_LENGTH = 30;
export const MAX_SLIDE_COUNT = 5000;
export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.5, 2] as const;

export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

export type PhotoVariant = 'display' | 'thumbnail' | 'lowResolution';

/**
 * `pending`: a version 1 slide whose copy has not been attempted yet.
 * `missing`: the copy is intact, but its tracked asset has left the library.
 * `unreadable`: there is no usable copy.
 */
export type PhotoStatus = 'ready' | 'pending' | 'missing' | 'unreadable';

export interface Photo {
  /** The common prefix of the three variants' file names. */
  fileId: string;
  width: number;
  height: number;
}

export interface Narration {
  fileName: string;
  durationMs: number;
}

export interface Slide {
  id: string;
  photoAssetId: string;
  photoStatus: PhotoStatus;
  /** Null unless `photoStatus` is `ready`. */
  photo: Photo | null;
  durationSec: number;
  caption: string;
  narration: Narration | null;
  tagNames: string[];
}

export interface ShowSummary {
  id: string;
  title: string;
  isLocked: boolean;
  coverSlideId: string | null;
  updatedAt: string;
  slideCount: number;
  availableSlideCount: number;
  totalDurationMs: number;
  /** Null if the show has no available photo. */
  coverFileId: string | null;
}

export interface TagSummary {
  name: string;
  slideCount: number;
}

export interface SlideMatch {
  slideId: string;
  showId: string;
  position: number;
  caption: string;
  /** Null if the photo is unavailable. */
  fileId: string | null;
  tagNames: string[];
}

export interface Settings {
  appLockEnabled: boolean;
  defaultDurationSec: number;
  playbackRate: PlaybackRate;
  trialStartedAt: string | null;
  lastEntitlementCheck: string | null;
  entitlementActive: boolean;
  entitlementExpiresAt: string | null;
  loopEnabled: boolean;
  shuffleEnabled: boolean;
  panAndZoomEnabled: boolean;
  /** Android reports a refusal only at the moment of the request, so the app remembers it. */
  microphoneRefused: boolean;
}
