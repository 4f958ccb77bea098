/** A binary search in `values`, which are ordered by time. Returns -1 if all are later. */
export function findLastIndexAtOrBefore(
  values: readonly { timestampUs: number }[],
  timestampUs: number,
): number {
  let lowIndex = 0;
  let highIndex = values.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (values[middleIndex].timestampUs <= timestampUs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}
