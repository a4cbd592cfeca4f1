/** The sorted list with `item` added, or without it if it was there. */
export function toggled<Item>(items: Item[], item: Item): Item[] {
    return items.includes(item)
        ? items.filter((other) => other !== item)
        : [...items, item].sort();
}
