import { PLAYBACK_RATES, type PlaybackRate } from '@/types/entities';
import {
  getClockRemainingMs,
  getCurrentSlide,
  getDurationMs,
  getNarrationDurationMs,
  getNextIndex,
  isClockRunning,
  isCurrentSlideVisible,
  isNarrationPlaying,
  isPlayingStatus,
  NARRATION_END_TIMEOUT_MS,
  type PlayerState,
  type QueuedSlide,
} from './playerState';

/** A timer later than this is a stall, and the next slide gets its full duration. */
const MAX_CARRIED_LATENESS_MS = 250;

export type PlayerAction =
  | { type: 'open' | 'close' | 'play' | 'pause' | 'next' | 'back' | 'faster' | 'slower' }
  | { type: 'tick' | 'narrationEnded' | 'hold' | 'release' | 'openTagPrompt' | 'closeTagPrompt' }
  | { type: 'goTo'; index: number }
  | { type: 'setRate'; rate: PlaybackRate }
  | { type: 'setLooping'; isLooping: boolean }
  | { type: 'setSlides' | 'replay'; slides: readonly QueuedSlide[] }
  | { type: 'photoDecoded' | 'photoUnmounted'; slideId: string };

type InitialValues = Pick<PlayerState, 'slides' | 'index' | 'rate' | 'isLooping'>;

export function createPlayerState(values: InitialValues): PlayerState {
  return {
    ...values,
    status: 'idle',
    resumeStatus: 'idle',
    elapsedMs: 0,
    narrationElapsedMs: values.slides[values.index]?.narration ? 0 : null,
    startCount: 0,
    startCause: 'forward',
    holdCount: 0,
    decodedSlideIds: [],
    visibleSlideId: null,
    previousVisibleSlideId: null,
  };
}

function startSlide(
  state: PlayerState,
  index: number,
  startCause: PlayerState['startCause'],
): PlayerState {
  const slide = state.slides[index];
  if (!slide) {
    return state;
  }
  return {
    ...state,
    status: state.status === 'paused' || state.status === 'idle' ? state.status : 'playing',
    index,
    elapsedMs: 0,
    narrationElapsedMs: slide.narration ? 0 : null,
    startCount: state.startCount + 1,
    startCause,
  };
}

function endShow(state: PlayerState): PlayerState {
  return {
    ...state,
    status: state.status === 'idle' ? 'idle' : 'ended',
    index: Math.max(state.slides.length - 1, 0),
    elapsedMs: 0,
    narrationElapsedMs: null,
  };
}

function startNextSlide(state: PlayerState, startCause: 'timer' | 'forward'): PlayerState {
  const nextIndex = getNextIndex(state);
  return nextIndex === null ? endShow(state) : startSlide(state, nextIndex, startCause);
}

/** Keeps the current slide, or moves to the nearest remaining one in the direction of travel. */
function replaceSlides(state: PlayerState, slides: readonly QueuedSlide[]): PlayerState {
  const nextState = { ...state, slides };
  if (state.status === 'ended' || slides.length === 0) {
    return endShow(nextState);
  }
  const indexesById = new Map(slides.map(({ id }, index) => [id, index]));
  const newIndexes = state.slides.map(({ id }) => indexesById.get(id));
  const currentIndex = newIndexes[state.index];
  if (currentIndex !== undefined) {
    return { ...nextState, index: currentIndex };
  }
  const isRemaining = (index: number | undefined) => index !== undefined;
  const earlierIndex = newIndexes.slice(0, state.index).reverse().find(isRemaining);
  const laterIndex = newIndexes.slice(state.index).find(isRemaining);
  const index =
    state.startCause === 'backward'
      ? (earlierIndex ?? laterIndex ?? 0)
      : (laterIndex ?? (state.isLooping ? 0 : null));
  return index === null ? endShow(nextState) : startSlide(nextState, index, state.startCause);
}

function stepRate(state: PlayerState, stepCount: number): PlayerState {
  const rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(state.rate) + stepCount] ?? state.rate;
  return { ...state, rate };
}

