import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

interface TestUser {
  id: string;
  name: string;
}

/** Stores queued commands as an earlier run of the app would have left them, and restarts the app. */
export async function restartWithQueuedCommands(
  page: Page,
  user: TestUser,
  commands: { action: string; title?: string; params?: object; body: object }[],
) {
  const items = commands.map(({ action, title = action, ...payload }, index) => ({
    schemaVersion: 1,
    id: randomUUID(),
    userId: user.id,
    userName: user.name,
    senderId: user.id,
    sequence: index,
    action,
    payload,
    title,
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

export function restartWithQueuedCounts(page: Page, user: TestUser, bodies: object[]) {
  const commands = bodies.map((body, index) => ({
    action: 'createCount',
    title: `Stock count ${index + 1}`,
    body,
  }));
  return restartWithQueuedCommands(page, user, commands);
}

export function waitForCachedReplies(page: Page, ...endpointNames: string[]) {
  return page.waitForFunction(
    (names) => names.every((name) => Object.keys(localStorage).some((key) => key.includes(`"${name}"`))),
    endpointNames,
  );
}
