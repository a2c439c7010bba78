export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Returns the index of the last row whose centre the row at `index` passes when moved by `offsetY`. */
export function getDropIndex(
  rowHeights: readonly number[],
  index: number,
  offsetY: number,
): number {
  const step = offsetY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offsetY);
  let dropIndex = index;
  for (;;) {
    const nextHeight = rowHeights[dropIndex + step];
    if (nextHeight === undefined || remainingDistance <= nextHeight / 2) return dropIndex;
    remainingDistance -= nextHeight;
    dropIndex += step;
  }
}
