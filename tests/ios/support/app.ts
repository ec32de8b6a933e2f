import type { Model, System } from './system';
import type { Point, View } from './view';
import type { HomeDriver } from '@/lib/home/driver';
import type { StandInSetup } from '@/lib/home/stand-in/setup';
import type { StandInControls } from '@/lib/home/stand-in/stand-in';
import { format } from 'node:util';
import { createStandIn } from '@/lib/home/stand-in/stand-in';
import { dimensionsOf, networkOf, running, safeAreaOf } from './native-side';
import { hitTest, holdsChildren, reachableIn } from './native-views';
import { startProcess } from './process';
import { createSystem } from './system';

export { fromApp } from './process';

type Name = string | RegExp;

/** Long enough that a touch is a decision of its own, and that a sheet has come or gone. */
const PAUSE_MS = 800;
/** Long enough that a list has mounted its new rows and put them in place. */
const SCROLL_MS = 400;
const TAP_MS = 40;
const HOLD_MS = 600;
const DRAG_STEPS = 5;
const NOON = '2027-01-06T12:00:00Z';

export const homeOf = (accessories, scenes = []) => ({ id: 'home', name: 'Test Home', isPrimary: true, accessories, scenes });
export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

const matches = (text: string, name?: Name) => name === undefined || (typeof name === 'string' ? text === name : name.test(text));

let current: App | undefined;
let errors: string[] = [];

/** Takes what was logged as an error. A test fails if any is left at its end. */
export const takeErrors = () => errors.splice(0);

beforeEach(() => {
  errors = [];
  jest.useFakeTimers({ now: new Date(NOON), doNotFake: ['nextTick', 'queueMicrotask', 'requestAnimationFrame', 'cancelAnimationFrame'] });
  jest.spyOn(console, 'error').mockImplementation((...parts) => void errors.push(format(...parts)));
});

afterEach(() => {
  current?.quit();
  expect(takeErrors()).toEqual([]);
});

/** The iOS app as a person meets it, with the device under it and the stand-in behind it. */
export class App {
  readonly system: System;
  /** Every class that was used and that iOS's stylesheet lacks. */
  readonly missingClasses = new Set<string>();
  standIn: StandInControls;
  private homeKit: HomeDriver;
  private process?: ReturnType<typeof startProcess>;
  private typed = 0;

  constructor(model: Model, system: Partial<System> = {}) {
    this.system = { ...createSystem(model), ...system };
  }

  // Starting and stopping

  /** Starts, or starts again, with what was stored. Without a set-up, the devices stay as they are. */
  async launch(setup?: StandInSetup) {
    current?.quit();
    // eslint-disable-next-line ts/no-this-alias -- only one app runs at a time
    current = this;
    if (setup)
      ({ driver: this.homeKit, controls: this.standIn } = createStandIn(setup));
    this.standIn.loseSubscriptions();
    this.system.appState = 'active';
    this.process = startProcess(this.system, this.homeKit, this.missingClasses);
    await pass(PAUSE_MS);
  }

  quit() {
    this.process?.kill();
    this.process = undefined;
  }

  /** Goes through onboarding into a home of these accessories. */
  async enter(accessories, { scenes = [], ...setup } = {}) {
    await this.launch({ homes: [homeOf(accessories, scenes)], ...setup });
    await this.tap('Continue');
    await this.tap('Test Home');
  }

  /** Adds these widgets to the dashboard, or one for each accessory. */
  async add(...names: Name[]) {
    await this.tap('Add widget');
    for (const name of names)
      await this.choose('checkbox', name);
    if (names.length === 0)
      await this.tap('Select all');
    await this.tap(/^Add \d+$/);
  }

  async dashboard(accessories, options?) {
    await this.enter(accessories, options);
    await this.add();
  }

  /** Adds these to the phone's empty home. */
  async addDevices(...names: Name[]) {
    await this.tap('Add devices');
    for (const name of names)
      await this.choose('checkbox', name);
    await this.tap('Done');
  }

  // Looking

  get root() { return this.process.tree.root; }
  /** Every paragraph that is drawn, also behind a sheet or scrolled away. */
  get texts() { return this.root.texts; }
  get sheet() { return this.root.all.find(({ role }) => role === 'dialog'); }
  get toasts() { return this.root.all.filter(({ role }) => role === 'alert').map(({ texts }) => texts[0]); }
  get componentNames() { return this.process.tree.componentNames(); }
  get keyboard() { return this.process.keyboard; }

