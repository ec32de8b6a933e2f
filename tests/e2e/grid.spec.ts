import { homeOf } from './support/app';
import { lampHome, storageFor, variedHome } from './support/big-homes';
import { expect, test } from './support/fixtures';
import { devtools, pause, pointIn, touch } from './support/touch';

const idsOf = home => home.map(({ aid }) => `${aid}.10`);
const grid = app => app.page.getByTestId('tile-grid');
const mounted = app => app.page.getByTestId(/^tile:/).evaluateAll(tiles => tiles.map(tile => tile.dataset.testid.slice(5)));

async function storedOrder(app) {
  const { data: widgets } = JSON.parse(await app.stored('home/home/widgets'));
  return widgets.sort((a, b) => a.sortIndex - b.sortIndex).flatMap(widget => widget.accessoryId ?? []);
}

/** Starts on a dashboard that has a widget for each of `shown`, and a clock. */
async function open(app, baseURL, home, shown = home) {
  const { localStorage: records } = storageFor(shown, baseURL).origins[0];
  await app.page.addInitScript(list => list.forEach(({ name, value }) => localStorage.getItem(name) ?? localStorage.setItem(name, value)), records);
  await app.launch({ homes: [homeOf(home.map(({ accessory }) => accessory))] });
  await expect(app.tile('1.10')).toBeVisible();
}

/** The tiles whose middle is on the screen, as the eye reads them. */
function inView(app) {
  return grid(app).evaluate((scroller) => {
    const { top, bottom } = scroller.getBoundingClientRect();
    return [...scroller.querySelectorAll('[data-testid^="tile:"]')]
      .map(tile => ({ id: tile.dataset.testid.slice(5), box: tile.getBoundingClientRect() }))
      .filter(({ box }) => box.top + box.height / 2 > top && box.top + box.height / 2 < bottom)
      .sort((a, b) => Math.round(a.box.top - b.box.top) || a.box.left - b.box.left)
      .map(({ id }) => id);
  });
}

async function scrollTo(app, y: number) {
  await grid(app).evaluate((scroller, top) => new Promise((resolve) => {
    scroller.addEventListener('scrollend', resolve, { once: true });
    scroller.scrollTop = top;
  }), y);
  await expect.poll(async () => (await inView(app)).length).toBeGreaterThan(11);
}

