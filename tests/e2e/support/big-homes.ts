import {
  alarm,
  camera,
  curtain,
  detector,
  device,
  fan,
  garageDoor,
  heaterCooler,
  hygrometer,
  light,
  lock,
  outlet,
  thermometer,
  thermostat,
  wallSwitch,
} from '../../../src/lib/home/stand-in/blueprints';
import { storageKey } from './app';

const rooms = ['Kitchen', 'Lounge', 'Hall', 'Bedroom', 'Study', 'Küche', 'Garden', 'Loft', 'Bathroom', 'Cellar'];
const colourLamp = (on: boolean) => light({ on, brightness: 80, hue: 30, saturation: 40 });

function homeFrom(count: number, kindOf: (aid: number) => [name: string, category: string, ...blueprints: object[]]) {
  return Array.from({ length: count }, (_, index) => {
    const aid = index + 1;
    const [kind, category, ...blueprints] = kindOf(aid);
    const lastKnown = { name: `${kind} ${String(aid).padStart(3, '0')}`, roomName: rooms[aid % rooms.length], category };
    return { aid, lastKnown, accessory: device(aid, lastKnown.name, lastKnown.roomName, ...blueprints) };
  });
}

/** 70% colour lights with every other one on, a thermostat, a blind, a lock and an alarm, and switches for the rest. */
export function lampHome(count: number) {
  const others = { 5: ['Thermostat', 'thermostat', thermostat()], 6: ['Blind', 'curtain', curtain({ position: 60 })], 7: ['Door', 'lock', lock()], 8: ['Alarm', 'alarm', alarm(1)] };
  return homeFrom(count, aid => others[aid] ?? (aid <= 4 + Math.round((count - 4) * 0.7) ? ['Light', 'light', colourLamp(aid % 2 === 1)] : ['Switch', 'switch', wallSwitch(aid % 2 === 1)]));
}

/** Every type in turn, and two cameras. */
export function variedHome(count: number) {
  const kinds = [
    ['Lock', 'lock', lock()],
    ['Light', 'light', colourLamp(true)],
    ['Light', 'light', colourLamp(false)],
    ['Thermostat', 'thermostat', thermostat({ low: 19, high: 24 })],
    ['Blind', 'curtain', curtain({ position: 30, canStop: true })],
    ['Fan', 'fan', fan({ on: true, speed: 50 })],
    ['Sensor', 'sensor', thermometer(21), hygrometer(40)],
    ['Socket', 'switch', outlet(true)],
    ['Aircon', 'thermostat', heaterCooler({ on: true, low: 18, high: 23 })],
    ['Alarm', 'alarm', alarm(1)],
  ];
  const rarer = {
    25: ['Motion', 'motion', detector('motion')],
    27: ['Window', 'contact', detector('contact')],
    28: ['Leak', 'leak', detector('leak')],
    0: ['Garage', 'garage', garageDoor()],
  };
  return homeFrom(count, aid => aid === 9 || aid === 19 ? ['Camera', 'camera', camera()] : rarer[aid % 30] ?? kinds[aid % kinds.length]);
}

/** The storage of a user who has added all of a home on the tablet, with a clock, and its first 24 on the phone. */
export function storageFor(home, origin: string) {
  const placed = ({ aid, lastKnown }) => ({ id: `id-${aid}`, homeId: 'home', sortIndex: aid, lastKnown });
  const widget = { pinned: true, sceneIds: [], updatedAt: '2027-01-01T00:00:00.000Z' };
  const records = {
    'launch': { onboarded: true, activeHomeId: 'home' },
    'home/home/widgets': [
      ...home.map(entry => ({ ...placed(entry), ...widget, kind: 'accessory', accessoryId: `${entry.aid}.10` })),
      { ...widget, id: 'clock', homeId: 'home', sortIndex: 12.5, kind: 'clock' },
    ],
    'home/home/phone-items': home.slice(0, 24).map(entry => ({ ...placed(entry), targetType: 'accessory', targetId: `${entry.aid}.10` })),
  };
  return { cookies: [], origins: [{ origin, localStorage: Object.entries(records).map(([key, data]) => ({ name: storageKey(key), value: JSON.stringify({ version: 1, data }) })) }] };
}
