import { expect } from '@playwright/test';
import { App, homeOf } from './app';
import { storageFor, variedHome } from './big-homes';
import { devtools, paceTouches } from './touch';

const ROUND_MS = 24 * 3_600_000 / 500;
const CHIPS = ['Lights', 'Climate', 'Cameras', 'Overview', 'Switches', 'Security', 'Curtains', 'Info', 'Scenes'];

/** Counts the timers that are set and not yet done. */
function countTimers() {
  const live = new Set();
  const { setTimeout: after, setInterval: every, clearTimeout: clearAfter, clearInterval: clearEvery } = globalThis;
  const kept = id => live.add(id) && id;
  Object.assign(globalThis, {
    liveTimers: live,
    setTimeout(callback, ms, ...args) {
      const id = after(() => live.delete(id) && callback(...args), ms);
      return kept(id);
    },
    setInterval: (...args) => kept(every(...args)),
    clearTimeout: id => live.delete(id) && clearAfter(id),
    clearInterval: id => live.delete(id) && clearEvery(id),
  });
}

/** What each kind of device reports: an iid, and how many raw values it has. Booleans have none. */
const reportsOf = {
  Light: [[11], [12, 100, 1]],
  Socket: [[11]],
  Fan: [[11, 2], [12, 100, 1]],
  Thermostat: [[11, 30]],
  Aircon: [[12, 30]],
  Sensor: [[11, 30]],
  Blind: [[11, 101]],
  Lock: [[11, 3]],
  Alarm: [[11, 4]],
  Garage: [[11, 2]],
  Motion: [[11]],
  Window: [[11, 2]],
  Leak: [[11, 2]],
};

/** What the tile must hold, from the device's values at the iids 11 and 12. */
const textOf = {
  Light: (on, level) => on ? `${level}%` : 'Off',
  Socket: on => on ? 'On' : 'Off',
  Fan: (on, speed) => on ? `${speed}%` : 'Off',
  Thermostat: celsius => `${celsius.toFixed(1)}°`,
  Aircon: (_, celsius) => `${celsius.toFixed(1)}°`,
  Sensor: celsius => `${celsius.toFixed(1)}°`,
  Blind: position => ({ 0: 'Closed', 100: 'Open' })[position] ?? `${position}% open`,
  Lock: state => ['Unlocked', 'Locked', 'Jammed'][state],
  Alarm: state => ['Armed · Home', 'Armed · Away', 'Armed · Night', 'Disarmed'][state],
  Garage: state => ['Open', 'Closed'][state],
  Motion: seen => seen ? 'Motion' : 'Clear',
  Window: open => open ? 'Open' : 'Closed',
  Leak: wet => wet ? 'Leak' : 'Clear',
};

const MISBEHAVIOURS = [
  { neverAnswer: true, neverConfirm: true },
  { quiet: true },
  { relents: true },
  { latencyMs: 4000 },
  { fail: true },
  { travelMs: 2 ** 31 },
  { unreachable: true },
  { settlesOn: 1, quiet: true },
];

const kindOf = ({ lastKnown }) => lastKnown.name.split(' ')[0];

/** 200 seeded reports from the devices, in a burst. */
function report(sources) {
  const random = limit => (globalThis.seed = (globalThis.seed ?? 1) * 48271 % 2147483647) % limit;
  for (let event = 0; event < 200; event++) {
    const [aid, iid, count, from = 0] = sources[random(sources.length)];
    globalThis.standIn.set(aid, iid, count ? from + random(count) : random(2) === 0);
  }
}

async function expectEveryTileTrue(app: App, home) {
  for (const entry of home) {
    const { aid } = entry;
    const tile = app.tile(`${aid}.10`);
    await expect(async () => {
      if (await tile.count() === 0)
        await app.page.getByTestId('tile-grid').evaluate(grid => grid.scrollBy(0, 150));
      await expect(tile).toBeVisible({ timeout: 500 });
    }).toPass();
    if (kindOf(entry) === 'Camera') {
      await tile.scrollIntoViewIfNeeded();
      await expect(tile).toHaveText(/Camera\s\d{5}:\d\d:\d\d$/);
      continue;
    }
    const [first, second] = await Promise.all([11, 12].map(iid => app.standIn.get(aid, iid).catch(() => undefined)));
    const text = textOf[kindOf(entry)](first, second);
    await app.shows(`${aid}.10`, text.endsWith('°') ? new RegExp(`^${text}`) : text);
  }
}

