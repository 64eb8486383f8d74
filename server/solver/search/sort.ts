/**
 * Sorts `values` in place, by `keys[value]` if given. An insertion sort: on the few values of one search
 * iteration it is several times faster than `Array.prototype.sort`.
 */
export function sortAscending(values: number[], keys?: Float64Array): void {
  for (let sortedCount = 1; sortedCount < values.length; sortedCount++) {
    const value = values[sortedCount] ?? 0;
    let index = sortedCount;
    for (; index > 0; index--) {
      const previous = values[index - 1] ?? 0;
      if (keys ? (keys[previous] ?? 0) <= (keys[value] ?? 0) : previous <= value) break;
      values[index] = previous;
    }
    values[index] = value;
  }
}
