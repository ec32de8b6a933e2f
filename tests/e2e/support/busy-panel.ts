import type { App } from './app';
import { device, outlet } from '../../../src/lib/home/stand-in/blueprints';
import { demoHomes } from '../../../src/lib/home/stand-in/demo-homes';
import { homeOf, storageKey } from './app';

const [demo] = demoHomes();
const sockets = Array.from({ length: 22 }, (_, index) => device(201 + index, `Socket ${index + 1}`, 'Hall', outlet()));
const placed = (entry: object, index: number) => ({ id: `id-${index}`, homeId: 'home', sortIndex: index, ...entry });
const lostSocket = { lastKnown: { name: 'Heater', roomName: 'Hall', category: 'switch' } };

// TV Glow, Curtains, Front Door, Alarm, the thermostat, Bedroom Fan, Nursery, Study Blind, Driveway and Garage Door.
const ONE_OF_EACH = [2, 3, 6, 7, 8, 11, 13, 14, 18, 19];

const accessoryWidget = (aid: number) => ({ kind: 'accessory', accessoryId: `${aid}.10` });
const widgets = [
  ...ONE_OF_EACH.map(accessoryWidget),
  { kind: 'scenes', sceneIds: ['demo-film', 'demo-arrive'] },
  { kind: 'weather' },
  { kind: 'clock' },
  { ...accessoryWidget(99), ...lostSocket },
  ...sockets.map(({ aid }) => accessoryWidget(aid)),
];

const accessoryItem = (aid: number) => ({ targetType: 'accessory', targetId: `${aid}.10` });
const phoneItems = [
  { targetType: 'group', targetId: 'pair' },
  { targetType: 'group', targetId: 'halved' },
  { targetType: 'scene', targetId: 'demo-film' },
  { ...accessoryItem(99), ...lostSocket },
  ...[3, 6, 8, 18, ...sockets.slice(0, 10).map(({ aid }) => aid)].map(accessoryItem),
];

const records = {
  'launch': { onboarded: true, activeHomeId: 'home' },
  'home/home/widgets': widgets.map(widget => ({ pinned: true, sceneIds: [], updatedAt: '2027-01-01T00:00:00.000Z', ...widget })).map(placed),
  'home/home/phone-items': phoneItems.map(placed),
  'home/home/light-groups': [
    { id: 'pair', homeId: 'home', name: 'Pair', memberIds: ['1.10', '4.10'] },
    { id: 'halved', homeId: 'home', name: 'Halved', memberIds: ['1.10', '98.10'] },
  ],
};

/**
 * Starts on a layout with one of everything, and sockets wherever a stray touch could land. Each reload starts from it again.
 * With `notice`, a damaged record puts a notice above the tiles.
 */
export async function launchBusyPanel(app: App, { notice = false } = {}) {
  const texts = Object.entries(records).map(([key, data]) => [storageKey(key), JSON.stringify({ version: 1, data })]);
  if (notice)
    texts.push([storageKey('home/home/settings'), '{']);
  await app.page.addInitScript((entries) => {
    localStorage.clear();
    entries.forEach(([key, text]) => localStorage.setItem(key, text));
  }, texts);
  await app.launch({ latencyMs: 0, homes: [homeOf([...demo.accessories, ...sockets], demo.scenes)] });
}

/** All that a touch can bring about, but for what a sheet holds. */
export function effectsOn(app: App) {
  return app.page.evaluate(() => ({
    writes: globalThis.standIn.writes(),
    scenes: globalThis.standIn.sceneRuns(),
    // The weather stores its readings by itself.
    stored: Object.fromEntries(Object.entries(localStorage).filter(([key]) => !key.endsWith('/weather'))),
  }));
}
