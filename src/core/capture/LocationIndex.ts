import { computePlanDistanceM } from '../plan/Plan';
import type { FindingLocation } from './Finding';

/** Bucket keys are unique within 32,768 buckets of the origin. */
const KEYS_PER_AXIS = 2 ** 16;
const NEIGHBOR_KEY_OFFSETS = [-KEYS_PER_AXIS, 0, KEYS_PER_AXIS].flatMap((rowOffset) => [
  rowOffset - 1,
  rowOffset,
  rowOffset + 1,
]);

/** A spatial hash, so that the cost of a query does not depend on the size of the site. */
export class LocationIndex<Entry extends FindingLocation> {
  private readonly buckets = new Map<number, Entry[]>();

  constructor(private readonly radiusM: number) {}

  addEntry(entry: Entry): void {
    const key = this.getKey(entry);
    this.buckets.set(key, [...this.getBucket(key), entry]);
  }

  removeEntry(entry: Entry): void {
    const key = this.getKey(entry);
    const remainingEntries = this.getBucket(key).filter((other) => other !== entry);
    this.buckets.set(key, remainingEntries);
  }

  /** The entries on the floor of `location` that are within `radiusM` of it. */
  listNearEntries(location: FindingLocation): Entry[] {
    const key = this.getKey(location);
    return NEIGHBOR_KEY_OFFSETS.flatMap((offset) =>
      this.getBucket(key + offset).filter((entry) => isNear(entry, location, this.radiusM)),
    );
  }

  private getBucket(key: number): Entry[] {
    return this.buckets.get(key) ?? [];
  }

  private getKey({ floorIndex, position }: FindingLocation): number {
    const column = Math.floor(position[0] / this.radiusM);
    const row = Math.floor(position[1] / this.radiusM);
    return (floorIndex * KEYS_PER_AXIS + row) * KEYS_PER_AXIS + column;
  }
}

export function isNear(first: FindingLocation, second: FindingLocation, radiusM: number): boolean {
  return (
    first.floorIndex === second.floorIndex &&
    computePlanDistanceM(first.position, second.position) <= radiusM
  );
}
