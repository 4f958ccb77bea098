/** A field with its maximum value defers to a Zip64 record. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;
export const ZIP64_VERSION = 45;
export const ZIP64_EXTRA_ID = 1;

const UINT32_RANGE = 2 ** 32;

type FieldSizeBytes = 2 | 4 | 8;

/** A record of unsigned little-endian integers, in the order of the keys of `fieldSizes`. */
class RecordLayout<Field extends string> {
  readonly sizeBytes: number = 0;
  private readonly fields: { name: Field; offset: number; sizeBytes: FieldSizeBytes }[] = [];

  constructor(fieldSizes: Record<Field, FieldSizeBytes>) {
    for (const name of Object.keys(fieldSizes) as Field[]) {
      this.fields.push({ name, offset: this.sizeBytes, sizeBytes: fieldSizes[name] });
      this.sizeBytes += fieldSizes[name];
    }
  }

  /** An omitted field is 0. */
  encode(values: Partial<Record<Field, number>>): Uint8Array {
    const view = new DataView(new ArrayBuffer(this.sizeBytes));
    for (const { name, offset, sizeBytes } of this.fields) {
      const value = values[name] ?? 0;
      if (sizeBytes === 2) view.setUint16(offset, value, true);
      else view.setUint32(offset, value % UINT32_RANGE, true);
      if (sizeBytes === 8) view.setUint32(offset + 4, Math.floor(value / UINT32_RANGE), true);
    }
    return new Uint8Array(view.buffer);
  }

  /** Returns null if the record is not entirely inside `bytes`. */
  decode(bytes: Uint8Array, startOffset = 0): Record<Field, number> | null {
    if (startOffset < 0 || startOffset + this.sizeBytes > bytes.length) return null;
    const view = new DataView(bytes.buffer, bytes.byteOffset + startOffset, this.sizeBytes);
    const values = {} as Record<Field, number>;
    for (const { name, offset, sizeBytes } of this.fields) {
      values[name] = sizeBytes === 2 ? view.getUint16(offset, true) : view.getUint32(offset, true);
      if (sizeBytes === 8) values[name] += view.getUint32(offset + 4, true) * UINT32_RANGE;
    }
    return values;
  }
}

// The layouts are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.

export const SIGNATURES = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
  endRecord: 0x06054b50,
};

const ENTRY_FIELDS = {
  versionNeeded: 2,
  flags: 2,
  compressionMethod: 2,
  dosDateTime: 4,
  crc32: 4,
  compressedSize: 4,
  uncompressedSize: 4,
  nameLength: 2,
  extraLength: 2,
} as const;

export const LOCAL_HEADER = new RecordLayout({ signature: 4, ...ENTRY_FIELDS });

export const CENTRAL_HEADER = new RecordLayout({
  signature: 4,
  versionMadeBy: 2,
  ...ENTRY_FIELDS,
  commentLength: 2,
  diskIndex: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  headerOffset: 4,
});

export const EXTRA_HEADER = new RecordLayout({ id: 2, dataLength: 2 });

export const ZIP64_EXTRA_VALUE = new RecordLayout({ value: 8 });

export const ZIP64_END_RECORD = new RecordLayout({
  signature: 4,
  remainingSize: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  diskIndex: 4,
  directoryDiskIndex: 4,
  diskEntryCount: 8,
  entryCount: 8,
  directorySize: 8,
  directoryOffset: 8,
});

export const ZIP64_LOCATOR = new RecordLayout({
  signature: 4,
  diskIndex: 4,
  endRecordOffset: 8,
  diskCount: 4,
});

export const END_RECORD = new RecordLayout({
  signature: 4,
  diskIndex: 2,
  directoryDiskIndex: 2,
  diskEntryCount: 2,
  entryCount: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});
