import fc from 'fast-check';
import { createContinuousRecognition } from '@/systems/voice/continuousRecognition';
import { parseTranscript } from '@/systems/voice/parseTranscript';
import { createTestFakes } from '../support/createTestFakes';
import { installFakeTimers } from '../support/fakeTimers';
import { createRecordingDetector } from './createRecordingDetector';

/** A partial result, a final result, or a pause in milliseconds. */
type Step = string | { final: string } | number;

function detectCommandTypes(steps: Step[]): string[] {
  const detector = createRecordingDetector();
  for (const step of [...steps, 1000]) {
    if (typeof step === 'number') {
      jest.advanceTimersByTime(step);
    } else if (typeof step === 'string') {
      detector.handleTranscript(step, false);
    } else {
      detector.handleTranscript(step.final, true);
    }
  }
  return detector.commands.map(({ type }) => type);
}

const LONG_SPEECH = 'and then we walked along the river '.repeat(1000);

beforeEach(() => installFakeTimers());

test.each<[string, Step[], string[]]>([
  ['a repeated partial', ['Next', 100, 'Next', 900, 'Next.'], ['next']],
  ['a late final result', ['Next', 2000, { final: 'Next.' }], ['next']],
  ['an empty final result', ['', 'next', 100, { final: '' }], ['next']],
  ['a final result alone', [{ final: 'next' }], ['next']],
  ['a cumulative transcript', ['Next', 3000, 'Next next'], ['next', 'next']],
  ['a reset to the same word', ['Next', 2100, 'Next'], ['next', 'next']],
  ['a reset to another word', ['Next', 1000, 'Stop'], ['next', 'stop']],
  ['a reset after a sentence', ['What a lovely day', 2100, 'Stop'], ['stop']],
  ['a reset to a longer sentence', ['Stop', 2100, 'Come back'], ['stop']],
  ['a revision into a command', ['Text', 200, 'Next'], ['next']],
  ['a revision out of a command', ['Next', 200, 'Text'], []],
  ['a revision of a command that has run', ['Next', 500, 'Text', 100, 'Next'], ['next']],
  ['a withdrawn word', ['Stop', 900, 'Stop go', 100, 'Stop'], ['stop']],
  ['a command word after a short pause', ['We went', 800, 'We went back'], []],
  ['a command word after a longer pause', ['We went', 801, 'We went back'], ['back']],
  ['a sentence across two requests', [{ final: 'we went' }, 500, { final: 'back' }], []],
  ['a pause after "please"', ['Please', 600, 'Please stop'], ['stop']],
  ['a final result that adds a leading word', ['back', 700, { final: 'go back' }], ['back']],
  ['a late final result that adds one', ['Faster', 2000, { final: 'Go faster' }], ['faster']],
  ['a final result that adds "please"', ['next', 700, { final: 'please next' }], ['next']],
  ['a final result that drops "please"', ['Please next', 2000, { final: 'Next' }], ['next']],
  [
    'a split before a command that has run',
    ['We are alright', 1200, 'We are alright next', 2000, { final: 'We are all right next' }],
    ['next'],
  ],
  ['a merge before a new command', ['That was all right', 1200, 'That was alright stop'], ['stop']],
  ['a correction in the final result', ['fast', 700, { final: 'faster' }], ['faster']],
  ['a late correction', ['Text', 500, 'Next', 1500, { final: 'Next' }], ['next']],
  ['a correction that a sentence follows', ['Text', 500, 'Next', 200, 'Next year'], []],
  ['a correction within a sentence', ['We went', 600, 'We went bag', 600, 'We went back'], []],
  ['a reset that extends the previous phrase', ['Next', 2500, 'Next slide'], ['next', 'next']],
  ['a reset to a similar tag name', ['Tag beach', 2500, 'Tag sandy beach'], ['tag', 'tag']],
  ['a sentence after a tag name', ['Tag beach', 2500, 'Tag beach lovely'], ['tag']],
  [
    'a split early in a long transcript',
    [`Alright ${LONG_SPEECH}`, 900, `All right ${LONG_SPEECH} stop`],
    ['stop'],
  ],
])('%s', (_, steps, expectedTypes) => {
  expect(detectCommandTypes(steps)).toEqual(expectedTypes);
});

test.each([
  ['Next', 450],
  ['Tag beach', 900],
])('"%s" runs after %i ms without a change', (transcript, delayMs) => {
  const detector = createRecordingDetector();
  detector.handleTranscript(transcript, false);
  jest.advanceTimersByTime(delayMs - 1);
  expect(detector.commands).toHaveLength(0);
  jest.advanceTimersByTime(1);
  expect(detector.commands).toHaveLength(1);
});

const PHRASES = [
  ...['faster', 'slower', 'normal', 'stop', 'go', 'back', 'next', 'go back', 'next slide'],
  ...['faster faster', 'please stop', 'tag beach', 'group sandy beach', 'we went back next'],
  ...['that was alright', 'we are all right'],
];

const speechArbitrary = fc.record({
  phrase: fc.constantFrom(...PHRASES),
  wordIntervalMs: fc.integer({ min: 0, max: 440 }),
  repeatCount: fc.integer({ min: 1, max: 3 }),
  mishearings: fc.constantFrom<Record<string, string>>(
    {},
    { next: 'text', faster: 'pasta', go: 'no', back: 'bag', tag: 'tack' },
    { alright: 'all right', faster: 'fast her', normal: 'nor mall' },
    { 'all right': 'alright', 'go back': 'kobak', 'next slide': 'nextly' },
  ),
  revisionDelayMs: fc.integer({ min: 0, max: 1400 }),
  finalPrefix: fc.constantFrom('', 'please'),
  pauseMs: fc.integer({ min: 950, max: 12_000 }),
});

test.each([
  ['ios', 'reset'],
  ['ios', 'none'],
  ['ios', 'final'],
  ['ios', 'emptyFinal'],
  ['android', 'final'],
  ['android', 'emptyFinal'],
] as const)('each command runs exactly once on %s, ending in %s', async (platform, ending) => {
  const { recognizer } = await createTestFakes({ platform });

  fc.assert(
    fc.property(fc.array(speechArbitrary, { minLength: 1, maxLength: 8 }), (speeches) => {
      const detector = createRecordingDetector();
      const recognition = createContinuousRecognition(recognizer, {
        getHints: () => [],
        onTranscript: detector.handleTranscript,
        onRequestError: detector.endTranscript,
        onFailure: (failure) => {
          throw new Error(`onFailure: unexpected failure ${failure}`);
        },
      });
      recognition.start();
      for (const { phrase, pauseMs, ...options } of speeches) {
        const durationMs = recognizer.say(phrase, { ...options, ending });
        jest.advanceTimersByTime(durationMs + options.revisionDelayMs + pauseMs);
      }
      recognition.stop();
      expect(detector.commands).toEqual(speeches.flatMap(({ phrase }) => parseTranscript(phrase)));
    }),
    { seed: 1, numRuns: 500 },
  );
});