/**
 * A wall panel's day, in rounds of about 3 simulated minutes: 200 reports, a change of chip and one more misbehaving device in each.
 * Every tenth has a spell in the background, a command to a misbehaving device and an opened sheet. 500 rounds are 24 hours.
 */
export async function soak(browser, baseURL: string, rounds: number) {
  const home = variedHome(40);
  const sources = home.flatMap(entry => (reportsOf[kindOf(entry)] ?? []).map(source => [entry.aid, ...source]));
  const context = await browser.newContext({ storageState: storageFor(home, baseURL) });
  const app = new App(await context.newPage());
  const { page } = app;
  await paceTouches(page);
  await page.clock.install({ time: '2027-01-06T08:00:00Z' });
  await app.launch({ homes: [homeOf(home.map(({ accessory }) => accessory))] });
  // Skia loads with the first colour wheel, and belongs to the warmed-up heap.
  await app.details('1.10');
  await expect(app.sheet.locator('canvas')).toBeVisible({ timeout: 30_000 });
  await app.finish();
  await page.evaluate(countTimers);

  async function play(count: number) {
    for (let round = 0; round < count; round++) {
      await app.choose('tab', CHIPS[round % CHIPS.length]);
      // Eight devices misbehave at a time.
      await app.standIn.behave(round * 7 % home.length + 1, MISBEHAVIOURS[Math.floor(round / 3) % MISBEHAVIOURS.length]);
      await app.standIn.behave((round + 32) * 7 % home.length + 1, {});
      await page.evaluate(report, sources);
      if (round % 10 === 9) {
        await app.setForeground(false);
        await page.evaluate(report, sources);
        await app.setForeground(true);
        await app.choose('tab', 'Overview');
        const [aid, name] = round % 20 === 9 ? [1, 'Light 001'] : [4, 'Blind 004'];
        await app.standIn.behave(aid, MISBEHAVIOURS[Math.floor(round / 20) % MISBEHAVIOURS.length]);
        await app.tap(`Details, ${name}`);
        await page.clock.runFor(1000);
        await app.tap(aid === 1 ? '60%' : 'Open');
        await app.tap('Customize');
        await app.finish('Cancel');
      }
      await page.clock.runFor(ROUND_MS);
    }
  }

  async function measure() {
    for (const { aid } of home)
      await app.standIn.behave(aid, {});
    await app.choose('tab', 'Info');
    await app.choose('tab', 'Overview');
    // What a quiet device did, only the 10-minute refresh finds. A journey that it then reveals may take two more.
    await page.clock.runFor(13 * 60_000);
    await expectEveryTileTrue(app, home);
    await app.choose('tab', 'Info');
    await app.choose('tab', 'Overview');
    await expect(app.tile('1.10')).toBeVisible();
    // Half a minute past a full one, when no read or snapshot is under way.
    await page.clock.runFor(95_000 - await page.evaluate(() => Date.now() % 60_000));
    const timers = Math.min(...await page.evaluate(async () => {
      const counts = [];
      while (counts.push(globalThis.liveTimers.size) < 30)
        await new Promise(requestAnimationFrame);
      return counts;
    }));
    const session = await devtools(page);
    await session.send('HeapProfiler.collectGarbage');
    return { timers, subscriptions: (await app.standIn.subscriptions()).length, heapMb: (await session.send('Runtime.getHeapUsage')).usedSize / 1e6 };
  }

  await play(Math.max(20, rounds / 10));
  const warm = await measure();
  await play(rounds);
  const end = await measure();
  await context.close();
  return { warm, end };
}
