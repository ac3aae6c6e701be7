/** Splits `items` into consecutive non-empty groups. `isGroupComplete` decides whether `nextItem` starts a new one. */
export function splitIntoGroups<Item>(
  items: readonly Item[],
  isGroupComplete: (group: readonly Item[], nextItem: Item) => boolean
): Item[][] {
  const groups: Item[][] = []
  let group: Item[] | undefined
  for (const item of items) {
    if (group && !isGroupComplete(group, item)) group.push(item)
    else groups.push((group = [item]))
  }
  return groups
}
