import { encodeUtf8 } from '../../../src/core/text/utf8';

export function createAnnotationEntry(id: string, overrides: Record<string, unknown> = {}) {
  return {
    id,
    label: `Label ${id}`,
    position: { x: 1, y: 2.5, z: -3 },
    rotation: { x: 0, y: 0.6, z: 0, w: 0.8 },
    ...overrides,
  };
}

/** The IDs count from 1. */
export function createAnnotationEntries(count: number) {
  return Array.from({ length: count }, (_, index) => createAnnotationEntry(String(index + 1)));
}

export function encodeJson(value: unknown) {
  return encodeUtf8(JSON.stringify(value));
}

export function createPickedFile(entries: unknown[]) {
  const bytes = encodeJson(entries);
  return { sizeBytes: bytes.length, readBytes: async () => bytes };
}
