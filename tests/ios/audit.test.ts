import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { demoHomes } from '@/lib/home/stand-in/demo-homes';
import { App, fromApp, pass } from './support/app';
import { controlFaults } from './support/control-faults';

// Walks through every screen and sheet. The last test fails for a new one until a walk reaches it.

const FEATURES = path.join(__dirname, '../../src/features');
const SCREEN_OR_SHEET = /(?<=function |const )[A-Z]\w*(?:Screen|Sheet|Details|Editor|Viewer|Banner)(?=[(<]| =)/g;

const homes = demoHomes();
const [house] = homes;
const withoutFirstDevice = [{ ...house, accessories: house.accessories.slice(1) }];
const SMOKE_ALARM = { aid: 25, iid: 11 };
const visited = new Set<string>();

/** An app that is looked over after each touch. */
class AuditedApp extends App {
  readonly faults = new Set<string>();

  look() {
    controlFaults(this.root).forEach(fault => this.faults.add(fault));
    this.componentNames.forEach(name => visited.add(name));
  }

  async tap(...touch: Parameters<App['tap']>) {
    this.look();
    await super.tap(...touch);
    this.look();
  }

  async enterHouse() {
    await this.launch({ homes });
    await this.tap('Continue');
    await this.tap(new RegExp(house.name));
  }

  async closeSheets() {
    while (this.sheet)
      await this.escape(this.sheet);
  }

  /** Acts on each tile or row of a list that mounts only some of them. */
  async forEachTile(act: (id: string) => Promise<void>) {
    const done = new Set<string>();
    const next = () => this.order().find(id => !done.has(id));
    for (let id = next(); id; id = next()) {
      done.add(id);
      await act(id);
      await this.closeSheets();
    }
  }

  expectNoFaults() {
    this.look();
    expect({ controls: [...this.faults], classes: [...this.missingClasses] }).toEqual({ controls: [], classes: [] });
  }
}

describe('no control lacks a label or a role, and no class lacks its styles', () => {
  it('on the way to a home', async () => {
    const app = new AuditedApp('iPhone');
    await app.launch({ homes, permission: 'deny' });
    await app.tap('Continue');
    for (const setup of [{ homes: [] }, { homes }]) {
      await app.launch(setup);
      app.look();
    }
    app.expectNoFaults();
  });

  it('on the iPad\'s tiles and in their details', async () => {
    const app = new AuditedApp('iPad');
    await app.enterHouse();
    await app.add();
    await app.forEachTile(id => app.hold(app.tile(id)));
    await app.tap(/^Driveway/);
    await app.launch();
    await app.tap(app.byTestId('home-status'));
    await app.closeSheets();
    await app.tap(/^Front Door/);
    app.standIn.set(SMOKE_ALARM.aid, SMOKE_ALARM.iid, 1);
    await pass(1000);
    await app.tap(/^Emergency/);
    app.expectNoFaults();
  });

  it('in the iPad\'s other widgets, editors and settings, by night', async () => {
    jest.setSystemTime(new Date('2027-01-06T22:00:00Z'));
    const app = new AuditedApp('iPad');
    await app.enterHouse();
    await app.add('Weather', 'Rain', 'Clock', 'Date', 'Scenes', /^Sofa Lamp/);
    await app.closeSheets();
    await app.tap('Edit');
    for (const name of ['Clock', 'Scenes', 'Sofa Lamp']) {
      await app.tap(`Customize, ${name}`);
      await app.type('Name', 'A name that is far too long for any tile');
      await app.type('Search icons', 'zzzz');
      await app.tap('Cancel');
    }
    await app.tap('Remove, Date');
    await app.tap('Undo');
    await app.tap('Done');
    app.standIn.setHomes(withoutFirstDevice);
    await pass(2000);
    await app.tap(/^Reconnect/);
    await app.closeSheets();
    await app.tap('Settings');
    await app.tap(/^Weather location/);
    await app.closeSheets();
    await app.tap(/^Faults/);
    await app.tap('Back');
    await app.tap(/^Switch home/);
    app.expectNoFaults();
  });

  it('on the iPhone', async () => {
    const app = new AuditedApp('iPhone');
    await app.enterHouse();
    await app.addDevices(/^Sofa Lamp/, /^TV Glow/, /^Driveway/);
    await app.tap('New group');
    await app.tap('Save');
    await app.type('Name', 'Both');
    await app.choose('checkbox', /^Sofa Lamp/);
    await app.choose('checkbox', /^TV Glow/);
    await app.tap('Save');
    await app.tap(/^Both/);
    await app.closeSheets();
    await app.forEachTile(id => app.tap(app.tile(id)));
    await app.tap(/^Sofa Lamp/);
    await app.tap('Customize');
    await app.closeSheets();
    app.standIn.setHomes(withoutFirstDevice);
    await pass(2000);
    await app.tap('Browse');
    await app.tap(/^Good night/);
    await app.closeSheets();
    await app.tap('Back');
    await app.tap('Search');
    await app.type('Search', 'door');
    app.expectNoFaults();
  });

  it('and those walks reach every screen and sheet', () => {
    const files = readdirSync(FEATURES, { recursive: true, encoding: 'utf8' }).filter(file => /(?<!\.test)\.tsx$/.test(file));
    const declared = files.flatMap(file => readFileSync(path.join(FEATURES, file), 'utf8').match(SCREEN_OR_SHEET) ?? []);
    expect(declared).toContain('DashboardScreen');
    expect(declared.filter(name => !visited.has(name))).toEqual([]);
  });
});

it('the audit notices a control without a label or a role, and a class without styles', async () => {
  const app = new AuditedApp('iPad');
  await app.launch({ homes });
  const { createElement } = fromApp('react');
  const { Pressable, Text } = fromApp('uniwind/components');
  fromApp('@/components/ui').openSheet([
    createElement(Pressable, { key: 'mute', role: 'button', className: 'no-such-class' }),
    createElement(Pressable, { key: 'plain' }, createElement(Text, null, 'Press')),
  ]);
  await pass(1000);
  app.look();
  expect([...app.faults]).toEqual(['<button ""> has no label', '<RCTView "Press"> has no role']);
  expect([...app.missingClasses]).toEqual(['no-such-class']);
});
