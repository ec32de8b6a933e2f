import type { Locator, Page } from '@playwright/test';

const sessions = new WeakMap();

export async function devtools(page: Page) {
  if (!sessions.has(page))
    sessions.set(page, await page.context().newCDPSession(page));
  return sessions.get(page);
}

export const pause = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

/** The force that marks a touch of `tapAgain`. Its `radiusX` carries the gap, in seconds. */
const HASTY = 0.5;

/**
 * A test taps far faster than a person decides, and the app would take that for double taps. So the page's events say that
 * each touch came a second later than it did, but those of `tapAgain` exactly as soon as it says, however busy the machine is.
 */
export async function paceTouches(page: Page) {
  await page.addInitScript((hasty) => {
    let shift = 0;
    let last = 0;
    function restamp(event) {
      const finger = event.changedTouches?.[0];
      // Neither the second of a double click, nor one that the browser makes up after a touch.
      const isNewClick = event.type === 'mousedown' && event.detail < 2 && !event.sourceCapabilities?.firesTouchEvents;
      if (event.type === 'touchstart' && finger.force === hasty)
        shift = last + finger.radiusX * 1000 - event.timeStamp;
      else if (event.type === 'touchstart' || isNewClick)
        shift += 1000;
      last = event.timeStamp + shift;
      Object.defineProperty(event, 'timeStamp', { value: last });
    }
    for (const type of ['touchstart', 'touchend', 'touchcancel', 'mousedown', 'mouseup', 'click'])
      addEventListener(type, restamp, { capture: true, passive: true });
  }, HASTY);
}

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

/** A point for `press`, whose touch says that it came `gapMs` after the last one. */
export const following = (point, gapMs: number) => ({ ...point, force: HASTY, radiusX: gapMs / 1000 });

/** A touch that follows the last one by `gapMs`, as in a double tap. */
export async function tapAgain(page: Page, point, gapMs: number, holdMs = 0) {
  await pause(gapMs);
  await press(page, following(point, gapMs), holdMs);
}

export async function doubleTap(locator: Locator, gapMs = 150) {
  const point = await pointIn(locator);
  await press(locator.page(), point);
  await tapAgain(locator.page(), point, gapMs);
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

/** Where the centre of a slider's thumb is at this share of its range. */
export async function pointOn(slider: Locator, share: number) {
  const { x, y } = await pointIn(slider, 0);
  const { width, height } = await slider.boundingBox();
  return { x: x + height / 2 + share * (width - height), y };
}

/** Drags a slider between two shares of its range. It rests at the end, as Chromium swallows the tap after a fling. */
export async function slide(slider: Locator, from: number, to: number, durationMs = 400) {
  await drag(slider.page(), await pointOn(slider, from), await pointOn(slider, to), { durationMs, restMs: 100 });
}
