import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

/** Stores queued stock counts as an earlier run of the app would have left them, and restarts the app. */
export async function restartWithQueuedCounts(
  page: Page,
  user: { id: string; name: string },
  bodies: object[],
) {
  const items = bodies.map((body, index) => ({
    schemaVersion: 1,
    id: randomUUID(),
    userId: user.id,
    userName: user.name,
    senderId: user.id,
    sequence: index,
    action: 'createCount',
    payload: { body },
    title: `Stock count ${index + 1}`,
    link: null,
    createdAt: new Date().toISOString(),
    status: 'queued',
    attempts: 0,
    failureCount: 0,
    lastError: null,
    problem: null,
  }));
  await page.evaluate((storedItems) => {
    for (const item of storedItems) localStorage.setItem(`outbox:${item.id}`, JSON.stringify(item));
  }, items);
  await page.reload();
  return items;
}
