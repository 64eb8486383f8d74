import type { Marker } from './markers';

export const DIALOG_SELECTOR = '[aria-modal="true"]';
export const TEXT_FIELD_SELECTOR = 'input:read-write, textarea, select, [contenteditable]';

/** Covered screens and inactive tabs stay in the document, under `aria-hidden`. */
function findShownElements(scope: ParentNode, selector: string): HTMLElement[] {
  return [...scope.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => !element.closest('[aria-hidden="true"]'),
  );
}

export function findMarkedElements(scope: ParentNode, marker: Marker): HTMLElement[] {
  return findShownElements(scope, `[data-keyboard="${marker}"]`);
}

export function findMarkedAncestor(element: Element, marker: Marker): HTMLElement | null {
  return element.closest(`[data-keyboard="${marker}"]`);
}

export function findTabbableElements(scope: ParentNode): HTMLElement[] {
  return findShownElements(scope, ':is(a[href], button, input, textarea, [tabindex]):not(:disabled)').filter(
    (element) => element.tabIndex >= 0,
  );
}

export function findTopDialog(): HTMLElement | undefined {
  return findShownElements(document, DIALOG_SELECTOR).at(-1);
}

export function getFocusedElement(): HTMLElement {
  return document.activeElement instanceof HTMLElement ? document.activeElement : document.body;
}