  /** The views of this role that VoiceOver can reach. */
  all = (role: string, name?: Name) => reachableIn(this.root).filter(view => view.role === role && matches(view.name, name));
  find = (role: string, name?: Name) => this.all(role, name)[0] ?? this.missing(`${role} ${name}`);
  button = (name: Name) => this.find('button', name);
  byTestId = (id: string) => this.root.all.find(({ props }) => props.testID === id);
  tile = (id: string) => this.byTestId(`tile:${id}`) ?? this.missing(`tile ${id}`);
  written = () => this.standIn.writes().map(({ iid, value }) => [iid, value]);

  /** The accessories of the tiles or rows that are drawn, in the order that the eye meets them. */
  order() {
    const tiles = this.root.all.filter(({ props }) => props.testID?.startsWith('tile:'));
    return tiles.sort((a, b) => a.frame.y - b.frame.y || a.frame.x - b.frame.x).map(({ props }) => props.testID.slice('tile:'.length));
  }

  private missing(what: string): never {
    const controls = reachableIn(this.root).filter(({ role }) => role).map(view => view.toJSON());
    throw new Error([`Found no ${what}. VoiceOver reaches:`, ...controls, `Texts: ${this.texts.join(' | ')}`, ...errors].join('\n'));
  }

  /** Like `find`, but pages through the lists in front for a row that isn't drawn yet. */
  async seek(role: string, name: Name) {
    for (const scroller of reachableIn(this.root).filter(({ isScroller }) => isScroller).reverse()) {
      if (this.all(role, name).length === 0)
        await this.scrollBy(scroller, -Infinity);
      while (this.all(role, name).length === 0 && await this.scrollBy(scroller, scroller.layout.height));
    }
    return this.find(role, name);
  }

  // Touching

  /** Scrolls the list that holds this view. False when it was at its end. */
  async scrollBy(view: View, distance: number) {
    const scroller = view.ancestry.find(({ isScroller }) => isScroller);
    const moved = this.process.scrollTo(scroller, { ...scroller.scrolled, y: scroller.scrolled.y + distance });
    await pass(SCROLL_MS);
    return moved;
  }

  /** What a finger at this point would land on. Nothing of the app is under the keyboard or outside the window. */
  viewAt(point: Point) {
    const inSight = point.x >= 0 && point.x < this.system.window.width && point.y >= 0 && point.y < this.keyboard.floor;
    return inSight ? hitTest(this.root, point) : undefined;
  }

  /** Scrolls to the view if need be, and gives its centre. Fails if a finger there would land on something else. */
  async reveal(target: View): Promise<Point> {
    const { role, name } = target;
    let view = target;
    const isHit = () => this.viewAt(view.centre)?.ancestry.includes(view);
    for (const scroller of view.ancestry.filter(({ isScroller }) => isScroller)) {
      if (isHit())
        break;
      const { frame, centre, scrolled } = scroller;
      const middle = (frame.y + Math.min(frame.y + frame.height, this.keyboard.floor)) / 2;
      this.process.scrollTo(scroller, { x: scrolled.x + view.centre.x - centre.x, y: scrolled.y + view.centre.y - middle });
      await pass(SCROLL_MS);
      // A list may have dropped the view as it scrolled, or reused it for another row.
      if (role && (!view.yoga || view.name !== name))
        view = this.find(role, name);
    }
    if (!isHit()) {
      const cover = this.viewAt(view.centre)?.toJSON() ?? 'the keyboard, or nothing';
      throw new Error(`A finger on ${view.toJSON()} at ${JSON.stringify(view.frame)} lands on ${cover}`);
    }
    return view.centre;
  }

