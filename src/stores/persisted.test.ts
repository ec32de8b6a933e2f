import fc from 'fast-check';
import { disk, useUnsaved } from '@/lib/storage/disk';
import { addWidgets, openWidgets, removeWidget, updateWidget, useWidgets } from './layout/widget-store';
import { acknowledgeProblem, closeStorage, useStorageProblems } from './persisted';
import { openSettings, updateSettings, useSettings } from './settings-store';

jest.useFakeTimers();

const WIDGETS = 'home/home/widgets';
const SETTINGS = 'home/home/settings';
const lamp = id => ({ id, name: id, roomName: '', category: 'light' });
const names = () => useWidgets.getState().map(widget => widget.customName ?? widget.accessoryId);
const problems = () => useStorageProblems.getState();
const newer = text => text.replace('"version":1', '"version":2');

function breakDisk(...methods) {
  const spies = methods.map(method => jest.spyOn(disk, method).mockImplementation(() => {
    throw new Error('refused');
  }));
  return () => spies.forEach(spy => spy.mockRestore());
}

function relaunch() {
  closeStorage();
  openSettings('home');
  openWidgets('home');
}

function startAfresh() {
  closeStorage();
  disk.clearAll();
  relaunch();
  addWidgets([lamp('A'), lamp('B')]);
}

beforeEach(startAfresh);
afterEach(() => jest.restoreAllMocks());

describe('a device that refuses to save', () => {
  it('is asked again until it does, and the warning lasts as long', () => {
    const mend = breakDisk('set');
    updateWidget(useWidgets.getState()[0].id, { customName: 'Mine' });
    removeWidget(useWidgets.getState()[1]);
    jest.advanceTimersByTime(60_000);
    expect(useUnsaved.getState()).toBe(true);
    mend();
    jest.advanceTimersByTime(2000);
    expect([useUnsaved.getState(), jest.getTimerCount()]).toEqual([false, 0]);
    expect(JSON.parse(disk.getString(WIDGETS)).data).toMatchObject([{ customName: 'Mine' }]);
  });

  it('loses nothing to a switch of home', () => {
    const mend = breakDisk('set');
    addWidgets([lamp('C')]);
    openWidgets('other');
    addWidgets([lamp('X')]);
    openWidgets('home');
    expect(names()).toEqual(['A', 'B', 'C']);
    mend();
    relaunch();
    expect(names()).toEqual(['A', 'B', 'C']);
    openWidgets('other');
    expect(names()).toEqual(['X']);
  });
});

describe('a record that can\'t be used', () => {
  it('is reported, and never written over, wherever it is cut short', () => {
    const whole = disk.getString(WIDGETS);
    fc.assert(fc.property(fc.nat(whole.length - 1), (length) => {
      startAfresh();
      disk.set(WIDGETS, whole.slice(0, length));
      relaunch();
      expect(problems()).toEqual(['unreadable']);
      addWidgets([lamp('C')]);
      relaunch();
      expect([names(), disk.getString(WIDGETS)]).toEqual([['C'], whole.slice(0, length)]);
    }));
  });

  it.each([
    ['unreadable', text => text.slice(1)],
    ['newer', newer],
    ['partial', text => text.replace('"pinned":true', '"pinned":"yes"')],
  ])('is reported as %s until the user acknowledges it, and then no more', (problem, damage) => {
    disk.set(WIDGETS, damage(disk.getString(WIDGETS)));
    relaunch();
    addWidgets([lamp('C')]);
    relaunch();
    expect(problems()).toEqual([problem]);
    acknowledgeProblem(problem);
    addWidgets([lamp('D')]);
    relaunch();
    expect(problems()).toEqual([]);
  });

  it('takes in the work done beside it when it opens again, says so, and never brings that work back', () => {
    updateWidget(useWidgets.getState()[0].id, { customName: 'Old' });
    const whole = disk.getString(WIDGETS);
    disk.set(WIDGETS, newer(whole));
    relaunch();
    acknowledgeProblem('newer');
    const [, , b] = addWidgets([lamp('C'), lamp('A'), lamp('B')]);
    updateWidget(b.id, { customName: 'New' });

    disk.set(WIDGETS, whole);
    relaunch();
    expect([names(), problems()]).toEqual([['Old', 'New', 'C'], ['merged']]);
    relaunch();
    expect([names(), problems()]).toEqual([['Old', 'New', 'C'], []]);
    disk.set(WIDGETS, newer(whole));
    relaunch();
    expect([names(), problems()]).toEqual([[], ['newer']]);
  });

  it('keeps the work beside it until the merged record is saved', () => {
    const whole = disk.getString(WIDGETS);
    disk.set(WIDGETS, newer(whole));
    relaunch();
    addWidgets([lamp('C')]);
    disk.set(WIDGETS, whole);
    const mend = breakDisk('set');
    relaunch();
    closeStorage();
    mend();
    relaunch();
    expect(names()).toEqual(['A', 'B', 'C']);
  });

  it.each([[['getString']], [['getString', 'getAllKeys']]])('survives a device whose %j throws, launch after launch', (methods) => {
    const mend = breakDisk(...methods);
    for (const id of ['C', 'D']) {
      jest.advanceTimersByTime(1000);
      relaunch();
      expect([names(), problems()]).toEqual([[], ['unreadable']]);
      addWidgets([lamp(id)]);
    }
    mend();
    relaunch();
    expect([names(), problems()]).toEqual([['A', 'B', 'C', 'D'], ['merged']]);
  });
});

describe('settings', () => {
  it('keep a field that a later release added', () => {
    disk.set(SETTINGS, disk.getString(SETTINGS).replace('"keepAwake"', '"nightLight":3,"keepAwake"'));
    relaunch();
    updateSettings({ keepAwake: true });
    expect(JSON.parse(disk.getString(SETTINGS)).data).toMatchObject({ nightLight: 3, keepAwake: true });
  });

  it('keep what was chosen before, and while, they were unreadable', () => {
    updateSettings({ dayColor: 'sand' });
    const whole = disk.getString(SETTINGS);
    disk.set(SETTINGS, '{');
    relaunch();
    updateSettings({ keepAwake: true });
    disk.set(SETTINGS, whole);
    relaunch();
    expect(useSettings.getState()).toMatchObject({ dayColor: 'sand', keepAwake: true });
  });
});
