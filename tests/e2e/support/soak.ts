import { expect } from '@playwright/test';
import { App, homeOf } from './app';
import { storageFor, variedHome } from './big-homes';
import { devtools } from './touch';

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

/** 200 seeded reports from the devices, in bursts. */
function report(aids: number[]) {
  const random = limit => (globalThis.seed = (globalThis.seed ?? 1) * 48271 % 2147483647) % limit;
  for (let event = 0; event < 200; event++) {
    const aid = aids[random(aids.length)];
    const kind = aid % 10;
    const [iid, value] = kind === 0 ? [11, random(2)] : kind <= 2 ? random(2) ? [11, random(2) === 0] : [12, random(100) + 1] : kind === 4 ? [11, random(101)] : [11, random(30)];
    globalThis.standIn.set(aid, iid, value);
  }
}

async function realStatus(app: App, aid: number) {
  const first = await app.standIn.get(aid, 11);
  const power = first === true ? `${await app.standIn.get(aid, 12)}%` : 'Off';
  return { 0: first ? 'Locked' : 'Unlocked', 1: power, 2: power, 4: { 0: 'Closed', 100: 'Open' }[first] ?? `${first}% open` }[aid % 10] ?? new RegExp(`^${first}\\.0°`);
}

/**
 * A wall panel's day, in rounds of about 3 simulated minutes: 200 reports and a change of chip in each,
 * and a reconnect and an opened sheet in every tenth. 500 rounds are 24 hours.
 */
export async function soak(browser, baseURL: string, rounds: number) {
  const home = variedHome(40);
  const reporting = home.map(({ aid }) => aid).filter(aid => [0, 1, 2, 3, 4, 6].includes(aid % 10));
  const context = await browser.newContext({ storageState: storageFor(home, baseURL) });
  const app = new App(await context.newPage());
  const { page } = app;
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
      await page.evaluate(report, reporting);
      if (round % 10 === 9) {
        const aid = reporting[round % reporting.length];
        await app.standIn.behave(aid, { unreachable: true });
        await app.setForeground(false);
        await page.evaluate(report, reporting);
        await app.standIn.behave(aid, {});
        await app.setForeground(true);
        await app.choose('tab', 'Overview');
        await app.tap(`Details, ${round % 20 === 9 ? 'Light 001' : 'Blind 004'}`);
        await page.clock.runFor(1000);
        await app.tap('Customize');
        await app.finish('Cancel');
      }
      await page.clock.runFor(ROUND_MS);
    }
  }

  async function measure() {
    await app.choose('tab', 'Info');
    await app.choose('tab', 'Overview');
    await expect(page.getByTestId(/^tile:/)).toHaveCount(home.length);
    // Half a minute past a full one, when no read or snapshot is under way.
    await page.clock.runFor(95_000 - await page.evaluate(() => Date.now() % 60_000));
    for (const aid of reporting)
      await app.shows(`${aid}.10`, await realStatus(app, aid));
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
