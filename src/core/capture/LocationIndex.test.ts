import fc from 'fast-check';

import { isNear, LocationIndex } from './LocationIndex';

const coordinateM = fc.integer({ min: -50, max: 50 }).map((value) => value / 10);
const locationArbitrary = fc.record({
  floorIndex: fc.integer({ min: -1, max: 1 }),
  position: fc.tuple(coordinateM, coordinateM),
});

test('finds the entries that a linear search finds', () => {
  const entriesArbitrary = fc.array(locationArbitrary, { minLength: 50 });
  fc.assert(
    fc.property(entriesArbitrary, locationArbitrary, (entries, location) => {
      const index = new LocationIndex(2);
      entries.forEach((entry) => index.addEntry(entry));
      const expectedEntries = entries.filter((entry) => isNear(entry, location, 2));
      expect(new Set(index.listNearEntries(location))).toEqual(new Set(expectedEntries));
    }),
  );
});
