import { device, light, thermometer } from '../../src/lib/home/stand-in/blueprints';
import { homeOf } from './support/app';
import { expect, test } from './support/fixtures';
import { longPress } from './support/touch';

const WEATHER = 'home/home/weather';
const background = (app, key) => expect(app.page.getByTestId(`background:${key}`).filter({ visible: true })).toBeVisible();

async function enterAt(app, time, ...widgets) {
  await app.page.clock.install({ time });
  await app.enter([]);
  if (widgets.length > 0)
    await app.add(...widgets);
}

test.describe('with a location', () => {
  test.use({ geolocation: { latitude: 51.50735, longitude: -0.12776 }, permissions: ['geolocation'] });

  test('acceptance 10: offline, the cached weather shows with its stamp and no error', async ({ app }) => {
    await enterAt(app, '2027-01-06T10:05:00Z', 'Weather', 'Rain');
    await expect(app.widget('weather')).toContainText(/Sample.*12°Partly cloudy/);
    await expect(app.widget('weather')).not.toContainText('Updated');
    await app.page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
    await app.page.clock.setSystemTime('2027-01-06T12:00:00Z');
    await app.page.reload();
    await expect(app.widget('weather')).toContainText(/Updated 10:05.*12°/);
    await expect(app.widget('rain')).toContainText(/Updated 10:05.*20%12/);
    await expect(app.sheet.or(app.toast)).toHaveCount(0);
  });

  test('the weather is fetched every 30 minutes, for a rounded place', async ({ app }) => {
    await enterAt(app, '2027-01-06T10:05:00Z', 'Weather');
    const cache = async () => JSON.parse(await app.stored(WEATHER))?.data;
    await expect.poll(cache).toMatchObject({ lat: 51.51, lon: -0.13 });
    await app.page.clock.fastForward('28:00');
    expect((await cache()).fetchedAt).toMatch(/T10:05/);
    await app.page.clock.fastForward('03:00');
    await expect.poll(async () => (await cache()).fetchedAt).toMatch(/T10:36/);
  });

  test('offline with no cache the weather is unavailable, until the network returns', async ({ app }) => {
    await app.enter([]);
    await app.page.waitForResponse(/library/);
    await app.page.waitForLoadState('networkidle');
    await app.page.context().setOffline(true);
    await app.add('Weather');
    await expect(app.widget('weather')).toContainText('Weather unavailable');
    await app.page.context().setOffline(false);
    await expect(app.widget('weather')).toContainText('12°');
  });
});

test('with location denied, the weather asks for a city', async ({ app }) => {
  await app.enter([]);
  await app.add('Weather');
  await app.tap(/Choose a city/);
  await app.choose('radio', 'Oslo');
  await expect(app.widget('weather')).toContainText('12°');
  expect(JSON.parse(await app.stored(WEATHER)).data).toMatchObject({ lat: 59.91, lon: 10.75 });
});

test('acceptance 11: on Auto the night colour shows after the cached sunset', async ({ app }) => {
  await enterAt(app, '2027-01-06T16:00:00Z');
  const data = { lat: 0, lon: 0, fetchedAt: '2026-12-01T09:00:00Z', tempC: 3, weatherCode: 0, hourlyRainProb: [], sunrise: '2026-12-01T08:05:00Z', sunset: '2026-12-01T16:10:00Z' };
  await app.store(WEATHER, JSON.stringify({ version: 1, data }));
  await app.page.reload();
  await background(app, 'meadow');
  await app.page.clock.fastForward('11:00');
  await background(app, 'olive');
  await expect(app.text('Test Home')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await app.page.clock.fastForward('16:00:00');
  await background(app, 'meadow');
});

test('without a cache Auto turns at 19:00, and a fixed colour never does', async ({ app }) => {
  await enterAt(app, '2027-01-06T18:55:00Z');
  await app.tap('Settings');
  await app.choose('radio', 'Midnight');
  await background(app, 'meadow');
  await app.page.clock.fastForward('05:00');
  await background(app, 'midnight');
  await app.choose('radio', 'Fixed colour');
  await app.choose('radio', 'Sand');
  await app.page.reload();
  await background(app, 'sand');
});

test('the clock and date are right across midnight, daylight saving and a change of zone', async ({ app }) => {
  await enterAt(app, '2027-03-27T23:58:00Z', 'Clock', 'Date');
  await expect(app.widget('clock')).toHaveText(/^23:58Saturday,? 27 March$/);
  await app.page.clock.fastForward('02:00');
  await expect(app.widget('date')).toHaveText('Sunday28March 2027');
  await app.page.clock.fastForward('01:00:00');
  await expect(app.widget('clock')).toContainText('02:00');

  await app.page.evaluate(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), timeZone: 'America/New_York' };
    };
  });
  await app.page.clock.fastForward('01:00');
  await expect(app.widget('clock')).toHaveText(/^21:01Saturday/);
});

