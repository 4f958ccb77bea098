import { formatPercentage } from './formatValues';

test.each([
  [0, '0%'],
  [0.001, '1%'],
  [0.666, '67%'],
  [0.999, '99%'],
  [1, '100%'],
])('the fraction %d is shown as %s', (fraction, expected) => {
  expect(formatPercentage(fraction)).toBe(expected);
});
