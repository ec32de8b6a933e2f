import { device, light, lock, outlet } from '../../src/lib/home/stand-in/blueprints';
import { launchBusyPanel } from './support/busy-panel';
import { expect, phone, test } from './support/fixtures';
import { pointIn } from './support/touch';

const sockets = (count: number) => Array.from({ length: count }, (_, index) => device(index + 1, `Socket ${index + 1}`, 'Hall', outlet()));
const boxesOf = locator => locator.evaluateAll(elements => elements.map(element => element.getBoundingClientRect().toJSON()));
const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

async function expectToastsClearOf(app, buttons) {
  await expect.poll(async () => {
    const toasts = await boxesOf(app.toast);
    const others = [...toasts, ...await boxesOf(buttons)];
    return toasts.filter(toast => others.some(other => other !== toast && overlap(toast, other)));
  }).toEqual([]);
}

test('toasts stack, are spoken, and each Undo brings back its own widget', async ({ app }) => {
  await app.page.clock.install();
  await app.dashboard(sockets(8));
  await app.tap('Edit');
  for (let number = 1; number <= 6; number++)
    await app.tap(`Remove, Socket ${number}`);
  await expect(app.toast).toHaveCount(6);
  await expectToastsClearOf(app, app.button(/^(Done|Settings|Add widget)$/));
  expect(await app.spoken()).toContain('Removed Socket 6');

  for (const number of [1, 5])
    await app.toast.filter({ hasText: `Socket ${number}` }).getByRole('button').tap();
  await expect.poll(app.order).toEqual(['1.10', '5.10', '7.10', '8.10']);
  await app.page.clock.runFor(8000);
  await expect(app.toast).toHaveCount(0);
});

test('Tab stays out of the screen behind a sheet, and Escape gives the focus back', async ({ app }) => {
  await app.dashboard(sockets(2));
  const opener = app.button('Details, Socket 2');
  await opener.press('Enter');
  await expect(app.sheet).toBeFocused();
  for (let presses = 0; presses < 8; presses++) {
    await app.page.keyboard.press('Tab');
    await expect(app.page.locator('main :focus')).toHaveCount(0);
  }
  await app.page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

test('a tap beside a sheet closes it, unless it holds a draft', async ({ app }) => {
  await app.dashboard(sockets(1));
  await app.customize('1.10');
  await app.field('Name').fill('Draft');
  await app.page.touchscreen.tap(20, 400);
  await expect(app.field('Name')).toHaveValue('Draft');
  await app.finish('Cancel');

  await app.details('1.10');
  await pointIn(app.sheet);
  expect((await app.sheet.boundingBox()).width).toBe(560);
  await app.page.touchscreen.tap(20, 400);
  await expect(app.sheet).toHaveCount(0);
});

test.describe('on the phone', () => {
  test.use(phone);

  test('a toast covers neither the header\'s buttons nor those of a sheet that fills the screen', async ({ app }) => {
    await launchBusyPanel(app);
    await app.tap(/^Delete/);
    await expect(app.toast).toHaveCount(1);
    await expectToastsClearOf(app, app.button(/^(Add devices|Search|Settings)$/));
    await app.tap('New group');
    await pointIn(app.button('Dismiss'));
    await expect(app.toast).toBeInViewport({ ratio: 1 });
    await expectToastsClearOf(app, app.sheet);
    await app.tap('Undo');
    await expect(app.sheet).toBeVisible();
  });
});

test.describe('at 320 wide', () => {
  test.use({ ...phone, viewport: { width: 320, height: 568 } });

  test('thirty W\'s in a title leave the close mark on the screen', async ({ app }) => {
    await app.enter([device(1, 'W'.repeat(30), 'Hall', lock())]);
    await app.tap(/^Browse/);
    await app.tap(/^Unlock, W/);
    await expect(app.button('Dismiss')).toBeInViewport({ ratio: 1 });
    await expect(app.sheet.getByRole('heading')).toBeInViewport({ ratio: 1 });
  });

  test('rows that differ in their last word show it, also beside two buttons', async ({ app }) => {
    await app.enter(['Left', 'Right'].map((side, index) => device(index + 1, `Upstairs Bedroom Ceiling ${side}`, 'Bedroom', light())));
    await app.tap('Search');
    await app.field('Search').fill('ceiling');
    for (const side of ['Left', 'Right']) {
      const name = app.text(`Upstairs Bedroom Ceiling ${side}`);
      expect(await name.evaluate(text => [text.scrollHeight - text.clientHeight, text.scrollWidth - text.clientWidth])).toEqual([0, 0]);
    }
  });
});
