import { device, light, outlet } from '../../src/lib/home/stand-in/blueprints';
import releasedKeys from '../fixtures/icon-keys.json';
import { expect, test } from './support/fixtures';
import { longPress } from './support/touch';

const lamp = device(1, 'Left', 'Lounge', light({ on: true, brightness: 40 }));
const socket = device(1, 'Socket', 'Kitchen', outlet());

const radios = (app, group: string) => app.page.getByRole('radiogroup', { name: group, exact: true }).getByRole('radio');
const labels = app => app.page.getByRole('radio').evaluateAll(cells => cells.map(cell => cell.ariaLabel));

/** Scrolls the catalogue and waits for its rows. False at its end. */
function scrollCatalogue(app, distance: number) {
  return app.page.getByRole('radio').first().evaluate(async (cell, by) => {
    let list = cell;
    while (getComputedStyle(list).overflowY !== 'auto')
      list = list.parentElement;
    const before = list.scrollTop;
    list.scrollTop += by;
    for (let frame = 0; frame < 4; frame++)
      await new Promise(requestAnimationFrame);
    return list.scrollTop > before;
  }, distance);
}

test('scrolling reaches every icon, while only those near the screen are drawn', async ({ app }) => {
  await app.dashboard([lamp]);
  await app.customize('1.10');
  const seen = new Set();
  do {
    const drawn = await labels(app);
    expect(drawn.length).toBeLessThan(130);
    drawn.forEach(label => seen.add(label));
  } while (await scrollCatalogue(app, 120));
  expect(seen.size).toBe(releasedKeys.length);
});

test('the catalogue keeps its place through reports, a pick, a new name and a search', async ({ app }) => {
  await app.dashboard([lamp]);
  await app.page.evaluate(() => void setInterval(() => globalThis.standIn.set(1, 12, Date.now() % 99 + 1), 200));
  await app.customize('1.10');
  const kettle = radios(app, 'Kitchen').and(app.page.getByLabel('Kettle', { exact: true }));
  while (await kettle.count() === 0)
    await scrollCatalogue(app, 120);
  await kettle.scrollIntoViewIfNeeded();
  await expect(kettle).toBeInViewport();
  await kettle.tap();
  await expect(kettle).toBeChecked();
  const { y } = await kettle.boundingBox();

  await app.field('Name').fill('Sofa Lamp');
  await app.field('Search icons').fill('sofa');
  await expect(radios(app, 'Best matches').first()).toHaveAccessibleName('Sofa');
  await expect(kettle).toHaveCount(0);
  await app.field('Search icons').fill('');
  await expect.poll(async () => (await kettle.boundingBox()).y).toBe(y);
});

test('the first suggestion follows the typed name, and the icon that the tile had stays at hand', async ({ app }) => {
  await app.dashboard([socket]);
  await app.customize('1.10', { icon: 'Unicorn' });
  await app.customize('1.10');
  for (const [name, icon] of [['Chest Freezer', 'Freezer'], ['Xbox', 'Game controller'], ['Stehlampe', 'Floor lamp']]) {
    await app.field('Name').fill(name);
    await expect(radios(app, 'Suggested').first()).toHaveAccessibleName(icon);
    await expect(radios(app, 'Suggested').last()).toHaveAccessibleName('Unicorn');
    await expect(radios(app, 'Suggested').last()).toBeChecked();
  }
});

test('labels, suggestions and the search turn German without a restart, and English still matches', async ({ app }) => {
  await app.dashboard([socket]);
  await app.customize('1.10');
  await expect(radios(app, 'Suggested').first()).toHaveAccessibleName('Plug');
  await app.finish('Cancel');
  await app.tap('Settings');
  await app.choose('radio', 'Deutsch');
  await app.tap('Zurück');

  await longPress(app.tile('1.10'));
  await app.tap('Anpassen');
  await expect(radios(app, 'Vorschläge').first()).toHaveAccessibleName('Stecker');
  await expect(radios(app, 'Beleuchtung').first()).toHaveAccessibleName('Glühbirne');
  for (const [query, icon] of [['Kaffee', 'Kaffeemaschine'], ['Tür', 'Tür'], ['kettle', 'Wasserkocher'], ['tuer', 'Tür']]) {
    await app.field('Symbol suchen').fill(query);
    await expect(radios(app, 'Beste Treffer').first()).toHaveAccessibleName(icon);
  }
});