  /** Puts a finger down, with no pause before or after. React Native's responders and Gesture Handler both get it. */
  touch(start: Point) {
    const { tree, gestures, keyboard } = this.process;
    const view = this.viewAt(start);
    let point = start;
    let moved = false;
    let pan: ReturnType<typeof gestures.begin>;

    function send(type: string, stillDown: boolean) {
      const { x, y } = point;
      const place = { pageX: x, pageY: y, screenX: x, screenY: y, locationX: x - view.frame.x, locationY: y - view.frame.y };
      const touch = { identifier: 0, target: view.tag, timestamp: performance.now(), ...place };
      const touches = stillDown ? [touch] : [];
      tree.send(view, type, { ...touch, touches, targetTouches: touches, changedTouches: [touch] });
    }

    if (!view)
      throw new Error(`Nothing of the app is at ${JSON.stringify(start)}`);
    send('topTouchStart', true);
    return {
      moveTo(next: Point) {
        point = next;
        if (!moved)
          pan = gestures.begin('Pan', view, start);
        // A gesture that takes over cancels React Native's touch.
        if (!pan || !moved)
          send(pan ? 'topTouchCancel' : 'topTouchMove', !pan);
        moved = true;
        pan?.move(point);
      },
      /** As when a scroll view or the system takes the touch. */
      cancel: () => send('topTouchCancel', false),
      lift() {
        const gesture = moved ? pan : gestures.begin('Tap', view, start);
        if (gesture && !moved)
          gesture.move(point);
        gesture?.end(point);
        if (!pan)
          send('topTouchEnd', false);
        if (view.isInput && !moved)
          keyboard.focus(view);
      },
    };
  }

  /** One touch at a point, with no pause before or after. */
  async tapAt(point: Point, downMs = TAP_MS) {
    const finger = this.touch(point);
    await pass(downMs);
    finger.lift();
    await pass(0);
  }

  /** Taps a view, or the button of that name, and then pauses. */
  async tap(target: View | Name, { downMs = TAP_MS, pauseMs = PAUSE_MS } = {}) {
    const view = typeof target === 'string' || target instanceof RegExp ? await this.seek('button', target) : target;
    await this.tapAt(await this.reveal(view), downMs);
    await pass(pauseMs);
  }

  hold = (target: View | Name) => this.tap(target, { downMs: HOLD_MS });
  choose = async (role: 'tab' | 'radio' | 'checkbox' | 'switch', name: Name) => this.tap(await this.seek(role, name));

  async drag(from: Point, to: Point) {
    const finger = this.touch(from);
    for (let step = 1; step <= DRAG_STEPS; step++) {
      await pass(TAP_MS);
      finger.moveTo({ x: from.x + (to.x - from.x) * step / DRAG_STEPS, y: from.y + (to.y - from.y) * step / DRAG_STEPS });
    }
    await pass(TAP_MS);
    finger.lift();
    await pass(PAUSE_MS);
  }

  /** Drags a slider's thumb to this share of its way. The thumb is as wide as the track is high. */
  async slide(name: Name, share: number) {
    const slider = this.find('slider', name);
    const { y } = await this.reveal(slider);
    const { x, width, height } = slider.frame;
    await this.drag({ x: slider.all.at(-1).centre.x, y }, { x: x + height / 2 + (width - height) * share, y });
  }

  /** Taps the input, which raises the keyboard, and replaces its text. */
  async type(name: Name, text: string) {
    const input = this.find('textbox', name);
    if (this.keyboard.input !== input)
      await this.tap(input);
    this.send(input, 'topChange', { text, eventCount: ++this.typed });
    await pass(PAUSE_MS);
  }

  /** Sends a view any native event, such as `topSubmitEditing`. */
  send = (view: View, type: string, payload?: object) => this.process.tree.send(view, type, payload);

  // VoiceOver

  /** Performs one of the view's accessibility actions, such as `increment`. */
  async perform(view: View, actionName: string) {
    this.send(view, 'topAccessibilityAction', { actionName });
    await pass(PAUSE_MS);
  }

  /** The two-finger scrub, which climbs from the element in focus through the native views around it. */
  async escape(from: View) {
    const handler = from.ancestry.find(view => view.props.onAccessibilityEscape && holdsChildren(view));
    if (handler)
      this.send(handler, 'topAccessibilityEscape');
    await pass(PAUSE_MS);
  }

  // The device

  async setForeground(foreground: boolean) {
    for (const state of ['inactive', foreground ? 'active' : 'background']) {
      this.system.appState = state;
      this.process.emit('appStateDidChange', { app_state: state });
      await pass(0);
    }
  }

  async setOnline(online: boolean) {
    this.system.online = online;
    running.networkListeners.forEach(listener => listener(networkOf(this.system)));
    await pass(0);
  }

  /** Rotates, or gives the app a part of the screen. */
  async resize(window: { width: number; height: number }) {
    this.system.window = window;
    this.process.tree.invalidate();
    this.process.emit('didUpdateDimensions', dimensionsOf(this.system));
    this.root.all.filter(({ type }) => type === 'RNCSafeAreaProvider').forEach(view => this.send(view, 'topInsetsChange', safeAreaOf(this.system)));
    await pass(PAUSE_MS);
  }
}
