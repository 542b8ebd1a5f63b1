import { createFakeServices } from '../dev/fakeServices';

async function startRecognizer(platform) {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  const { recognizer } = await createFakeServices({ platform });
  const events = [];
  await recognizer.start([], {
    onTranscript: (transcript, isFinal) =>
      events.push(isFinal ? `final:${transcript}` : transcript),
    onError: (type) => events.push(`error:${type}`),
  });
  return { recognizer, events };
}

test('the iOS style accumulates phrases and resets after a long pause', async () => {
  const { recognizer, events } = await startRecognizer('ios');

  jest.advanceTimersByTime(recognizer.say('faster') + 1000);
  jest.advanceTimersByTime(recognizer.say('stop') + 2500);
  jest.advanceTimersByTime(recognizer.say('go'));

  expect(events).toEqual(['Faster', 'Faster stop', 'Go']);
});

test('the Android style ends the request with a final result', async () => {
  const { recognizer, events } = await startRecognizer('android');

  jest.advanceTimersByTime(recognizer.say('tag beach') + 1000);
  jest.advanceTimersByTime(recognizer.say('next') + 1000);

  expect(events).toEqual(['', 'tag', 'tag beach', 'final:tag beach']);
});

test.each([
  ['splits a word', 'all right', 'alright'],
  ['merges words', 'alright', 'all right'],
])('a delayed revision %s', async (_, phrase, misheardText) => {
  const { recognizer, events } = await startRecognizer('android');

  recognizer.say(phrase, { mishearings: { [phrase]: misheardText }, revisionDelayMs: 600 });
  jest.advanceTimersByTime(599);
  expect(events).toEqual(['', misheardText]);
  jest.advanceTimersByTime(1);

  expect(events).toEqual(['', misheardText, phrase]);
});

test('the final result can differ from the last partial result', async () => {
  const { recognizer, events } = await startRecognizer('android');

  jest.advanceTimersByTime(recognizer.say('back', { finalPrefix: 'go' }) + 1000);

  expect(events).toEqual(['', 'back', 'final:go back']);
});

test('silence ends the request with one error', async () => {
  const { events } = await startRecognizer('ios');

  jest.advanceTimersByTime(60_000);

  expect(events).toEqual(['error:silence']);
});