function applyAction(state: PlayerState, action: PlayerAction): PlayerState {
  const { status, index } = state;
  switch (action.type) {
    case 'open':
      return status === 'idle'
        ? { ...state, status: state.slides.length > 0 ? 'playing' : 'ended' }
        : state;
    case 'close':
      return { ...state, status: 'idle' };
    case 'play':
      return status === 'paused' ? { ...state, status: 'playing' } : state;
    case 'pause':
      return isPlayingStatus(status) ? { ...state, status: 'paused' } : state;
    case 'next':
      return status === 'ended' ? state : startNextSlide(state, 'forward');
    case 'back':
      return startSlide(state, status === 'ended' ? index : Math.max(index - 1, 0), 'backward');
    case 'goTo':
      return startSlide(state, action.index, 'forward');
    case 'replay':
      return status === 'ended'
        ? startSlide(replaceSlides(state, action.slides), 0, 'forward')
        : state;
    case 'faster':
      return stepRate(state, 1);
    case 'slower':
      return stepRate(state, -1);
    case 'setRate':
      return { ...state, rate: action.rate };
    case 'setLooping':
      return { ...state, isLooping: action.isLooping };
    case 'setSlides':
      return replaceSlides(state, action.slides);
    case 'narrationEnded':
      return { ...state, narrationElapsedMs: null };
    case 'hold':
      return { ...state, holdCount: state.holdCount + 1 };
    case 'release':
      return { ...state, holdCount: Math.max(state.holdCount - 1, 0) };
    case 'photoDecoded':
    case 'photoUnmounted': {
      const otherIds = state.decodedSlideIds.filter((slideId) => slideId !== action.slideId);
      const isDecoded = action.type === 'photoDecoded';
      return { ...state, decodedSlideIds: isDecoded ? [...otherIds, action.slideId] : otherIds };
    }
    case 'tick':
    case 'openTagPrompt':
    case 'closeTagPrompt':
      return state;
  }
}

/** While the player is listening, an action changes the status that it will return to. */
function applyActionWithPrompt(state: PlayerState, action: PlayerAction): PlayerState {
  const wasListening = state.status === 'listening';
  const isListening =
    action.type === 'openTagPrompt' || (wasListening && action.type !== 'closeTagPrompt');
  const result = applyAction(
    wasListening ? { ...state, status: state.resumeStatus } : state,
    action,
  );
  return isListening && result.status !== 'idle' && result.status !== 'listening'
    ? { ...result, status: 'listening', resumeStatus: result.status }
    : result;
}

export function advanceClock(state: PlayerState, deltaMs: number): PlayerState {
  const elapsedMs = state.elapsedMs + (isClockRunning(state) ? deltaMs * state.rate : 0);
  if (state.narrationElapsedMs === null || !isNarrationPlaying(state)) {
    return { ...state, elapsedMs };
  }
  const narrationElapsedMs = state.narrationElapsedMs + deltaMs;
  const hasTimedOut =
    narrationElapsedMs >= getNarrationDurationMs(state) + NARRATION_END_TIMEOUT_MS;
  return { ...state, elapsedMs, narrationElapsedMs: hasTimedOut ? null : narrationElapsedMs };
}

function revealDecodedPhoto(state: PlayerState): PlayerState {
  const slide = getCurrentSlide(state);
  if (!slide || isCurrentSlideVisible(state) || !state.decodedSlideIds.includes(slide.id)) {
    return state;
  }
  return { ...state, visibleSlideId: slide.id, previousVisibleSlideId: state.visibleSlideId };
}

/** Advances once both the slide's clock and its narration have ended. */
function finishSlide(state: PlayerState): PlayerState {
  const latenessMs = -getClockRemainingMs(state);
  if (latenessMs < 0) {
    return state;
  }
  const finishedState = { ...state, elapsedMs: getDurationMs(state) };
  if (!isPlayingStatus(state.status)) {
    return finishedState;
  }
  if (state.narrationElapsedMs !== null) {
    return { ...finishedState, status: 'waitingNarration' };
  }
  if (state.holdCount > 0) {
    return { ...finishedState, status: 'playing' };
  }
  const nextState = revealDecodedPhoto(startNextSlide(state, 'timer'));
  // Starting the clock at the previous deadline keeps timer lateness from adding up.
  return isClockRunning(nextState) && latenessMs <= MAX_CARRIED_LATENESS_MS
    ? { ...nextState, elapsedMs: latenessMs * state.rate }
    : nextState;
}

/** `deltaMs` is the time since `state` was computed. It passes before `action` applies. */
export function reducePlayer(state: PlayerState, action: PlayerAction, deltaMs = 0): PlayerState {
  const nextState = applyActionWithPrompt(advanceClock(state, deltaMs), action);
  return finishSlide(revealDecodedPhoto(nextState));
}
