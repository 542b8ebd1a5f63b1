import { getTrialDaysLeft, getTrialEnd } from './trial';

test.each([
  ['10 January', new Date(2027, 0, 10, 9), new Date(2027, 1, 10, 9)],
  ['31 January', new Date(2027, 0, 31, 9), new Date(2027, 1, 28, 9)],
  ['31 January of a leap year', new Date(2028, 0, 31, 9), new Date(2028, 1, 29, 9)],
  ['31 December', new Date(2027, 11, 31, 9), new Date(2028, 0, 31, 9)],
])('a trial that starts on %s ends one calendar month later', (_name, start, expectedEnd) => {
  expect(getTrialEnd(start)).toEqual(expectedEnd);
});

test('the last minute counts as a day', () => {
  expect(getTrialDaysLeft(new Date(2027, 0, 10, 9), new Date(2027, 1, 10, 8, 59))).toBe(1);
});

test('no day is left at the end', () => {
  expect(getTrialDaysLeft(new Date(2027, 0, 10, 9), new Date(2027, 1, 10, 9))).toBe(0);
});
