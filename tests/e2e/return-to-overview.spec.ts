import { camera, device, light } from '../../src/lib/home/stand-in/blueprints';
import { expect, test } from './support/fixtures';
import { pause } from './support/touch';

const lamps = count => Array.from({ length: count }, (_, index) => device(index + 1, `Lamp ${index + 1}`, 'Lounge', light()));
const chip = app => app.page.locator('[role=tab][aria-selected=true]');

async function panel(app, accessories, { keepAwake = true } = {}) {
  await app.page.clock.install();
  await app.dashboard(accessories);
  if (!keepAwake)
    return;
  await app.tap('Settings');
  await app.choose('switch', 'Keep screen awake');
  await app.tap('Back');
}

/** Lets the page's time pass with no touch, and gives it a moment to draw what follows. */
async function idle(app, seconds: number) {
  await app.page.clock.fastForward(seconds * 1000);
  await pause(500);
}

test('two minutes without a touch close the sheet, end edit mode and show Overview, and a touch starts them again', async ({ app }) => {
  await panel(app, lamps(2));
  await app.choose('tab', 'Lights');
  await app.tap('Edit');
  await idle(app, 90);
  await app.tap('Customize, Lamp 1');
  await idle(app, 90);
  await expect(app.sheet).toBeVisible();
  await idle(app, 31);
  await expect(app.sheet).toHaveCount(0);
  await expect(app.button('Edit')).toBeVisible();
  await expect(chip(app)).toHaveText('Overview');
});

test('the panel comes back from Settings, to the top of Overview', async ({ app }) => {
  await panel(app, lamps(80));
  await app.page.getByTestId('tile-grid').evaluate(scroller => scroller.scrollTop = 1400);
  await expect(app.tile('1.10')).toHaveCount(0);
  await app.tap('Settings');
  await expect(app.button('Back')).toBeVisible();
  await idle(app, 121);
  await expect(app.button('Back')).toHaveCount(0);
  await expect(app.tile('1.10')).toBeInViewport({ ratio: 1 });
});

test('an unsaved name keeps the panel where it is', async ({ app }) => {
  await panel(app, lamps(2));
  await app.choose('tab', 'Lights');
  await app.customize('1.10');
  await app.field('Name').fill('Half a na');
  await idle(app, 300);
  await expect(app.field('Name')).toHaveValue('Half a na');
  await expect(chip(app)).toHaveText('Lights');
});

test('an enlarged camera keeps the panel where it is, until it is closed', async ({ app }) => {
  await panel(app, [device(1, 'Yard', 'Garden', camera())]);
  await app.choose('tab', 'Cameras');
  await app.tile('1.10').tap();
  await idle(app, 300);
  await expect(app.button('Refresh')).toBeVisible();
  await expect(chip(app)).toHaveText('Cameras');
  await app.page.keyboard.press('Escape');
  await idle(app, 121);
  await expect(chip(app)).toHaveText('Overview');
});

test('the panel does not return to an empty Overview', async ({ app }) => {
  await panel(app, lamps(1));
  await app.choose('tab', 'Lights');
  await app.tap('Edit');
  await app.tap('Unpin, Lamp 1');
  await idle(app, 300);
  await expect(chip(app)).toHaveText('Lights');
  await expect(app.button('Done')).toBeVisible();
});

test('without "Keep screen awake", nothing returns', async ({ app }) => {
  await panel(app, lamps(1), { keepAwake: false });
  await app.choose('tab', 'Lights');
  await idle(app, 300);
  await expect(chip(app)).toHaveText('Lights');
});
