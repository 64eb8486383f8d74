import type { Page } from '@/domain/api/pagination';

/**
 * Returns a function that lists the items of `pages`, each key once: an item whose sort key changes between two
 * requests can be on both pages. When pages are only appended, the earlier ones are not read again.
 */
export function createPageFlattener<Item>(): (
  pages: readonly Page<Item>[],
  getItemKey: (item: Item) => string,
) => readonly Item[] {
  let previousPages: readonly Page<Item>[] = [];
  let items: readonly Item[] = [];
  const keys = new Set<string>();

  return (pages, getItemKey) => {
    if (previousPages.some((page, index) => page !== pages[index])) {
      previousPages = [];
      items = [];
      keys.clear();
    }
    if (pages.length === previousPages.length) return items;
    const appendedItems = pages
      .slice(previousPages.length)
      .flatMap((page) => page.items)
      .filter((item) => !keys.has(getItemKey(item)) && keys.add(getItemKey(item)));
    previousPages = pages;
    items = items.concat(appendedItems);
    return items;
  };
}
