import { device, light, thermometer } from '../../src/lib/home/stand-in/blueprints';
import { homeOf } from './support/app';
import { expect, test } from './support/fixtures';
import { damagedWords } from './support/text-fit';
import { longPress } from './support/touch';

const WEATHER = 'home/home/weather';
const DAY_MS = 24 * 3_600_000;
const background = (app, key) => expect(app.page.getByTestId(`background:${key}`).filter({ visible: true })).toBeVisible();

async function enterAt(app, time, ...widgets) {
  await app.page.clock.install({ time });
  await app.enter([]);
  if (widgets.length > 0)
    await app.add(...widgets);
}

// Only the app is told, so that the browser can still fetch the parts of it that load late.
function setOnline(app, online) {
  return app.page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, online);
}

async function chooseLocation(app, place) {
  await app.tap('Settings');
  await app.tap(/^Weather location/);
  await app.choose('radio', place);
  await app.tap('Back');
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

  test('offline for days, the stamp names the day too', async ({ app }) => {
    await enterAt(app, '2027-01-06T18:59:00Z', 'Weather');
    await expect(app.widget('weather')).toContainText('12°');
    await setOnline(app, false);
    await app.page.clock.fastForward(3 * DAY_MS);
    await expect(app.widget('weather')).toContainText(/Updated Wed,? 6 Jan, 18:59/);
    expect(await damagedWords(app.widget('weather'))).toEqual([]);
  });

  test('offline, a change of place never shows the last place\'s reading', async ({ app }) => {
    await enterAt(app, '2027-01-06T10:05:00Z', 'Weather');
    await expect(app.widget('weather')).toContainText('12°');
    for (const place of ['Oslo', 'Berlin', 'Device location']) {
      await setOnline(app, false);
      await chooseLocation(app, place);
      await expect(app.widget('weather')).toContainText('Weather unavailable');
      await setOnline(app, true);
      await expect(app.widget('weather')).toContainText('12°');
    }
  });

  test('the rain has six bars all through the night when the clocks go forward', async ({ app }) => {
    await enterAt(app, '2027-03-27T21:10:00Z', 'Rain');
    for (let hour = 0; hour < 8; hour++) {
      await expect(app.page.getByTestId('rain-hour')).toHaveCount(6);
      await app.page.clock.fastForward('01:00:00');
    }
    await expect(app.page.getByTestId('rain-hour')).toHaveText([/%06$/, /%07$/, /%08$/, /%09$/, /%10$/, /%11$/]);
  });

  test('Auto turns at the place\'s sunset, which in London in January is just after four', async ({ app }) => {
    await enterAt(app, '2027-01-06T16:00:00Z', 'Weather');
    await expect(app.widget('weather')).toContainText('12°');
    await background(app, 'meadow');
    await app.page.clock.fastForward('15:00');
    await background(app, 'olive');
  });

  test.describe('in German, 320 wide', () => {
    test.use({ screen: { width: 1180, height: 820 } });

    test('the rain\'s hours fit, each on one line', async ({ app }) => {
      await enterAt(app, '2027-01-06T18:05:00Z', 'Rain');
      await app.tap('Settings');
      await app.choose('radio', 'Deutsch');
      await app.tap('Zurück');
      await app.page.setViewportSize({ width: 320, height: 820 });
      await expect(app.text('20 Uhr')).toBeInViewport({ ratio: 1 });
      await expect.poll(() => damagedWords(app.widget('rain'))).toEqual([]);
      expect((await app.text('20 Uhr').boundingBox()).height).toBeLessThan(20);
    });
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
    await setOnline(app, false);
    await app.add('Weather');
    await expect(app.widget('weather')).toContainText('Weather unavailable');
    await setOnline(app, true);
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

test('with location denied, the choice of place says so and offers Settings, until it is allowed', async ({ app }) => {
  await app.enter([]);
  await app.add('Weather');
  await app.tap(/Choose a city/);
  const deviceLocation = app.page.getByRole('radio', { name: /^Device location/ });
  await expect(deviceLocation).toContainText('Location access is off');
  await expect(deviceLocation).not.toBeChecked();
  await app.tap('Open Settings');
  await expect(app.toast).toContainText('Allow location for this site');

  await app.setForeground(false);
  await app.page.context().setGeolocation({ latitude: 51.5, longitude: -0.1 });
  await app.page.context().grantPermissions(['geolocation']);
  await app.setForeground(true);
  await expect(deviceLocation).toBeChecked();
  await expect(app.widget('weather')).toContainText('12°');
});

test('Auto follows the sun over a chosen city, with no weather widget', async ({ app }) => {
  await enterAt(app, '2027-01-06T17:00:00Z');
  await background(app, 'meadow');
  await chooseLocation(app, 'London');
  await background(app, 'olive');
});

test('acceptance 11: on Auto the night colour shows after the cached sunset', async ({ app }) => {
  await enterAt(app, '2027-01-06T16:00:00Z');
  const sun = { sunrise: '2026-12-01T08:05:00Z', sunset: '2026-12-01T16:10:00Z' };
  const data = { lat: 0, lon: 0, fetchedAt: '2026-12-01T09:00:00Z', tempC: 3, weatherCode: 0, hourlyRainProb: [], ...sun };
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

  test('the screens, the date and the clock are English, in the region\'s order', async ({ app }) => {
    await enterAt(app, '2027-01-06T15:05:00Z', 'Date', 'Clock');
    await expect(app.widget('date')).toHaveText('Wednesday6January 2027');
    await expect(app.widget('clock')).toHaveText(/^15:0\dWednesday,? 6 January$/);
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
