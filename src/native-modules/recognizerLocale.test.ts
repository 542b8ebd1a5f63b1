import { selectRecognizerLocale } from './recognizerLocale';

test.each([
  ['en-GB', 'en-GB'],
  ['en-IN-u-hc-h23', 'en-IN'],
  ['en-DE', 'en-US'],
  ['fr-CA', 'en-US'],
])('a device set to %s recognizes %s', (deviceLocale, expectedLocale) => {
  expect(selectRecognizerLocale(deviceLocale)).toBe(expectedLocale);
});
