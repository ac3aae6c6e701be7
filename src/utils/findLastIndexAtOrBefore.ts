/** Binary search in `items`, sorted by `getKey`. Returns -1 if every key is greater than `key`. */
export function findLastIndexAtOrBefore<Item>(
  items: ArrayLike<Item>,
  key: number,
  getKey: (item: Item) => number
): number {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (getKey(items[middle]) <= key) low = middle + 1
    else high = middle
  }
  return low - 1
}
