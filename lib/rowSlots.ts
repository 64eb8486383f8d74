import { partition, sortBy } from 'es-toolkit';

interface Row {
  key: string;
  index: number;
}

/** A mounted row. `id` is its React key, so a slot that receives another row reuses its elements. */
interface RowSlot extends Row {
  id: number;
}

interface ListState {
  /** The keys of all items. */
  keys: readonly string[];
  isScrolling: boolean;
  /** This row's slot is never recycled, because the focus would pass to another item. */
  focusedKey?: string;
}

/**
 * Returns a function that gives each of `rows` a slot, and returns the slots in document order. Slots are
 * recycled, and so out of list order, only while a scroll has left behind every row that it started with.
 * The short scrolls of a screen reader or the Tab key therefore keep the order.
 */
export function createSlotAssigner(): (rows: readonly Row[], state: ListState) => RowSlot[] {
  let slots: RowSlot[] = [];
  let keysAtRest = new Set<string>();
  let lastId = 0;

  return (rows, { keys, isScrolling, focusedKey }) => {
    const rowKeys = new Set(rows.map((row) => row.key));
    if (!isScrolling) keysAtRest = rowKeys;
    const isRecycling = isScrolling && rows.every((row) => !keysAtRest.has(row.key));
    const [usedSlots, unusedSlots] = partition(slots, (slot) => rowKeys.has(slot.key));
    const idsByKey = new Map(usedSlots.map((slot) => [slot.key, slot.id]));
    const freeSlots = unusedSlots.filter(
      ({ key, index }) => isRecycling && key !== focusedKey && keys[index] === key,
    );
    const rowSlots = rows.map(({ key, index }) => ({
      key,
      index,
      id: idsByKey.get(key) ?? freeSlots.shift()?.id ?? (lastId += 1),
    }));

    const positionsById = new Map(slots.map((slot, position) => [slot.id, position]));
    slots = isRecycling
      ? sortBy([...rowSlots, ...freeSlots], [(slot) => positionsById.get(slot.id) ?? Infinity])
      : rowSlots;
    return slots;
  };
}
