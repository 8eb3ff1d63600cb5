import type { Locator, Page } from 'playwright-core';

import { getKeyTestId } from '../keyTestIds';

const LONG_PRESS_MS = 700;

export async function pressKeys(page: Page, keys: string): Promise<void> {
  for (const key of keys) {
    await page.getByTestId(getKeyTestId(key)).click({ force: true });
  }
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function longPress(locator: Locator): Promise<void> {
  await locator.click({ delay: LONG_PRESS_MS });
}

/** Drags from the element's centre, and leaves the pointer down. */
export async function startDrag(locator: Locator, distanceX: number): Promise<void> {
  await locator.hover();
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`${String(locator)} has no bounding box`);
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distanceX, box.y + box.height / 2, { steps: 12 });
}
