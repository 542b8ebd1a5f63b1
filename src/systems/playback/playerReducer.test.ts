import fc from 'fast-check';
import { PLAYBACK_RATES } from '@/types/entities';
import { createPlayerState, type PlayerAction, reducePlayer } from './playerReducer';
import {
  getAwaitedSlideId,
  getDurationMs,
  getMountedSlideIds,
  getNextTickDelayMs,
  getTransportStatus,
  isPlayingStatus,
  type PlayerState,
  type QueuedSlide,
} from './playerState';

const SLIDES: QueuedSlide[] = [
  { id: 'a', durationSec: 4, narration: null },
  { id: 'b', durationSec: 2, narration: { fileName: 'b.m4a', durationMs: 6000 } },
  { id: 'c', durationSec: 4, narration: null },
  { id: 'd', durationSec: 4, narration: null },
];

/** An action, or a number of milliseconds that ends with a tick. */
type Step = PlayerAction | number;

function runSteps(steps: Step[], initialValues: Partial<PlayerState> = {}): PlayerState {
  const initialState = {
    ...createPlayerState({ slides: SLIDES, index: 0, rate: 1, isLooping: false }),
    decodedSlideIds: SLIDES.map(({ id }) => id),
    ...initialValues,
  };
  return steps.reduce<PlayerState>(
    (state, step) =>
      typeof step === 'number'
        ? reducePlayer(state, { type: 'tick' }, step)
        : reducePlayer(state, step),
    reducePlayer(initialState, { type: 'open' }),
  );
}

const NEXT = { type: 'next' } as const;
const BACK = { type: 'back' } as const;

describe('timing', () => {
  test('a rate change keeps the progress and scales the remaining time', () => {
    expect(getNextTickDelayMs(runSteps([1000, { type: 'setRate', rate: 2 }]))).toBe(1500);
  });

  test('a late timer shortens the next slide by its lateness', () => {
    expect(runSteps([4040])).toMatchObject({ index: 1, elapsedMs: 40 });
  });

  test('after a stall, the next slide gets its full duration', () => {
    expect(runSteps([4251])).toMatchObject({ index: 1, elapsedMs: 0 });
  });

  test('the clock waits for a photo that is not decoded', () => {
    const state = runSteps([4040, 3000], { decodedSlideIds: ['a'] });
    expect(state).toMatchObject({ index: 1, elapsedMs: 0, visibleSlideId: 'a' });
  });

  test('a slide waits for its narration, whatever the rate', () => {
    expect(runSteps([NEXT, 5900], { rate: 2 })).toMatchObject({ status: 'waitingNarration' });
  });

  test('a slide outlasts a shorter narration', () => {
    expect(runSteps([NEXT, 500, { type: 'narrationEnded' }])).toMatchObject({ index: 1 });
  });

  test('a hold keeps the slide past the end of its narration, until the release', () => {
    const steps: Step[] = [NEXT, 3000, { type: 'hold' }, { type: 'narrationEnded' }];
    expect(runSteps(steps).index).toBe(1);
    expect(runSteps([...steps, { type: 'release' }]).index).toBe(2);
  });

  test('"next" just after the deadline moves one slide, not two', () => {
    expect(reducePlayer(runSteps([]), NEXT, 4010).index).toBe(1);
  });
});

describe('movement', () => {
  test('"back" on the first slide restarts it', () => {
    expect(runSteps([3000, BACK])).toMatchObject({ index: 0, elapsedMs: 0 });
  });

  test('"next" on the last slide ends the show', () => {
    expect(runSteps([NEXT], { index: 3 }).status).toBe('ended');
  });

  test('a paused show stays paused on another slide', () => {
    expect(runSteps([{ type: 'pause' }, NEXT])).toMatchObject({ index: 1, status: 'paused' });
  });

  test('"slower" stops at 0.5', () => {
    expect(runSteps([{ type: 'slower' }], { rate: 0.5 }).rate).toBe(0.5);
  });

  test('going back skips a failed slide backward', () => {
    const slides = SLIDES.filter(({ id }) => id !== 'c');
    const state = runSteps([BACK, { type: 'setSlides', slides }], { index: 3 });
    expect(state.slides[state.index]?.id).toBe('b');
  });

  test('the tag prompt returns to the status that it interrupted', () => {
    const steps: Step[] = [{ type: 'pause' }, { type: 'openTagPrompt' }];
    expect(runSteps(steps).status).toBe('listening');
    expect(runSteps([...steps, { type: 'closeTagPrompt' }]).status).toBe('paused');
  });
});

const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('play', 'pause', 'next', 'back', 'faster', 'slower') }),
  fc.record({ type: fc.constantFrom('tick', 'narrationEnded', 'hold', 'release') }),
  fc.record({ type: fc.constantFrom('open', 'close', 'openTagPrompt', 'closeTagPrompt') }),
  fc.record({ type: fc.constant('goTo'), index: fc.integer({ min: -1, max: 5 }) }),
  fc.record({ type: fc.constant('setLooping'), isLooping: fc.boolean() }),
  fc.record({ type: fc.constantFrom('setSlides', 'replay'), slides: fc.shuffledSubarray(SLIDES) }),
  fc.record({
    type: fc.constantFrom('photoDecoded', 'photoDecoded', 'photoUnmounted'),
    slideId: fc.constantFrom('a', 'b', 'c', 'd'),
  }),
);

function findViolations(state: PlayerState): string[] {
  const status = getTransportStatus(state);
  const slide = state.slides[state.index];
  const canProgress =
    getNextTickDelayMs(state) !== null || getAwaitedSlideId(state) !== null || state.holdCount > 0;
  const invariants = {
    hasSlide: slide !== undefined || status === 'ended' || status === 'idle',
    hasValidRate: PLAYBACK_RATES.includes(state.rate),
    isWithinDuration: state.elapsedMs >= 0 && state.elapsedMs <= getDurationMs(state),
    narratesOnlyNarratedSlides: state.narrationElapsedMs === null || Boolean(slide?.narration),
    waitsOnlyForNarration: state.status !== 'waitingNarration' || state.narrationElapsedMs !== null,
    neverStalls: !isPlayingStatus(state.status) || canProgress,
    hasTimerOnlyWhilePlaying: isPlayingStatus(state.status) || getNextTickDelayMs(state) === null,
    mountsAtMostThreePhotos: getMountedSlideIds(state).length <= 3,
  };
  return Object.entries(invariants).flatMap(([name, isSatisfied]) => (isSatisfied ? [] : name));
}

test('no sequence of actions leads to an invalid state', () => {
  const stepsArbitrary = fc.array(fc.tuple(actionArbitrary, fc.nat(8000)), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      let state = runSteps([], { decodedSlideIds: ['a', 'b'] });
      for (const [action, deltaMs] of steps) {
        state = reducePlayer(state, action, deltaMs);
        expect(findViolations(state)).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
