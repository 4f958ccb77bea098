export const RECORDING_JPEG_QUALITY = 0.8;
/** Bounds the memory of unwritten images when JavaScript or the disk stalls. */
export const MAX_PENDING_IMAGE_COUNT = 3;
export const MIN_FREE_BYTES_TO_START = 500e6;
export const MAX_DURATION_S = 2 * 3600;

const MIN_FREE_BYTES_TO_CONTINUE = 200e6;
/** Covers the images written between two polls, the manifest and the database. */
const FINALIZATION_MARGIN_BYTES = 50e6;

/** The free storage at which a recording whose finalization writes `finalizationBytes` stops. */
export function computeReservedBytes(finalizationBytes: number): number {
  return Math.max(MIN_FREE_BYTES_TO_CONTINUE, finalizationBytes + FINALIZATION_MARGIN_BYTES);
}
