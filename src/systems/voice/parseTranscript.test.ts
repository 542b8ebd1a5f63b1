import { parseTranscript } from './parseTranscript';

test.each(['faster', 'slower', 'normal', 'stop', 'go', 'back', 'next'])('parses "%s"', (type) => {
  expect(parseTranscript(type)).toEqual([{ type }]);
});

test.each([
  ['Go back', 'back'],
  ['go faster', 'faster'],
  ['go slower', 'slower'],
  ['Next slide.', 'next'],
  ['next photo', 'next'],
  ['normal speed', 'normal'],
  ['  Please, STOP! ', 'stop'],
])('"%s" is the one command %s', (transcript, type) => {
  expect(parseTranscript(transcript)).toEqual([{ type }]);
});

test('keeps the order and the repetitions of several commands', () => {
  expect(parseTranscript('Faster, faster. Go back, tag beach')).toEqual([
    { type: 'faster' },
    { type: 'faster' },
    { type: 'back' },
    { type: 'tag', tagName: 'beach' },
  ]);
});

test.each([
  ['Tag', { type: 'tag', tagName: null }],
  ['Group Beach.', { type: 'group', tagName: 'beach' }],
  ["tag mother-in-law's garden, please", { type: 'tag', tagName: "mother-in-law's garden" }],
  ['tag first bus stop', { type: 'tag', tagName: 'first bus stop' }],
])('"%s" takes the remaining words as the name', (transcript, expectedCommand) => {
  expect(parseTranscript(transcript)).toEqual([expectedCommand]);
});

test.each([
  ['nothing', ''],
  ['only punctuation', '…?!'],
  ['only "please"', 'please'],
  ['command words in a sentence', 'We went back the next day'],
  ['a command followed by other words', 'stop the car'],
  ['a command word in a compound', 'go-go'],
  ['a name of four words', 'tag along if you like'],
  ['another script', '次へ'],
  ['a property name of Object', 'constructor'],
  ['a very long transcript', 'next '.repeat(10_000)],
])('does not recognize %s', (_, transcript) => {
  expect(parseTranscript(transcript)).toEqual([]);
});
