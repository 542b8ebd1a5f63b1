import { ObservableHint, observable, observe } from '@legendapp/state';
import type { Stores } from '@/systems/stores';
import type { Unsubscribe } from '@/types/device';
import { areArraysEqual } from '@/utils/arrays';
import { getMonotonicTimeMs } from './monotonicTime';
import { createNarrationOutput } from './narrationOutput';
import { advanceClock, createPlayerState, type PlayerAction, reducePlayer } from './playerReducer';
import {
  getAwaitedSlideId,
  getCurrentSlide,
  getNextTickDelayMs,
  getSlideProgress,
  getTransportStatus,
  isPlayingStatus,
  type PlayerState,
  type QueuedSlide,
  type SlideProgress,
} from './playerState';
import { createSlideQueue } from './slideQueue';

const DECODE_TIMEOUT_MS = 10_000;

export type PlaybackController = ReturnType<typeof createPlaybackController>;

function getIds(slides: readonly QueuedSlide[]): string[] {
  return slides.map(({ id }) => id);
}

function startsPlayback(state: PlayerState, action: PlayerAction): boolean {
  const nextState = reducePlayer(state, action);
  return (
    !isPlayingStatus(getTransportStatus(state)) && isPlayingStatus(getTransportStatus(nextState))
  );
}

/** Plays the open show. It owns the timers and the audio; `reducePlayer` holds the rules. */
export function createPlaybackController(stores: Stores, startSlideId?: string) {
  const { appState, lock, openShow, services, settings, subscription } = stores;
  const { loopEnabled, playbackRate, shuffleEnabled } = settings.values$;

  const queue = createSlideQueue(openShow);
  queue.resetOrder(shuffleEnabled.peek(), startSlideId);
  const state$ = observable(
    ObservableHint.opaque(
      createPlayerState({
        slides: queue.getSlides(),
        index: queue.findStartIndex(startSlideId),
        rate: playbackRate.peek(),
        isLooping: loopEnabled.peek(),
      }),
    ),
  );
  const narration = createNarrationOutput(services, {
    onEnd: () => dispatch({ type: 'narrationEnded' }),
    onResumeError: pause,
  });
  let stateTimeMs = getMonotonicTimeMs();
  let tickTimer: ReturnType<typeof setTimeout> | undefined;
  let decodeTimer: ReturnType<typeof setTimeout> | undefined;
  let awaitedSlideId: string | null = null;

  function scheduleTick(state: PlayerState): void {
    clearTimeout(tickTimer);
    const delayMs = getNextTickDelayMs(state);
    if (delayMs !== null) {
      tickTimer = setTimeout(() => dispatch({ type: 'tick' }), Math.ceil(delayMs));
    }
  }

  function scheduleDecodeTimeout(state: PlayerState): void {
    // Nothing decodes in the background, so that time does not count.
    const slideId = appState.isForeground$.peek() ? getAwaitedSlideId(state) : null;
    if (slideId !== awaitedSlideId) {
      awaitedSlideId = slideId;
      clearTimeout(decodeTimer);
      if (slideId !== null) {
        decodeTimer = setTimeout(() => skipSlide(slideId), DECODE_TIMEOUT_MS);
      }
    }
  }

  function dispatch(action: PlayerAction): void {
    const previousState = state$.peek();
    const nowMs = getMonotonicTimeMs();
    let state = reducePlayer(previousState, action, nowMs - stateTimeMs);
    stateTimeMs = nowMs;
    if (lock.isLocked() || !appState.isForeground$.peek()) {
      state = reducePlayer(state, { type: 'pause' });
    }
    scheduleTick(state);
    scheduleDecodeTimeout(state);
    narration.applyState(state);
    state$.set(ObservableHint.opaque(state));
    if (state.rate !== previousState.rate) {
      void settings.saveSettings({ playbackRate: state.rate });
    }
  }

  /** After the trial, a playing show may finish, but an action that starts one needs the paywall. */
  function dispatchIfEntitled(action: PlayerAction): void {
    if (subscription.isEntitled() || !startsPlayback(state$.peek(), action)) {
      dispatch(action);
      return;
    }
    void subscription.requireEntitlement().then((isEntitled) => {
      if (isEntitled) {
        dispatch(action);
      }
    });
  }

  function pause(): void {
    dispatch({ type: 'pause' });
  }

  /** Resumes a paused show, or replays one that has ended. */
  async function play(): Promise<void> {
    if (getTransportStatus(state$.peek()) !== 'ended') {
      dispatchIfEntitled({ type: 'play' });
    } else if (await subscription.requireEntitlement()) {
      queue.resetOrder(shuffleEnabled.peek());
      dispatch({ type: 'replay', slides: queue.getSlides() });
    }
  }

  function applySlides(slides: readonly QueuedSlide[]): void {
    if (!areArraysEqual(getIds(slides), getIds(state$.peek().slides))) {
      dispatch({ type: 'setSlides', slides });
    }
  }

  function skipSlide(slideId: string): void {
    queue.skipSlide(slideId);
    applySlides(queue.getSlides());
  }

  /** Starts playback, and returns the function that ends it. */
  function open(): Unsubscribe {
    const subscriptions = [
      services.audioPlayer.subscribeToInterruptions(pause),
      appState.onBackground(pause),
      appState.onForeground(() => dispatch({ type: 'tick' })),
      loopEnabled.onChange(({ value }) => dispatch({ type: 'setLooping', isLooping: value })),
      shuffleEnabled.onChange(({ value }) => {
        queue.resetOrder(value, getCurrentSlide(state$.peek())?.id);
        applySlides(queue.getSlides());
      }),
      observe(queue.getSlides, ({ value }) => applySlides(value ?? [])),
    ];
    dispatch({ type: 'open' });
    return () => {
      for (const unsubscribe of subscriptions) {
        unsubscribe();
      }
      dispatch({ type: 'close' });
    };
  }

  function getProgress(): SlideProgress {
    return getSlideProgress(advanceClock(state$.peek(), getMonotonicTimeMs() - stateTimeMs));
  }

  return {
    /** The state changes with each action and deadline, never on a periodic tick. */
    getState: (): PlayerState => state$.get(),
    getProgress,
    open,
    dispatch: dispatchIfEntitled,
    play,
    pause,
    skipSlide,
  };
}
