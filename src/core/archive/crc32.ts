/** Polynomials over GF(2) are bit-reflected, as in CRC-32: the highest bit is x^0. */
const CRC32_POLYNOMIAL = 0xedb88320;
const X_POWER_8 = 0x00800000;

export type Crc32Function = (bytes: Uint8Array) => number;

/**
 * The CRC-32 of two concatenated byte sequences. The native function cannot continue from an
 * earlier value, so this computes `firstCrc32 * x^(8 * secondSizeBytes) + secondCrc32`.
 */
export function combineCrc32(
  firstCrc32: number,
  secondCrc32: number,
  secondSizeBytes: number,
): number {
  let shiftedCrc32 = firstCrc32;
  let factor = X_POWER_8;
  for (let exponent = secondSizeBytes; exponent > 0; exponent = Math.floor(exponent / 2)) {
    if (exponent % 2 === 1) shiftedCrc32 = multiplyPolynomials(shiftedCrc32, factor);
    factor = multiplyPolynomials(factor, factor);
  }
  return (shiftedCrc32 ^ secondCrc32) >>> 0;
}

/** The product modulo the CRC-32 polynomial. */
function multiplyPolynomials(first: number, second: number): number {
  let product = 0;
  let term = second;
  for (let remainingBits = first; remainingBits !== 0; remainingBits <<= 1) {
    if (remainingBits & 0x80000000) product ^= term;
    term = term & 1 ? (term >>> 1) ^ CRC32_POLYNOMIAL : term >>> 1;
  }
  return product;
}
