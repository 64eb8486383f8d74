import { deburr } from 'es-toolkit';

/** Keeps the items whose fields together contain every word of `search`, ignoring case and accents. */
export function filterBySearch<Item>(
  items: readonly Item[],
  search: string,
  getFields: (item: Item) => readonly (string | null)[],
): readonly Item[] {
  const words = deburr(search).toLowerCase().match(/\S+/g);
  if (!words) return items;
  return items.filter((item) => {
    const itemText = deburr(getFields(item).join(' ')).toLowerCase();
    return words.every((word) => itemText.includes(word));
  });
}
