import { curtain, device, light, lock, outlet } from '../../src/lib/home/stand-in/blueprints';
import { homeOf } from './support/app';
import { expect, test } from './support/fixtures';
import { devtools, longPress, pause, press } from './support/touch';

const lamp = (name = 'Hue spot', aid = 1) => device(aid, name, 'Lounge', light({ on: true, brightness: 40 }));
const door = device(2, 'Door', 'Hall', lock());
const FAMILY = '👨‍👩‍👧‍👦';

test('acceptance 6: a widget is renamed, and an empty name brings the accessory\'s back', async ({ app }) => {
  await app.dashboard([lamp()]);
  await app.customize('1.10', { name: 'Sofa Lamp' });
  await app.shows('1.10', 'Sofa Lamp');
  await app.customize('1.10', { name: '' });
  await app.shows('1.10', 'Hue spot');
});

test('renaming, and picking a suggested icon, each take a long-press and 3 taps', async ({ app }) => {
  await app.dashboard([device(1, 'Socket', 'Kitchen', outlet())]);
  await longPress(app.tile('1.10'));
  await app.tap('Customize');
  await app.field('Name').tap();
  await app.page.keyboard.type('Coffee machine');
  await expect(app.page.getByTestId('preview').getByText('Coffee machine')).toHaveCount(2);
  await app.finish('Save');

  await longPress(app.tile('1.10'));
  await app.tap('Customize');
  const first = app.page.getByRole('radiogroup', { name: 'Suggested' }).getByRole('radio').first();
  await expect(first).toHaveAccessibleName('Coffee maker');
  await first.tap();
  await app.finish('Save');
  expect(JSON.parse(await app.stored('home/home/widgets')).data[0]).toMatchObject({ customName: 'Coffee machine', iconKey: 'coffee-maker' });
});

test('a custom name outlasts a relaunch and a rename in the Home app; Reset follows the new one', async ({ app }) => {
  const long = 'A name from the Home app of well over thirty';
  await app.dashboard([lamp('Hue 1')]);
  const defaultIcon = await app.tile('1.10').getByTestId('icon').textContent();
  await app.customize('1.10', { name: 'Mine', icon: 'Sofa' });
  await app.launch({ homes: [homeOf([lamp(long)])] });
  await app.shows('1.10', 'Mine');

  await app.customize('1.10');
  await app.tap('Reset');
  await app.tap('Default icon');
  await app.finish('Cancel');
  await app.shows('1.10', 'Mine');

  await app.customize('1.10');
  await expect(app.page.getByRole('radio', { name: 'Sofa', exact: true })).toBeChecked();
  await app.tap('Reset');
  await app.tap('Default icon');
  await expect(app.field('Name')).toHaveAttribute('placeholder', long);
  await app.finish('Save');
  await app.shows('1.10', long);
  await expect(app.tile('1.10').getByTestId('icon')).toHaveText(defaultIcon);
});

test('a stray tap beside the editor loses no typing', async ({ app }) => {
  await app.dashboard([lamp()]);
  await app.customize('1.10');
  await app.field('Name').fill('Half done');
  await pause(500);
  await press(app.page, { x: 40, y: 400 });
  await pause(400);
  await expect(app.field('Name')).toHaveValue('Half done');
});

test('above a keyboard, the field, the preview, the first results and Save stay in view', async ({ app }) => {
  await app.dashboard([lamp()]);
  await app.customize('1.10');
  await app.field('Search icons').tap();
  await app.page.setViewportSize({ width: 1180, height: 410 });
  await app.page.keyboard.type('lamp');
  const results = app.page.getByRole('radiogroup', { name: 'Best matches' }).getByRole('radio');
  for (const part of [app.field('Name'), app.field('Search icons'), app.page.getByTestId('preview'), results.nth(0), results.nth(7), app.button('Save')])
    await expect(part).toBeInViewport({ ratio: 0.99 });
});

test('long names that differ at the end show their last word on the smallest tile', async ({ app }) => {
  const names = ['Upstairs Bedroom Ceiling Left', 'Upstairs Bedroom Ceiling Right'];
  await app.dashboard(names.map((name, index) => lamp(name, index + 1)));
  await app.page.setViewportSize({ width: 956, height: 820 });
  await expect.poll(async () => (await app.tile('1.10').boundingBox()).width).toBe(172);
  for (const name of names)
    expect(await app.text(name).evaluate(text => [text.scrollHeight - text.clientHeight, text.scrollWidth - text.clientWidth, text.clientHeight])).toEqual([0, 0, 38]);
});

