interface Run {
  startIndex: number;
  length: number;
}

/** The maximal runs of consecutive indices, from 0 to `count - 1`, for which `isIncluded` holds. */
export function findRuns(count: number, isIncluded: (index: number) => boolean): Run[] {
  const runs: Run[] = [];
  let startIndex = 0;
  for (let index = 0; index <= count; index++) {
    if (index < count && isIncluded(index)) continue;
    if (index > startIndex) runs.push({ startIndex, length: index - startIndex });
    startIndex = index + 1;
  }
  return runs;
}
