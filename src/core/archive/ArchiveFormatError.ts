/** The content of an archive is damaged or unsupported. An I/O failure is never of this type. */
export class ArchiveFormatError extends Error {
  override readonly name = 'ArchiveFormatError';
}
