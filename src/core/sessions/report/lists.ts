import { chunk } from 'simple-statistics';

import type { TimeSlice } from '../../TimeSlice';

const ITEMS_PER_TIME_CHECK = 50;

/** Splits `items` wherever `isSameGroup` is false for two neighbors. No group is empty. */
export function groupConsecutive<Item>(
  items: Item[],
  isSameGroup: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && isSameGroup(items[index - 1], item)) groups[groups.length - 1].push(item);
    else groups.push([item]);
  });
  return groups;
}

/** The `count` largest items, in their original order. */
export function selectLargest<Item>(
  items: Item[],
  count: number,
  getSize: (item: Item) => number,
): Item[] {
  const descendingItems = [...items].sort((first, second) => getSize(second) - getSize(first));
  const largestItems = new Set(descendingItems.slice(0, count));
  return items.filter((item) => largestItems.has(item));
}

export function getMiddleItem<Item>(items: Item[]): Item {
  return items[Math.floor(items.length / 2)];
}

/** A `forEach` that lets other tasks run. */
export async function visitItems<Item>(
  items: Item[],
  timeSlice: TimeSlice,
  visitItem: (item: Item) => void,
): Promise<void> {
  for (const batch of chunk(items, ITEMS_PER_TIME_CHECK)) {
    await timeSlice.yieldIfExpired();
    batch.forEach(visitItem);
  }
}
