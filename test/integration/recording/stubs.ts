export function createPendingPromise() {
  return new Promise<never>(() => {});
}

/** An `ArchiveExtension` that ignores the streams. Finalization awaits `finish`. */
export function createStubExtension(finish) {
  return { addFrame() {}, addImage() {}, addImuSamples() {}, finish };
}
