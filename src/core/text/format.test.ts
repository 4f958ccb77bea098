import { formatBytes, formatDuration } from './format';

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [3725, '1:02:05'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [1, '1 kB'],
  [500e6, '500.0 MB'],
  [1.6e9, '1.60 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});
