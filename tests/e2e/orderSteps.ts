import { expect } from './fixtures';
import { getSection } from './steps';

/** Waits for the progress tile of Order Detail, in its phone layout, to show `statusLabel`. */
export async function waitForOrderStep(page, statusLabel: string) {
  await expect(getSection(page, 'Progress')).toContainText(`${statusLabel}, step`);
}
