import { clamp, union, xor } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { findTabbableElements, getFocusedElement, TEXT_FIELD_SELECTOR } from './elements';
import type { ShortcutAction } from './shortcutListener';
import type { ListShortcutName } from './shortcuts';

const ROW_SELECTOR = '[data-row-key]';

export interface ListSelection {
  selectedKeys: readonly string[];
  onChange: (keys: string[]) => void;
}

interface CursorList {
  getKeys: () => string[];
  getVisibleRange: () => { startIndex: number; endIndex: number } | undefined;
  scrollToIndex: (index: number) => void;
  selection?: ListSelection;
}

interface CursorState {
  key?: string;
  /** False for a row that was clicked, from which the arrow keys then continue. */
  isShown: boolean;
}

export interface ListCursor {
  store: StoreApi<CursorState>;
  /** Binds the cursor to the list's current element and data. */
  connectList: (element: HTMLElement, list: CursorList) => void;
  trackFocus: () => void;
}

export interface ListActions extends Partial<Record<ListShortcutName, ShortcutAction>> {
  focusCursor: ShortcutAction;
}

/** By a list's element, the function that returns its actions, or undefined while it has no rows. */
export const listActionGetters = new WeakMap<Element, () => ListActions | undefined>();

/** The control that opens or selects `row` as a whole, as opposed to a button within it. */
function findRowControl(row: HTMLElement): HTMLElement | undefined {
  const [control] = findTabbableElements(row);
  if (!control || control.matches(TEXT_FIELD_SELECTOR)) return undefined;
  return control.role === 'checkbox' || control.offsetWidth > row.offsetWidth / 2 ? control : undefined;
}

export function focusRow(row: HTMLElement): void {
  const control = findRowControl(row);
  if (!control) row.tabIndex = -1;
  (control ?? row).focus({ preventScroll: true });
}

/**
 * Returns the element that Tab leaves a list of records for. Such a list is one tab stop, because it may be
 * endless; a list of fields is left to the browser, which traverses it row by row.
 */
export function findTabTarget(listElement: HTMLElement, step: 1 | -1): HTMLElement | undefined {
  const focusedElement = getFocusedElement();
  const row = focusedElement.closest<HTMLElement>(ROW_SELECTOR);
  if (!row || !findRowControl(row) || row.querySelector(TEXT_FIELD_SELECTOR)) return undefined;
  const controls = findTabbableElements(row);
  if (controls[controls.indexOf(focusedElement) + step]) return undefined;

  const position = step === 1 ? Node.DOCUMENT_POSITION_FOLLOWING : Node.DOCUMENT_POSITION_PRECEDING;
  return findTabbableElements(document)
    .filter((element) => row.compareDocumentPosition(element) === position)
    .filter((element) => !listElement.contains(element.closest(ROW_SELECTOR)))
    .at(step === 1 ? 0 : -1);
}

/** The cursor is an item's key rather than the focused element, which a virtualised list unmounts. */
export function createListCursor(): ListCursor {
  const store = createStore<CursorState>(() => ({ isShown: false }));
  let lastIndex = 0;
  let range: { anchorKey: string; initialKeys: readonly string[] } | undefined;

  function getActions(element: HTMLElement, list: CursorList): ListActions | undefined {
    const { selection } = list;
    const keys = list.getKeys();
    if (keys.length === 0) return undefined;
    const cursorIndex = keys.findIndex((key) => key === store.getState().key);
    const cursorKey = keys[cursorIndex];

    function findRow(key = ''): HTMLElement | null {
      return element.querySelector(`[data-row-key="${CSS.escape(key)}"]`);
    }

    function moveToIndex(index: number): void {
      lastIndex = clamp(index, 0, keys.length - 1);
      range = undefined;
      const row = findRow(keys[lastIndex]);
      if (row) {
        focusRow(row);
        row.scrollIntoView({ block: lastIndex === 0 ? 'end' : 'nearest' });
      } else {
        // The row takes the focus when it renders.
        getFocusedElement().blur();
        list.scrollToIndex(lastIndex);
      }
      store.setState({ key: keys[lastIndex], isShown: true });
    }

    /** A cursor whose row has left the list resumes at the same index, if that is in view. */
    function moveByStep(step: number): void {
      if (cursorIndex >= 0) return moveToIndex(cursorIndex + step);
      const { startIndex = 0, endIndex = 0 } = list.getVisibleRange() ?? {};
      moveToIndex(lastIndex >= startIndex && lastIndex <= endIndex ? lastIndex : startIndex);
    }

    function extendSelection({ selectedKeys, onChange }: ListSelection, step: number): void {
      const { anchorKey = cursorKey, initialKeys = selectedKeys } = (selectedKeys.length > 0 && range) || {};
      moveByStep(step);
      const anchorIndex = anchorKey && keys.includes(anchorKey) ? keys.indexOf(anchorKey) : lastIndex;
      range = { anchorKey: keys[anchorIndex] ?? '', initialKeys };
      const rangeKeys = keys.slice(Math.min(anchorIndex, lastIndex), Math.max(anchorIndex, lastIndex) + 1);
      onChange(union(initialKeys, rangeKeys));
    }

    function toggleRow(): void {
      moveByStep(0);
      const rowKeys = keys.slice(lastIndex, lastIndex + 1);
      if (selection) selection.onChange(xor(selection.selectedKeys, rowKeys));
      else findRow(rowKeys[0])?.querySelector<HTMLElement>('[role="checkbox"]')?.click();
    }

    return {
      focusCursor: () => moveByStep(0),
      nextRow: () => moveByStep(1),
      previousRow: () => moveByStep(-1),
      firstRow: () => moveToIndex(0),
      lastRow: () => moveToIndex(keys.length - 1),
      toggleRow,
      ...(selection && {
        extendDown: () => extendSelection(selection, 1),
        extendUp: () => extendSelection(selection, -1),
        selectAll: () => {
          range = undefined;
          selection.onChange(union(selection.selectedKeys, keys));
        },
        dismiss: selection.selectedKeys.length > 0 ? () => selection.onChange([]) : undefined,
      }),
    };
  }

  return {
    store,
    connectList: (element, list) => listActionGetters.set(element, () => getActions(element, list)),
    trackFocus() {
      const element = getFocusedElement();
      const key = element.closest<HTMLElement>(ROW_SELECTOR)?.dataset.rowKey;
      if (key === undefined || key === store.getState().key) return;
      range = undefined;
      store.setState({ key, isShown: element.matches(`:focus-visible:not(${TEXT_FIELD_SELECTOR})`) });
    },
  };
}
