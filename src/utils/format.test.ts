import { formatBytes, formatCount, formatDuration } from './format';

test.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [3_723_000, '1:02:03'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [1, '1 slide'],
  [12_000, '12,000 slides'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'slide')).toBe(expected);
});

test.each([
  [212e6, '212 MB'],
  [999.5e6, '1.0 GB'],
])('formatBytes(%d) is %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
