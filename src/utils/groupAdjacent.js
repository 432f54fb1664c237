/** Splits sorted `items` into `{ key, items }` groups of neighbours with an equal `getKey(item)`. */
export function groupAdjacent(items, getKey) {
  const groups = [];
  for (const item of items) {
    const key = getKey(item);
    if (groups.at(-1)?.key === key) {
      groups.at(-1).items.push(item);
    } else {
      groups.push({ key, items: [item] });
    }
  }
  return groups;
}
