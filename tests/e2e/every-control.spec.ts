import type { App } from './support/app';
import { effectsOn, launchBusyPanel } from './support/busy-panel';
import { expect, phone, test } from './support/fixtures';
import { following, longPress, pause, press } from './support/touch';

// Double-taps every control that it finds by role, and follows each into the sheet that it opens.

type Control = { role: string; name: string };
type Step = (app: App) => Promise<unknown>;

/** These count each tap. The list is the rule's, and not read from the app. */
const TOGGLES_AND_STEPPERS = /^(?:switch|checkbox) |^button (?:Turn o(?:n|ff)|Warmer|Cooler|TV Glow|Bedroom Fan|Socket \d+)\b/;

const STEPPER = /^(?:Warmer|Cooler)/;
const GATHER_MS = 1200;

/** Of controls that differ only in whom they name, two stand for the rest. */
const COPIES = /^(?:radio|checkbox)|Socket|^button (?:Move earlier|Move later|Unpin|Remove|Customize|Add),|^button Select room/;

/** Many sheets lead to these, so each is swept once, from a start of its own. */
const SHARED_SHEETS = ['Customize', 'Add widget', 'Reconnect'];

/** Runs in the page. Gives the tests a way to list the controls in front, and to find a point on one that has stopped moving. */
function installFinder() {
  const selector = 'button, input, [role=button], [role=switch], [role=checkbox], [role=radio], [role=tab], [role=slider], [role=link]';
  const isShown = element => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]');
  const inFront = () => [...document.querySelectorAll(selector)].filter(element => isShown(element) && !element.matches(':disabled, [aria-disabled=true]'));
  const describe = element => ({
    role: element.role ?? (element.matches('input') ? 'textbox' : 'button'),
    // Without icons, and without what follows a dot, such as the time.
    name: (element.ariaLabel ?? element.textContent).replace(/\p{Co}| · .*/gu, '').replace(/\s/g, ' '),
    group: element.closest('[role=radiogroup]')?.ariaLabel ?? '',
  });
  const nextFrame = () => new Promise(requestAnimationFrame);

  async function pointOn({ role, name }) {
    let before = '';
    for (let frames = 0; frames < 60; frames++) {
      await nextFrame();
      const element = inFront().find(each => describe(each).role === role && describe(each).name === name);
      if (!element && frames > 5)
        return undefined;
      element?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      const { x = 0, y = 0, width = 0, height = 0 } = element?.getBoundingClientRect() ?? {};
      const point = { x: x + width / 2, y: y + height / 2 };
      if (before === JSON.stringify(point) && element?.contains(document.elementFromPoint(point.x, point.y)))
        return point;
      before = JSON.stringify(point);
    }
  }

  Object.assign(globalThis, {
    controls: () => inFront().map(describe),
    pointOn,
    controlAt: ({ x, y }) => describe(document.elementFromPoint(x, y)?.closest(selector) ?? document.createElement('div')),
    place: () => ({ path: location.pathname, sheet: [...document.querySelectorAll('[role=dialog]')].findLast(isShown)?.ariaLabel ?? undefined }),
  });
}

const placeOf = (app: App) => app.page.evaluate(() => globalThis.place());
const pointOn = (app: App, control: Control) => app.page.evaluate(wanted => globalThis.pointOn(wanted), control);
const spelt = ({ role, name }: Control) => `${role} ${name}`;

async function awaitPointOn(app: App, control: Control) {
  let point;
  await expect.poll(async () => point = await pointOn(app, control), { message: `a finger can reach ${spelt(control)}`, intervals: [0] }).toBeDefined();
  return point;
}

/** The controls in front, once no more come or go. */
async function settledControls(app: App, earlier?: Control[]): Promise<Control[]> {
  await pause(earlier ? 500 : 200);
  const controls = await app.page.evaluate(() => globalThis.controls());
  return JSON.stringify(controls) === JSON.stringify(earlier) ? controls : settledControls(app, controls);
}

async function controlsIn(app: App): Promise<Control[]> {
  const seen = new Map<string, number>();
  return (await settledControls(app)).filter((control) => {
    const copy = COPIES.exec(spelt(control));
    const kind = copy ? `${control.group} ${copy[0]} ${copy[0] === 'Socket' ? control.name.replace(/\d+/, '') : ''}` : spelt(control);
    seen.set(kind, (seen.get(kind) ?? 0) + 1);
    return seen.get(kind) <= (copy ? 2 : 1);
  });
}

class Sweep {
  readonly tapped: string[] = [];
  private readonly sheets = new Set(SHARED_SHEETS);

  constructor(private readonly app: App, private readonly gapMs: number, private readonly intoSheets: boolean) {}

  private async walk(steps: Step[]) {
    await this.app.page.goto('/');
    await this.app.button('Settings').waitFor();
    for (const step of steps)
      await step(this.app);
  }

