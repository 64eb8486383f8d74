/**
 * Sends `text` and `suffixKey` as a keyboard-mode scanner does. The key events are sent without waiting
 * for the page, so that a busy machine cannot slow them to a person's speed.
 */
export async function sendHardwareScan(page, text: string, suffixKey: 'Enter' | 'Tab' = 'Enter') {
  const session = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  const suffix =
    suffixKey === 'Enter' ? { text: '\r', windowsVirtualKeyCode: 13 } : { windowsVirtualKeyCode: 9 };
  const keys = [...[...text].map((key) => ({ key, text: key })), { key: suffixKey, ...suffix }];
  await Promise.all(
    keys.flatMap((key) =>
      ['keyDown', 'keyUp'].map((type) => session.send('Input.dispatchKeyEvent', { ...key, type, timestamp })),
    ),
  );
  await session.detach();
}

/** Types `text` into the viewfinder's field, which it opens first when the camera is running. */
export async function enterCode(page, text: string) {
  const field = page.getByRole('textbox', { name: 'Enter code' });
  if (!(await field.isVisible())) await field.or(page.getByRole('button', { name: 'Enter code' })).click();
  await field.fill(text);
  await field.press('Enter');
}
