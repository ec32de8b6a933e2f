import type { Page } from '@playwright/test';
import type { StandInControls } from '../../../src/lib/home/stand-in/stand-in';
import { expect } from '@playwright/test';
import { longPress, pause } from './touch';

export const homeOf = (accessories, scenes = []) => ({ id: 'home', name: 'Test Home', isPrimary: true, accessories, scenes });

/** Where MMKV keeps a key in a browser. */
export const storageKey = (key: string) => `mmkv.default\\${key}`;

type Remote<T> = { [K in keyof T]: T[K] extends (...args: infer A) => infer R ? (...args: A) => Promise<R> : never };

/** The app as a user meets it, and the stand-in behind it. */
export class App {
  readonly standIn = new Proxy({}, {
    get: (_, name: string) => (...args) => this.page.evaluate(([call, values]) => globalThis.standIn[call](...values), [name, args]),
  }) as Remote<StandInControls>;

  constructor(readonly page: Page) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  tap = (name: string | RegExp) => this.button(name).tap();
  choose = (role: 'tab' | 'radio' | 'checkbox' | 'switch', name: string | RegExp) => this.page.getByRole(role, { name, exact: true }).first().tap();
  tile = (id: string) => this.page.getByTestId(`tile:${id}`).filter({ visible: true });
  widget = (kind: string) => this.page.getByTestId(`widget:${kind}`);
  slider = (name: string) => this.page.getByRole('slider', { name });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  text = (text: string | RegExp) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  get sheet() { return this.page.locator('[role=dialog]').filter({ visible: true }); }
  get toast() { return this.page.getByRole('alert'); }

  /** The status line of a tile or row, exactly. */
  shows = (id: string, status: string | RegExp, options?) => expect(this.tile(id).getByText(status, { exact: true })).toBeVisible(options);
  written = async () => (await this.standIn.writes()).map(({ iid, value }) => [iid, value]);
  /** All that screen readers were told to say since the launch. */
  spoken = (): Promise<string[]> => this.page.evaluate(() => globalThis.spoken);
  order = () => this.page.getByTestId(/^tile:/).evaluateAll(tiles => tiles.map(tile => tile.dataset.testid.slice(5)));
  stored = (key: string) => this.page.evaluate(name => localStorage.getItem(name), storageKey(key));
  store = (key: string, text: string) => this.page.evaluate(([name, value]) => localStorage.setItem(name, value), [storageKey(key), text]);

  /** Starts, or starts again, on this set-up. Without one, it is the demo homes. */
  async launch(setup?) {
    if (setup) {
      // Init scripts pile up in no given order, so the newest says that it is.
      await this.page.addInitScript(([next, at]) => {
        if (at >= (globalThis.setupAt ?? 0))
          Object.assign(globalThis, { standInSetup: next, setupAt: at });
      }, [setup, Date.now()]);
    }
    await this.page.goto('/');
  }

  async enter(accessories, { scenes = [], ...setup } = {}) {
    await this.launch({ homes: [homeOf(accessories, scenes)], ...setup });
    await this.tap('Continue');
    await this.tap('Test Home');
  }

  async add(...names: string[]) {
    await this.tap('Add widget');
    await expect(this.sheet).toBeVisible();
    for (const name of names) {
      // Only the rows in sight exist.
      if (await this.page.getByRole('checkbox', { name, exact: true }).count() === 0)
        await this.sheet.getByRole('textbox').fill(name);
      await this.choose('checkbox', name);
    }
    if (names.length === 0)
      await this.tap('Select all');
    await this.finish(/^Add \d+$/);
  }

  /** A dashboard with a widget for each accessory. */
  async dashboard(accessories, options?) {
    await this.enter(accessories, options);
    await this.add();
  }

  /** Taps a button that closes the sheet. */
  async finish(name: string | RegExp = 'Dismiss') {
    await this.tap(name);
    await expect(this.sheet).toHaveCount(0);
  }

  /** Scrolls the dashboard to a tile, which exists only while it is near the screen. */
  async reach(id: string) {
    const grid = this.page.getByTestId('tile-grid');
    await grid.evaluate(scroller => scroller.scrollTop = 0);
    await expect(async () => {
      await pause(100);
      if (await this.tile(id).count() === 0)
        await grid.evaluate(scroller => scroller.scrollTop += scroller.clientHeight);
      await this.tile(id).scrollIntoViewIfNeeded({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }

  async details(id: string) {
    await longPress(this.tile(id));
    await expect(this.sheet).toBeVisible();
  }

  async customize(id: string, { name, icon }: { name?: string; icon?: string } = {}) {
    await this.details(id);
    await this.tap('Customize');
    if (name !== undefined)
      await this.field('Name').fill(name);
    if (icon) {
      await this.field('Search icons').fill(icon);
      await this.choose('radio', icon);
    }
    if (name !== undefined || icon)
      await this.finish('Save');
  }

  async setForeground(foreground: boolean) {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, foreground ? 'visible' : 'hidden');
  }

  /** Collects every text that a tile shows from now on. */
  async record(id: string) {
    const seen = await this.tile(id).evaluateHandle((tile) => {
      const texts = [];
      const note = () => texts.at(-1) === tile.textContent || texts.push(tile.textContent);
      new MutationObserver(note).observe(tile, { subtree: true, childList: true, characterData: true });
      return texts;
    });
    return async (): Promise<string[]> => (await seen.jsonValue()).map(text => text.replace(/\p{Co}/gu, ''));
  }
}
