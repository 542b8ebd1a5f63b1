export function areArraysEqual<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Moves `movedItems`, in their current order, so that the first one lands at `toIndex`. */
export function moveItems<Item>(
  items: readonly Item[],
  movedItems: readonly Item[],
  toIndex: number,
): Item[] {
  const movedSet = new Set(movedItems);
  const remaining = items.filter((item) => !movedSet.has(item));
  const moved = items.filter((item) => movedSet.has(item));
  return [...remaining.slice(0, toIndex), ...moved, ...remaining.slice(toIndex)];
}