test('the clock can be analogue', async ({ app }) => {
  await enterAt(app, '2027-01-06T10:05:00Z', 'Clock');
  await longPress(app.widget('clock'));
  await app.choose('radio', 'Analogue');
  await app.finish('Save');
  await expect(app.widget('clock').locator('canvas')).toBeVisible({ timeout: 30_000 });
  const before = await app.widget('clock').screenshot();
  await app.page.clock.fastForward('20:00');
  await expect.poll(async () => (await app.widget('clock').screenshot()).equals(before)).toBe(false);
});

test('the language and the unit change at once', async ({ app }) => {
  await app.dashboard([device(1, 'Outside', 'Yard', thermometer(21.5))]);
  await app.tap('Settings');
  await app.choose('radio', 'Deutsch');
  await app.tap('Zurück');
  await app.shows('1.10', '21,5°');
  await app.tap('Einstellungen');
  await app.choose('radio', '°F');
  await app.tap('Zurück');
  await app.shows('1.10', '71°');
});

test.describe('in a language that the app lacks', () => {
  test.use({ locale: 'fr-FR' });

  test('the screens are English, and dates are the user\'s', async ({ app }) => {
    await enterAt(app, '2027-01-06T10:05:00Z', 'Date');
    await expect(app.widget('date')).toContainText('janvier');
  });
});

test('keep awake holds a wake lock only while it is on', async ({ app }) => {
  await app.page.addInitScript(() => {
    globalThis.locks = 0;
    navigator.wakeLock.request = async () => ({ held: ++globalThis.locks, release: async () => globalThis.locks-- });
  });
  await app.enter([]);
  await app.tap('Settings');
  for (const locks of [1, 0]) {
    await app.choose('switch', 'Keep screen awake');
    await expect.poll(() => app.page.evaluate(() => globalThis.locks)).toBe(locks);
  }
});

test('each home has its own layout, and a new one starts empty with the last one\'s settings but not its city', async ({ app }) => {
  const cabin = { id: 'cabin', name: 'Cabin', accessories: [device(2, 'Lantern', 'Porch', light())] };
  const switchTo = async (name) => {
    await app.tap(/^Switch home/);
    await app.tap(name);
  };
  await app.launch({ homes: [homeOf([device(1, 'Lamp', 'Hall', light())]), cabin] });
  await app.tap('Continue');
  await app.tap('Test Home');
  await app.add();
  await app.tap('Settings');
  await app.choose('radio', '°F');
  await app.tap(/^Weather location/);
  await app.choose('radio', 'Oslo');
  await switchTo('Cabin');

  await expect(app.text('Your dashboard is empty')).toBeVisible();
  await app.add();
  expect(await app.order()).toEqual(['2.10']);
  await expect.poll(app.standIn.subscriptions).toEqual(['2.11']);
  await app.tap('Settings');
  await expect(app.page.getByRole('radio', { name: '°F' })).toBeChecked();
  await expect(app.text('Device location')).toBeVisible();
  await app.choose('radio', '°C');
  await switchTo('Test Home');

  await expect.poll(app.order).toEqual(['1.10']);
  await app.tap('Settings');
  await expect(app.page.getByRole('radio', { name: '°F' })).toBeChecked();
  await switchTo('Test Home');
  await app.shows('1.10', 'Off');
});
