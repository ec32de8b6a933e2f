import type { View } from './support/view';
import { EXPORT_TIMEOUT_MS, exportReleaseBundle, hasCompiler } from '@tests/native/release-bundle';
import { demoHomes } from '@/lib/home/stand-in/demo-homes';
import { App } from './support/app';
import { isMounted } from './support/native-views';

// Prints what can be counted of the iOS app without a device. It is no test, and `npm test` leaves it out:
//   npx jest --selectProjects ios --testMatch '**/ios/count.ts'

const HOUSE_SIZES = [50, 500];

const print = (what: string, figure: string | number) => process.stdout.write(`| ${what} | ${figure} |\n`);

/** `UIView`s that React Native mounts, after flattening. Those that UIKit adds inside them are not counted. */
function viewsIn(view: View): number {
  return Number(isMounted(view)) + view.children.reduce((sum, child) => sum + viewsIn(child), 0);
}

const [{ accessories: demo }] = demoHomes();

/** A house of the demo home's devices, over and over. */
async function enter(model: 'iPad' | 'iPhone', size: number) {
  const app = new App(model);
  await app.enter(Array.from({ length: size }, (_, index) => ({ ...demo[index % demo.length], aid: index + 1 })));
  return app;
}

it('native views per tile', async () => {
  const app = await enter('iPad', demo.length);
  await app.add();
  await app.resize({ width: 1180, height: 4000 });
  const tiles = app.order().map(app.tile);
  for (const tile of tiles)
    print(`Views in the tile "${tile.texts.join(', ')}"`, viewsIn(tile));
  print('Views per tile, on average', (tiles.reduce((sum, tile) => sum + viewsIn(tile), 0) / tiles.length).toFixed(1));
});

it.each(HOUSE_SIZES)('native views per tablet screen, %i devices', async (size) => {
  const app = await enter('iPad', size);
  const count = (screen: string) => print(`Views on the iPad, ${size} devices: ${screen}`, viewsIn(app.root));
  await app.tap('Add widget');
  count('Add sheet');
  await app.tap('Select all');
  await app.tap(/^Add \d+$/);
  count('dashboard');
  await app.hold(app.tile(app.order()[0]));
  count('details');
  await app.tap('Customize');
  count('editor');
  await app.launch();
  await app.tap('Edit');
  count('edit mode');
});

it.each(HOUSE_SIZES)('native views per phone screen, %i devices', async (size) => {
  const app = await enter('iPhone', size);
  await app.tap('Browse');
  print(`Views on the iPhone, ${size} devices: Browse`, viewsIn(app.root));
  print('Views in its first row', viewsIn(app.tile(app.order()[0])));
});

(hasCompiler ? it : it.skip)('bytecode', () => {
  print('Hermes bytecode of the release bundle', `${Math.round(exportReleaseBundle().length / 1000)} kB`);
}, EXPORT_TIMEOUT_MS);
