import fc from 'fast-check';

import { findRuns } from './findRuns';

test('finds the runs that a regular expression finds', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('0', '1') }), (bits) => {
      const expectedRuns = [...bits.matchAll(/1+/g)].map((match) => ({
        startIndex: match.index,
        length: match[0].length,
      }));
      expect(findRuns(bits.length, (index) => bits[index] === '1')).toEqual(expectedRuns);
    }),
  );
});
