/** By code unit, which orders ids and ISO instants alike on every device. */
export function compareText(a: string, b: string): number {
    return a < b ? -1 : a > b ? 1 : 0;
}

/** Groups and their items keep the order in which they were met. */
export function gatherBy<Item, Key>(
    items: Iterable<Item>,
    keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}