async function scrollToEnd(app, lastId: string) {
  await expect(async () => {
    await grid(app).evaluate(scroller => scroller.scrollTop = scroller.scrollHeight);
    await expect(app.tile(lastId)).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
}

async function edit(app) {
  await app.tap('Edit');
  await expect(app.button(/^Move later/).first()).toBeAttached();
  // Sortable takes touches once it has measured its items.
  await pause(600);
}

test('only the rows near the screen are mounted, and a tile that was far away shows what was reported meanwhile', async ({ app, baseURL }) => {
  await open(app, baseURL, lampHome(500));
  await expect.poll(async () => (await mounted(app)).length).toBeGreaterThan(30);
  expect((await mounted(app)).length).toBeLessThanOrEqual(54);
  await app.standIn.set(499, 11, false);
  await scrollToEnd(app, '499.10');
  await app.shows('499.10', 'Off');
  expect((await mounted(app)).length).toBeLessThanOrEqual(54);
});

test('after flings both ways, the screen is full, each tile has its own name, and the elements are in reading order', async ({ app, baseURL }) => {
  const home = variedHome(500);
  await open(app, baseURL, home);
  const session = await devtools(app.page);
  for (const yDistance of [-6000, 2500, -900, 400]) {
    await session.send('Input.synthesizeScrollGesture', { x: 600, y: 450, yDistance, speed: 12_000, gestureSourceType: 'mouse' });
    await expect.poll(async () => (await inView(app)).length).toBeGreaterThanOrEqual(18);
    const tiles = await app.page.getByTestId(/^tile:/).evaluateAll(all => all.map(tile => [Number.parseInt(tile.dataset.testid.slice(5)), tile.textContent]));
    expect(tiles.map(([aid]) => aid)).toEqual(tiles.map((_, index) => tiles[0][0] + index));
    expect(tiles.filter(([aid, text]) => !text.replace(/\s/g, ' ').includes(home[aid - 1].lastKnown.name))).toEqual([]);
  }
  expect(await app.written()).toEqual([]);
});

test('the keyboard reaches every tile in order, forwards and back', async ({ app, baseURL }) => {
  const home = lampHome(90);
  await open(app, baseURL, home);
  const focused = () => app.page.evaluate(() => new Promise(resolve => requestAnimationFrame(() => {
    resolve(document.activeElement.closest('[data-testid^="tile:"]')?.dataset.testid.slice(5));
  })));
  async function walk(key: string, until: string) {
    const reached = new Set([await focused()]);
    for (let presses = 0; presses < 300 && !reached.has(until); presses++) {
      await app.page.keyboard.press(key);
      reached.add(await focused());
    }
    return [...reached].filter(Boolean);
  }
  await app.tile('1.10').getByRole('button').first().focus();
  expect(await walk('Tab', '90.10')).toEqual(idsOf(home));
  expect(await walk('Shift+Tab', '1.10')).toEqual(idsOf(home).reverse());
});

for (const arranging of [false, true]) {
  test(`tiles of a row are equally high, and rows make room for taller text${arranging ? ', in edit mode' : ''}`, async ({ app, baseURL }) => {
    await open(app, baseURL, variedHome(30));
    if (arranging)
      await edit(app);
    await app.page.addStyleTag({ content: '[data-testid="tile:2.10"] [dir] { line-height: 90px !important }' });
    await expect(async () => {
      const [beside, tall, below] = await Promise.all(['1.10', '2.10', '7.10'].map(id => app.tile(id).boundingBox()));
      expect(tall.height).toBeGreaterThan(250);
      expect(beside.height).toBeCloseTo(tall.height, 0);
      expect(below.y).toBeGreaterThan(tall.y + tall.height);
    }).toPass({ timeout: 10_000 });
  });
}

test('edit mode opens and closes at the place that was showing', async ({ app, baseURL }) => {
  await open(app, baseURL, lampHome(300));
  await scrollTo(app, 4000);
  const [top] = await inView(app);
  await edit(app);
  await expect.poll(async () => (await inView(app))[0]).toBe(top);
  expect((await mounted(app)).length).toBeLessThanOrEqual(42);

  await scrollTo(app, 2000);
  const [higher] = await inView(app);
  await app.tap('Done');
  await expect(app.button(/^Move later/)).toHaveCount(0);
  await expect.poll(async () => (await inView(app))[0]).toBe(higher);

  await scrollToEnd(app, '300.10');
  await edit(app);
  await expect(app.button('Remove, Switch 300')).toBeInViewport();
  await app.tap('Done');
  await expect(app.button(/^Move later/)).toHaveCount(0);
  await expect(app.tile('300.10')).toBeInViewport({ ratio: 1 });
});

/** Picks the tile up and carries it to a point, where the finger stays. */
async function carry(app, id: string, to) {
  const from = await pointIn(app.tile(id));
  await touch(app.page, 'touchStart', from);
  await pause(800);
  for (let step = 1; step <= 10; step++) {
    await touch(app.page, 'touchMove', { x: from.x + (to.x - from.x) * step / 10, y: from.y + (to.y - from.y) * step / 10 });
    await pause(50);
  }
}

test('the last of many tiles is dragged to the front and back again, while the grid scrolls by itself', async ({ app, baseURL }) => {
  const home = variedHome(70);
  await open(app, baseURL, home);
  await scrollToEnd(app, '70.10');
  await edit(app);
  const box = await grid(app).boundingBox();
  const roomAbove = () => grid(app).evaluate(scroller => scroller.scrollTop);
  const roomBelow = () => grid(app).evaluate(scroller => scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop);

  await carry(app, '70.10', { x: box.x + 60, y: box.y + 10 });
  await expect.poll(roomAbove, { timeout: 40_000 }).toBeLessThan(60);
  expect((await mounted(app)).length).toBeLessThanOrEqual(42);
  await touch(app.page, 'touchEnd');
  await expect.poll(() => storedOrder(app)).toEqual(['70.10', ...idsOf(home).slice(0, -1)]);

  await pause(600);
  await carry(app, '70.10', { x: box.x + box.width - 60, y: box.y + box.height - 10 });
  await expect.poll(roomBelow, { timeout: 40_000 }).toBeLessThan(100);
  await touch(app.page, 'touchEnd');
  await expect.poll(() => storedOrder(app)).toEqual(idsOf(home));
  expect(await app.written()).toEqual([]);
});

test('the other tiles make way for a dragged one, forwards too, and it lands where it is let go', async ({ app, baseURL }) => {
  await open(app, baseURL, lampHome(10));
  await edit(app);
  const [first, eighth] = [await pointIn(app.tile('1.10')), await pointIn(app.tile('8.10'))];
  await carry(app, '1.10', eighth);
  await expect.poll(async () => (await app.tile('2.10').boundingBox()).x).toBeLessThan(first.x);
  await touch(app.page, 'touchEnd');
  const expected = [2, 3, 4, 5, 6, 7, 8, 1, 9, 10].map(aid => `${aid}.10`);
  await expect.poll(() => storedOrder(app)).toEqual(expected);
  await expect.poll(() => inView(app)).toEqual(expected);
  expect(await mounted(app)).toEqual(expected);
});

test('a tile that an arrow moves off the screen is followed', async ({ app, baseURL }) => {
  await open(app, baseURL, lampHome(60));
  await edit(app);
  await app.button('Move later, Light 016').focus();
  for (let place = 17; place <= 24; place++) {
    await app.page.keyboard.press('Enter');
    await expect.poll(async () => (await storedOrder(app)).indexOf('16.10') + 1).toBe(place);
  }
  await expect(app.button('Remove, Light 016')).toBeInViewport({ ratio: 1 });
});

test('no button of edit mode lies on a tile', async ({ app, baseURL }) => {
  await open(app, baseURL, variedHome(14));
  await edit(app);
  const boxes = locator => locator.evaluateAll(all => all.map(each => each.getBoundingClientRect().toJSON()));
  const [tiles, buttons] = [await boxes(app.page.getByTestId(/^(?:tile|widget):/)), await boxes(grid(app).getByRole('button'))];
  const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  expect(buttons).toHaveLength(tiles.length * 5);
  expect(buttons.filter(button => tiles.some(tile => overlap(button, tile)))).toEqual([]);
});

test('a widget added to a long dashboard is brought into view', async ({ app, baseURL }) => {
  const home = lampHome(120);
  await open(app, baseURL, home, home.slice(0, -1));
  await app.add(/Switch 120/);
  await expect(app.tile('120.10')).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await inView(app)).length).toBeGreaterThan(18);
});

