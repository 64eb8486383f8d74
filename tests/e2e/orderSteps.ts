import { expect } from './fixtures';

export function getButton(scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getSection(scope, name: string) {
  return scope.getByRole('group', { name, exact: true });
}

export async function chooseMenuAction(page, name: string) {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

/** Waits for the progress tile of Order Detail, in its phone layout, to show `statusLabel`. */
export async function waitForOrderStep(page, statusLabel: string) {
  await expect(getSection(page, 'Progress')).toContainText(`${statusLabel}, step`);
}
