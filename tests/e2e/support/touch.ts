import type { Locator, Page } from '@playwright/test';

const sessions = new WeakMap();

export async function devtools(page: Page) {
  if (!sessions.has(page))
    sessions.set(page, await page.context().newCDPSession(page));
  return sessions.get(page);
}

export const pause = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

export async function touch(page: Page, type: 'touchStart' | 'touchMove' | 'touchEnd', point?) {
  await (await devtools(page)).send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
}

/** A point in the element, as shares of its size, once it has stopped moving and nothing covers it. */
export async function pointIn(locator: Locator, across = 0.5, down = 0.5) {
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  return { x: box.x + box.width * across, y: box.y + box.height * down };
}

export async function press(page: Page, point, holdMs = 0) {
  await touch(page, 'touchStart', point);
  await pause(holdMs);
  await touch(page, 'touchEnd');
}

export async function longPress(locator: Locator) {
  await press(locator.page(), await pointIn(locator, 0.4, 0.12), 750);
}

export async function drag(page: Page, from, to, { holdMs = 0, durationMs = 400, restMs = 0 } = {}) {
  await touch(page, 'touchStart', from);
  await pause(holdMs);
  // By the clock, so that a busy machine makes fewer moves and not a longer drag.
  const start = Date.now();
  for (let share = 0; share < 1;) {
    await pause(16);
    share = Math.min(1, share + 0.2, (Date.now() - start) / durationMs);
    await touch(page, 'touchMove', { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
  }
  await pause(restMs);
  await touch(page, 'touchEnd');
}

/** Drags a slider between two shares of its length. It rests at the end, as Chromium swallows the tap after a fling. */
export async function slide(slider: Locator, from: number, to: number, durationMs = 400) {
  await drag(slider.page(), await pointIn(slider, from), await pointIn(slider, to), { durationMs, restMs: 100 });
}
