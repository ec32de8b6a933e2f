import { readFileSync } from 'node:fs';
import path from 'node:path';

// DEVICE_DUMPS names a folder with `dumps/*.json`, accessory databases of real devices, and `expected.json` and
// `expected-sensors.json`, the accessories that each must give. They are other projects' test data, and so not part of this one.
const folder = process.env.DEVICE_DUMPS;
const read = (...parts: string[]) => JSON.parse(readFileSync(path.join(folder, ...parts), 'utf8'));

function withSensors(file: string, { things, other }, sensors = []) {
  const isSensor = service => sensors.some(({ aid, iid }) => aid === service.aid && iid === service.iid);
  return { file, things, sensors, other: other.filter(service => !isSensor(service)), accessories: read('dumps', file).accessories };
}

export const realDevices = folder
  ? Object.entries(read('expected.json')).map(([file, expected]) => withSensors(file, expected, read('expected-sensors.json')[file]))
  : [];
