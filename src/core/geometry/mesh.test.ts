import fc from 'fast-check';

import { pointArbitrary } from '../../../test/support/geometry/arbitraries';
import { createLinePositions } from './mesh';
import { computeDistanceM } from './pose';

test('every vertex of a line is half its width from an end', () => {
  const verticalLine = [
    [0, 0, 0],
    [0, 1, 0],
  ];
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (start, end) => {
      fc.pre(computeDistanceM(start, end) > 0.01);
      const positions = createLinePositions(start, end, 0.02);
      expect(positions).toHaveLength(36);
      for (let offset = 0; offset < positions.length; offset += 3) {
        const vertex = positions.slice(offset, offset + 3);
        const distanceM = Math.min(computeDistanceM(vertex, start), computeDistanceM(vertex, end));
        expect(distanceM).toBeCloseTo(0.01, 6);
      }
    }),
    { examples: [verticalLine] },
  );
});
