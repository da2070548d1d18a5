/** Returns a copy of `items` without `item` when it is present, and with it appended otherwise. */
export const toggleItem = (items, item) => (items.includes(item) ? items.filter((other) => other !== item) : [...items, item]);
