import { alarm, curtain, detector, device, garageDoor, light, lock } from '@/lib/home/stand-in/blueprints';
import { App, pass } from './support/app';

const [STATE, TARGET] = [11, 12];

it('opens a garage door only on Confirm, and the status line then names it', async () => {
  const app = new App('iPad');
  await app.dashboard([device(1, 'Garage', 'Yard', garageDoor()), device(2, 'Lamp', 'Hall', light({ on: true }))]);
  await app.tap('Garage, Closed, Yard');
  expect(app.written()).toEqual([]);
  await app.tap('Confirm');
  expect(app.tile('1.10').texts).toContain('Opening…');
  await pass(3000);
  await app.tap('Garage open, 1 light on');
  await app.tap('Turn off, Lamp');
  expect(app.written()).toEqual([[TARGET, 0], [STATE, false]]);
});

it('shows an alarm that takes its target back as disarmed, and keeps the cause', async () => {
  const app = new App('iPad');
  await app.dashboard([device(1, 'Alarm', 'Hall', alarm(3))]);
  app.standIn.behave(1, { relents: true });
  await app.tap('Alarm, Disarmed');
  await app.tap('Away');
  expect(app.toasts).toEqual(['Alarm didn\'t arm for Away. It reports: Disarmed']);
  await app.tap('Dismiss');
  await pass(8000);
  await app.tap('Settings');
  await app.tap(/^Faults/);
  expect(app.texts).toContain('Alarm, Hall · Reaching its target');
});

it('tilts a blind', async () => {
  const app = new App('iPad');
  await app.dashboard([device(1, 'Blind', 'Study', curtain({ tilt: 0 }))]);
  await app.tap('Details, Blind');
  await app.perform(app.find('slider', 'Tilt'), 'increment');
  expect(app.written()).toEqual([[15, 9]]);
});

it('announces a leak, and VoiceOver and a finger reach its banner while a sheet is open', async () => {
  const app = new App('iPad', { voiceOver: true });
  await app.dashboard([device(1, 'Washer', 'Utility', detector('leak')), device(2, 'Door', 'Utility', lock())]);
  await app.tap('Details, Door');
  app.standIn.set(1, STATE, 1);
  await pass(500);
  expect(app.system.spoken).toContain('Emergency: Leak, Washer · Utility');
  await app.tap('Emergency: Leak, Washer · Utility');
  expect(app.sheet.texts).toContain('Washer');
});

it('raises the banner on an iPhone, clear of the status bar', async () => {
  const app = new App('iPhone');
  await app.enter([device(1, 'Landing', 'Hall', detector('smoke', true))]);
  await app.tap('Add devices');
  await app.choose('checkbox', /^Landing/);
  await app.tap('Done');
  const banner = app.button('Emergency: Smoke, Landing · Hall').frame;
  expect(banner.y).toBeGreaterThanOrEqual(44);
  expect(app.button('Search').frame.y).toBeGreaterThanOrEqual(banner.y + banner.height);
});
