import * as fc from 'fast-check';
import { crc32 } from 'node:zlib';

import { combineCrc32 } from './crc32';

test('combineCrc32 gives the CRC-32 of the concatenation', () => {
  const bytesArbitrary = fc.uint8Array({ maxLength: 2000, size: 'max' });
  fc.assert(
    fc.property(bytesArbitrary, bytesArbitrary, (first, second) => {
      const expectedCrc32 = crc32(Buffer.concat([first, second]));
      expect(combineCrc32(crc32(first), crc32(second), second.length)).toBe(expectedCrc32);
    }),
  );
});