test('a widget that is added without a pin is shown under its chip, which a narrow window scrolls to', async ({ app, baseURL }) => {
  const home = lampHome(200);
  await open(app, baseURL, home, home.slice(0, -1));
  await app.page.setViewportSize({ width: 375, height: 820 });
  await app.tap('Add widget');
  await app.choose('checkbox', /Switch 200/);
  await app.choose('switch', 'Pin to Overview');
  await app.finish('Add 1');
  await expect(app.page.getByRole('tab', { name: 'Switches' })).toHaveAttribute('aria-selected', 'true');
  await expect(app.page.getByRole('tab', { name: 'Switches' })).toBeInViewport({ ratio: 1 });
  await expect(app.tile('200.10')).toBeInViewport({ ratio: 1 });
});

for (const arranging of [false, true]) {
  test(`the grid keeps its place beneath Settings, and survives a rotation there${arranging ? ', in edit mode' : ''}`, async ({ app, baseURL }) => {
    await open(app, baseURL, lampHome(200));
    if (arranging)
      await edit(app);
    await scrollTo(app, 2000);
    const before = await inView(app);
    await app.tap('Settings');
    await pause(500);
    expect((await mounted(app)).length).toBeLessThanOrEqual(54);
    await app.tap('Back');
    await expect.poll(() => inView(app)).toEqual(before);

    await app.tap('Settings');
    await app.page.setViewportSize({ width: 820, height: 1180 });
    await pause(500);
    await app.tap('Back');
    await expect.poll(async () => (await inView(app)).length).toBeGreaterThanOrEqual(16);
    await app.page.setViewportSize({ width: 1180, height: 820 });
    await expect.poll(async () => (await inView(app)).length).toBeGreaterThanOrEqual(12);
  });
}

test('a grid that starts beneath Settings shows its tiles afterwards', async ({ app, baseURL }) => {
  await open(app, baseURL, lampHome(200));
  await app.page.goto('/settings');
  await app.tap('Back');
  await expect.poll(async () => (await inView(app)).slice(0, 18)).toEqual(idsOf(lampHome(18)));
});

test('a narrow window that is scrolled to its end stays full when it widens and the rows become few', async ({ app, baseURL }) => {
  await open(app, baseURL, lampHome(60));
  await app.page.setViewportSize({ width: 320, height: 820 });
  await expect(app.tile('12.10')).toHaveCount(0);
  await scrollToEnd(app, '60.10');
  await app.page.setViewportSize({ width: 1180, height: 820 });
  await expect(app.tile('60.10')).toBeInViewport();
  await expect.poll(async () => (await inView(app)).length).toBeGreaterThanOrEqual(18);
});
