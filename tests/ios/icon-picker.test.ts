import { device, outlet } from '@/lib/home/stand-in/blueprints';
import { App, pass } from './support/app';

async function openEditor() {
  const app = new App('iPad', { voiceOver: true });
  await app.dashboard([device(1, 'Socket', 'Kitchen', outlet())]);
  await app.hold(app.tile('1.10'));
  await app.tap('Customize');
  return app;
}

const icons = (app: App) => app.all('radio').map(({ name }) => name);

it('lets VoiceOver reach the results alone while they cover the catalogue', async () => {
  const app = await openEditor();
  expect(icons(app)).toContain('Floor lamp');
  await app.type('Search icons', 'unicorn');
  expect(icons(app)).toEqual(['Unicorn']);
  await app.type('Search icons', '');
  expect(icons(app)).toContain('Floor lamp');
});

it('says once that nothing matches, however long the typing goes on', async () => {
  const app = await openEditor();
  app.system.spoken.length = 0;
  for (const query of ['qqqq', 'qqqqq', 'qqqqqq'])
    await app.type('Search icons', query);
  await pass(2000);
  expect(app.system.spoken).toEqual(['No icon matches “qqqq”.']);
});

it('draws only the icons near the screen, and saves one from far down the catalogue', async () => {
  const app = await openEditor();
  expect(icons(app).length).toBeLessThan(130);
  await app.choose('radio', 'Cactus');
  await app.tap('Save');
  await app.hold(app.tile('1.10'));
  await app.tap('Customize');
  expect(app.find('radio', 'Cactus').state.checked).toBe(true);
});

it('keeps drawing icons when a wider window leaves the catalogue fewer rows than were scrolled past', async () => {
  const app = await openEditor();
  await app.resize({ width: 400, height: 820 });
  await app.seek('radio', 'Location pin');
  await app.resize({ width: 1180, height: 820 });
  expect(icons(app).length).toBeGreaterThan(16);
});
