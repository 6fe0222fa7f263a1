/** Returns a copy of `items` in which `item` is at `index`. */
export function moveItem<Item>(items: Item[], item: Item, index: number): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}