  /** Returns the sheet that the first tap opened, if it did. */
  private async doubleTap(control: Control, point): Promise<string | undefined> {
    const { app, gapMs } = this;
    const before = await effectsOn(app);
    await press(app.page, point);
    await pause(gapMs);
    const [afterOne, place, beneath] = await Promise.all([effectsOn(app), placeOf(app), app.page.evaluate(at => globalThis.controlAt(at), point)]);
    await press(app.page, following(point, gapMs));
    await pause(STEPPER.test(control.name) ? GATHER_MS : 60);
    const afterTwo = await effectsOn(app);

    const what = `${spelt(control)}, and then ${spelt(beneath)}`;
    const repeats = [control, beneath].every(each => TOGGLES_AND_STEPPERS.test(spelt(each))) && control.role === beneath.role;
    if (repeats) {
      const devices = writes => new Set(writes.map(({ aid }) => aid));
      expect.soft(afterTwo.scenes, what).toEqual(afterOne.scenes);
      const asked = devices(afterOne.writes.slice(before.writes.length));
      // A stepper's first write is still being gathered when the second tap comes.
      expect.soft(devices(afterTwo.writes.slice(before.writes.length)).size, what).toBeLessThanOrEqual(Math.max(1, asked.size));
    }
    else {
      expect.soft(afterTwo, what).toEqual(afterOne);
      if (place.sheet)
        expect.soft(await placeOf(app), what).toEqual(place);
    }
    this.tapped.push(spelt(control));
    return (await placeOf(app)).sheet;
  }

  async run(steps: Step[], isMine = (_index: number) => true) {
    const { app } = this;
    await this.walk(steps);
    const controls = (await controlsIn(app)).filter((_, index) => isMine(index));
    const here = await placeOf(app);
    const { stored } = await effectsOn(app);
    const opened: Control[] = [];
    this.sheets.add(here.sheet);

    for (const control of controls) {
      if (!here.sheet && (await placeOf(app)).sheet)
        await app.page.keyboard.press('Escape');
      const untouched = JSON.stringify([await placeOf(app), (await effectsOn(app)).stored]) === JSON.stringify([here, stored]);
      let point = untouched && await pointOn(app, control);
      if (!point) {
        await this.walk(steps);
        point = await awaitPointOn(app, control);
      }
      const sheet = await this.doubleTap(control, point);
      if (this.intoSheets && sheet && !this.sheets.has(sheet)) {
        this.sheets.add(sheet);
        opened.push(control);
      }
    }

    for (const control of opened)
      await this.run([...steps, () => open(app, control)]);
  }
}

async function open(app: App, control: Control) {
  await press(app.page, await awaitPointOn(app, control));
  await expect(app.sheet.last()).toBeVisible();
}

const tap = (name: string | RegExp): Step => app => app.button(name).first().tap();
const type = (field: string, text: string): Step => app => app.field(field).fill(text);
const hold = (kind: string): Step => app => longPress(app.widget(kind));

/** Where each sweep starts, and into how many tests it is split. Browse and Search open the same sheets as the phone's Home and the dashboard. */
const starts: Record<'tablet' | 'phone', [name: string, steps: Step[], options?: { parts?: number; intoSheets?: boolean }][]> = {
  tablet: [
    ['the dashboard', [], { parts: 4 }],
    ['edit mode', [tap('Edit')]],
    ['the Add sheet', [tap('Add widget'), app => app.choose('checkbox', /^Clock/)]],
    ['an accessory\'s editor', [tap('Edit'), tap('Customize, Curtains'), type('Name', 'Drapes')]],
    ['the scenes\' editor', [hold('scenes')]],
    ['the clock\'s editor', [hold('clock')]],
    ['Reconnect', [tap('Reconnect')]],
    ['Settings', [tap('Settings')]],
    ['the list of homes', [tap('Settings'), tap(/Test Home/)]],
    ['the faults', [tap('Settings'), tap(/^Faults/)]],
  ],
  phone: [
    ['Home', [], { parts: 3 }],
    ['Browse', [tap(/^Browse/)], { intoSheets: false }],
    ['Add', [tap('Add devices')]],
    ['Search', [tap('Search'), type('Search', 'socket 1')], { intoSheets: false }],
    ['the editor', [tap(/^Curtains,/), tap('Customize'), type('Name', 'Drapes')]],
    ['Reconnect', [tap(/^Reconnect/)]],
  ],
};

for (const [kind, places] of Object.entries(starts)) {
  test.describe(`on the ${kind}`, () => {
    if (kind === 'phone')
      test.use(phone);

    for (const gapMs of [100, 400]) {
      for (const [name, steps, { parts = 1, intoSheets = true } = {}] of places) {
        for (let part = 0; part < parts; part++) {
          test(`two taps ${gapMs} ms apart do no more than one, in ${name}${parts > 1 ? ` (part ${part + 1})` : ''}`, async ({ app }) => {
            test.setTimeout(300_000);
            await app.page.addInitScript(installFinder);
            await launchBusyPanel(app);
            const sweep = new Sweep(app, gapMs, intoSheets);
            await sweep.run(steps, index => index % parts === part);
            test.info().annotations.push({ type: 'controls', description: sweep.tapped.join(' | ') });
            expect(sweep.tapped.length).toBeGreaterThan(0);
          });
        }
      }
    }
  });
}
