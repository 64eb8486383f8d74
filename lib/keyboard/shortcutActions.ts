import { findKey } from 'es-toolkit';

import {
  findMarkedAncestor,
  findMarkedElements,
  findTabbableElements,
  findTopDialog,
  getFocusedElement,
  TEXT_FIELD_SELECTOR,
} from './elements';
import { findTabTarget, listActionGetters, type ListActions } from './listCursor';
import type { ShortcutAction } from './shortcutListener';
import { isCharacterBinding, listShortcuts, screenShortcuts, type ShortcutName } from './shortcuts';

type OptionalAction = ShortcutAction | undefined;

function createPressAction(element: HTMLElement | undefined): OptionalAction {
  return element && (() => element.click());
}

function createFocusAction(element: HTMLElement | undefined): OptionalAction {
  if (!element) return undefined;
  return () => {
    element.focus();
    if (element instanceof HTMLInputElement) element.select();
  };
}

/** The actions of the list that has the focus, or else of the first list in `scope`. */
function findListActions(scope: ParentNode): ListActions | undefined {
  const element = findMarkedAncestor(getFocusedElement(), 'list') ?? findMarkedElements(scope, 'list')[0];
  return element && listActionGetters.get(element)?.();
}

function findMainButton(scope: ParentNode): HTMLElement | undefined {
  const actionBar = findMarkedElements(scope, 'actionBar').at(-1);
  return actionBar && [...actionBar.querySelectorAll<HTMLElement>('[role="button"]')].at(-1);
}

/** A text field keeps every key, except those that leave a search or submit a form. */
function findFieldAction(name: ShortcutName, field: HTMLElement, scope: ParentNode): OptionalAction {
  if (findMarkedAncestor(field, 'search')) {
    if (name === 'nextRow') return findListActions(scope)?.firstRow;
    return name === 'dismiss' ? () => field.blur() : undefined;
  }
  // On a touch screen, Enter is how users close the keyboard.
  const isImplicitSubmit =
    name === 'activate' && findMarkedAncestor(field, 'formField') && !matchMedia('(pointer: coarse)').matches;
  return isImplicitSubmit || name === 'runMainAction' ? createPressAction(findMainButton(scope)) : undefined;
}

/** A dialog's keys act on the dialog alone. */
function findDialogAction(name: ShortcutName, dialog: HTMLElement): OptionalAction {
  if (name === 'runMainAction') return createPressAction(findMainButton(dialog));
  if (name !== 'nextRow' && name !== 'previousRow') return undefined;
  const menuItems = findMarkedElements(dialog, 'menu').flatMap(findTabbableElements);
  if (menuItems.length === 0) return findListActions(dialog)?.[name];
  const index = menuItems.indexOf(getFocusedElement());
  return createFocusAction(
    menuItems.at(name === 'nextRow' ? (index + 1) % menuItems.length : Math.max(index, 0) - 1),
  );
}

/** The pane that has the focus. A row that is open beside its list stands for the detail pane. */
function findActionScope(pane: ParentNode): ParentNode {
  const isOnOpenRow = getFocusedElement().matches('[aria-current="true"]:not([role="checkbox"])');
  const panes = findMarkedElements(document, 'screen');
  const selectingPane = panes.find((otherPane) => findMarkedElements(otherPane, 'dismiss').length > 0);
  return pane === document || isOnOpenRow ? (selectingPane ?? panes.at(-1) ?? pane) : pane;
}

function findMenuButton(scope: ParentNode): HTMLElement | undefined {
  return findMarkedElements(scope, 'openMenu').findLast((button) => !findMarkedAncestor(button, 'list'));
}

function findScreenAction(name: ShortcutName, pane: ParentNode, isCharacter: boolean): OptionalAction {
  switch (name) {
    case 'search':
      return createFocusAction(findMarkedElements(pane, name)[0] ?? findMarkedElements(document, name)[0]);
    case 'filter':
    case 'create':
    case 'back':
      return createPressAction(findMarkedElements(document, name)[0]);
    case 'openMenu':
      return createPressAction(findMenuButton(findActionScope(pane)));
    case 'runMainAction':
      return createPressAction(findMainButton(findActionScope(pane)));
    case 'dismiss': {
      const listActions = findListActions(document);
      const pressDismissButton = createPressAction(findMarkedElements(document, name)[0]);
      return pressDismissButton ?? listActions?.dismiss ?? listActions?.focusCursor;
    }
    case 'activate':
    case 'showHelp':
      return undefined;
    default:
      // The arrow keys pan a map, and scroll a pane that has no list.
      if (getFocusedElement().closest('.leaflet-container')) return undefined;
      return findListActions(isCharacter ? document : pane)?.[name];
  }
}

/** Returns what `binding` does where the focus is. `appActions` holds the actions that need no element. */
export function findShortcutAction(
  binding: string,
  appActions: ReadonlyMap<string, ShortcutAction>,
): OptionalAction {
  const focusedElement = getFocusedElement();
  if (binding === 'Tab' || binding === 'Shift+Tab') {
    const listElement = findMarkedAncestor(focusedElement, 'list') ?? undefined;
    return createFocusAction(listElement && findTabTarget(listElement, binding === 'Tab' ? 1 : -1));
  }

  const name = findKey({ ...screenShortcuts, ...listShortcuts }, ({ bindings }) =>
    bindings.includes(binding),
  );
  const isCharacter = isCharacterBinding(binding);
  const dialog = findTopDialog();
  const pane = findMarkedAncestor(focusedElement, 'screen') ?? document;
  if (focusedElement.matches(TEXT_FIELD_SELECTOR))
    return name && !isCharacter ? findFieldAction(name, focusedElement, dialog ?? pane) : undefined;
  if (dialog) return name && !isCharacter ? findDialogAction(name, dialog) : undefined;
  return appActions.get(binding) ?? (name && findScreenAction(name, pane, isCharacter));
}
