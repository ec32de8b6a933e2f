import fc from 'fast-check';
import { disk } from '@/lib/storage/record';
import { updateLaunch } from '../launch-store';
import { useStorageProblems } from '../persisted';
import { addWidgets, openWidgets, removeWidget, reorderWidgets, updateWidget, useWidgets } from './widget-store';

const KEY = 'home/home/widgets';
const lamp = id => ({ id, name: id, roomName: '', category: 'light' });
const names = () => useWidgets.getState().map(widget => widget.accessoryId);

function startWith(ids) {
  disk.clearAll();
  useStorageProblems.setState([], true);
  updateLaunch({ activeHomeId: 'home' });
  openWidgets('home');
  addWidgets(ids.map(lamp));
}

it('permutes only the visible slots, and stores what it shows', () => {
  const all = [...'ABCDEFGH'];
  fc.assert(fc.property(fc.shuffledSubarray(all), (dragged) => {
    startWith(all);
    reorderWidgets(dragged.map(name => useWidgets.getState().find(widget => widget.accessoryId === name).id));
    openWidgets('home');
    expect(names().filter(name => dragged.includes(name))).toEqual(dragged);
    expect(names().map(name => dragged.includes(name) ? '?' : name)).toEqual(all.map(name => dragged.includes(name) ? '?' : name));
  }));
});

it('gives an accessory one widget, even when Undo follows adding it again', () => {
  startWith(['A', 'B']);
  updateWidget(useWidgets.getState()[0].id, { customName: 'Mine' });
  const undo = removeWidget(useWidgets.getState()[0]);
  addWidgets([lamp('A'), lamp('B')]);
  undo();
  expect(useWidgets.getState()).toMatchObject([{ accessoryId: 'A', customName: 'Mine' }, { accessoryId: 'B' }]);
});

it('keeps fields that a later release added', () => {
  startWith(['A']);
  disk.set(KEY, disk.getString(KEY).replace('"pinned"', '"size":"large","pinned"'));
  openWidgets('home');
  updateWidget(useWidgets.getState()[0].id, { pinned: false });
  expect(JSON.parse(disk.getString(KEY)).data).toMatchObject([{ size: 'large', pinned: false }]);
});

it('reports a layout cut short at any point, and never writes over it', () => {
  startWith(['A', 'B']);
  const whole = disk.getString(KEY);
  fc.assert(fc.property(fc.nat(whole.length - 1), (length) => {
    startWith([]);
    disk.set(KEY, whole.slice(0, length));
    openWidgets('home');
    expect(useStorageProblems.getState()).toEqual(['unreadable']);
    addWidgets([lamp('C')]);
    openWidgets('home');
    expect([names(), disk.getString(KEY)]).toEqual([['C'], whole.slice(0, length)]);
  }));
});