test('30 characters are counted as a person counts, and a 31st loses nothing', async ({ app }) => {
  const full = 'a'.repeat(29) + FAMILY;
  await app.dashboard([lamp()]);
  await app.customize('1.10');
  await app.field('Name').fill(`${'b'.repeat(35)}`);
  await expect(app.text('35/30')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();

  await app.field('Name').fill(full);
  await app.page.keyboard.type('x');
  await expect(app.text('A name can have 30 characters at most.')).toBeVisible();
  await expect(app.text('30/30')).toBeVisible();
  await expect(app.field('Name')).toHaveValue(full);
  await app.finish('Save');
  await app.shows('1.10', full);
});

test('Japanese is composed through an input method, even at the limit', async ({ app }) => {
  await app.dashboard([lamp()]);
  await app.customize('1.10');
  await app.field('Name').fill('a'.repeat(28));
  const session = await devtools(app.page);
  for (const text of ['し', 'しょ', 'しょう', 'しょうめい'])
    await session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  await session.send('Input.insertText', { text: '照明' });
  await app.finish('Save');
  await app.shows('1.10', `${'a'.repeat(28)}照明`);
});

for (const [typed, name = typed] of [['  Back door  ', 'Back door'], ['Back\ndoor', 'Back door'], ['\u200B\u200D\u2060', 'Door'], ['باب المنزل'], ['<b>x</b>'], ['{{name}}'], ['$t(common.ok) $& $1']]) {
  test(`${JSON.stringify(typed)} is plain text in the tile, the confirm sheet and the toast`, async ({ app }) => {
    await app.dashboard([door]);
    await app.customize('2.10');
    await app.field('Name').tap();
    await app.page.keyboard.insertText(typed);
    await app.finish('Save');
    await app.shows('2.10', name);
    await app.standIn.behave(2, { fail: true });
    await app.tile('2.10').tap();
    await expect(app.sheet.getByRole('heading')).toHaveText(`Unlock ${name}?`);
    await app.tap('Confirm');
    await expect(app.toast).toHaveText(`Couldn't reach ${name}`);
  });
}

test('custom icons differ between their two states in greyscale', async ({ app }) => {
  await app.dashboard([lamp(), door, device(3, 'Blind', 'Lounge', curtain())]);
  const greys = async (id) => {
    const png = (await app.tile(id).getByTestId('icon').screenshot()).toString('base64');
    return app.page.evaluate(async (data) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(atob(data), char => char.charCodeAt(0))]));
      const context = new OffscreenCanvas(44, 44).getContext('2d');
      context.filter = 'grayscale(1)';
      context.drawImage(image, 0, 0);
      return [...context.getImageData(0, 0, 44, 44).data].filter((_, index) => index % 4 === 0);
    }, png);
  };
  for (const [aid, value, status] of [[1, false, 'Off'], [2, 0, 'Unlocked'], [3, 100, 'Open']] as const) {
    await app.customize(`${aid}.10`, { icon: 'Star' });
    const before = await greys(`${aid}.10`);
    await app.standIn.set(aid, 11, value);
    await app.shows(`${aid}.10`, status);
    const after = await greys(`${aid}.10`);
    expect(before.filter((grey, index) => Math.abs(grey - after[index]) > 20).length / before.length).toBeGreaterThan(0.5);
  }
  await expect(app.tile('2.10').getByTestId('badge:lock-open-variant')).toBeVisible();
});

test('icon search holds steady while devices report', async ({ app }) => {
  await app.dashboard([lamp()]);
  await app.page.evaluate(() => void setInterval(() => globalThis.standIn.set(1, 12, Date.now() % 99 + 1), 200));
  await app.customize('1.10');
  const search = app.field('Search icons');
  const first = app.page.getByRole('radio').first();
  await search.tap();
  await app.page.keyboard.type(' COUCH', { delay: 120 });
  await expect(search).toHaveValue(' COUCH');
  await expect(search).toBeFocused();
  await expect(first).toHaveAccessibleName('Sofa');
  await first.tap();
  await expect(first).toBeChecked();

  await search.fill('lamp');
  for (const index of [0, 1, 2])
    await expect(app.page.getByRole('radio').nth(index)).toHaveAccessibleName(/lamp/i);
  await search.fill('zzz');
  await expect(app.text('No icon matches “zzz”.')).toBeVisible();
  await app.tap('Clear');
  await expect(search).toHaveValue('');
});

test('a screen reader hears names and states, opens details and reorders', async ({ app }) => {
  await app.dashboard([lamp(), door]);
  await app.customize('1.10', { name: 'Sofa Lamp' });
  await app.customize('2.10', { name: 'Garden Gate' });
  await expect(app.button('Sofa Lamp, on, 40 percent, Lounge')).toBeVisible();
  await app.button('Details, Sofa Lamp').press('Enter');
  await expect(app.sheet).toHaveAccessibleName('Sofa Lamp');
  await expect(app.sheet).toBeFocused();
  await app.finish();
  await app.button('Garden Gate, Locked, Hall').press('Enter');
  await expect(app.sheet).toHaveAccessibleName('Unlock Garden Gate?');
  await app.finish('Cancel');

  await app.tap('Edit');
  await app.button('Move earlier, Sofa Lamp').press('Enter');
  await app.tap('Done');
  await expect.poll(app.order).toEqual(['1.10', '2.10']);
});

test('every other kind of widget takes a name and an icon', async ({ app }) => {
  await app.enter([], { scenes: [] });
  await app.add('Weather', 'Rain', 'Clock', 'Date', 'Scenes');
  for (const kind of ['weather', 'rain', 'clock', 'date', 'scenes']) {
    await longPress(app.widget(kind));
    await app.field('Name').fill(`My ${kind}`);
    await app.field('Search icons').fill('star');
    await app.choose('radio', 'Star');
    await app.finish('Save');
    await expect(app.widget(kind)).toContainText(`\u{F04CE}My ${kind}`);
  }
});
