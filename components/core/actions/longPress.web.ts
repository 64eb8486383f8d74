import type { PointerEvent } from 'react';

const LONG_PRESS_DELAY_MS = 500;
const MAX_MOVEMENT_PX = 10;

/** Calls `onLongPress` if the pointer of `downEvent` stays down and still, and then cancels its click. */
export function detectLongPress(downEvent: PointerEvent, onLongPress: () => void): void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  const timer = setTimeout(() => {
    window.addEventListener('click', (event) => event.stopPropagation(), { ...options, once: true });
    onLongPress();
  }, LONG_PRESS_DELAY_MS);

  function cancelTimer(): void {
    clearTimeout(timer);
  }

  function handleMove({ clientX, clientY }: globalThis.PointerEvent): void {
    if (Math.hypot(clientX - downEvent.clientX, clientY - downEvent.clientY) > MAX_MOVEMENT_PX) cancelTimer();
  }

  window.addEventListener('pointermove', handleMove, options);
  for (const type of ['pointerup', 'pointercancel']) window.addEventListener(type, cancelTimer, options);
  if (downEvent.pointerType === 'touch')
    window.addEventListener('contextmenu', (event) => event.preventDefault(), options);
  // A long touch need not end in a click, so the listeners last until the next input.
  for (const type of ['pointerdown', 'keydown'])
    window.addEventListener(type, () => controller.abort(), options);
  controller.signal.addEventListener('abort', cancelTimer);
}
