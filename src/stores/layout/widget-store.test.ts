import fc from 'fast-check';
import { disk } from '@/lib/storage/disk';
import { closeStorage, useStorageProblems } from '../persisted';
import { displayName } from './customization';
import { rememberAccessories } from './open-layout';
import { addWidgets, moveWidget, offerWidgetIcons, openWidgets, reconnectWidget, removeWidget, updateWidget, useWidgets } from './widget-store';

const KEY = 'home/home/widgets';
const LETTERS = [...'ABCDEFGH'];
const lamp = id => ({ id, name: id, roomName: '', category: 'light' });
const order = () => useWidgets.getState().map(widget => widget.accessoryId).join('');
const widget = id => useWidgets.getState().find(each => each.accessoryId === id);
const move = (id, onto) => moveWidget(widget(id).id, widget(onto).id);
const stored = () => JSON.parse(disk.getString(KEY)).data;
const without = (text, letters) => [...text].filter(letter => !letters.includes(letter)).join('');

function relaunch() {
  closeStorage();
  openWidgets('home');
}

function startWith(ids) {
  disk.clearAll();
  relaunch();
  addWidgets([...ids].map(lamp));
}

afterAll(closeStorage);

describe('order', () => {
  it('puts C, dragged onto A, first, and leaves B behind A', () => {
    startWith('ABCD');
    move('C', 'A');
    expect(order()).toBe('CABD');
  });

  it('moves only the dragged widget, beside the one it was dropped on, and stores what it shows', () => {
    fc.assert(fc.property(fc.array(fc.shuffledSubarray(LETTERS, { minLength: 2, maxLength: 2 })), (moves) => {
      startWith(LETTERS);
      for (const [id, onto] of moves) {
        const before = order();
        move(id, onto);
        expect(without(order(), id)).toBe(without(before, id));
        expect(order()).toContain(before.indexOf(id) < before.indexOf(onto) ? onto + id : id + onto);
      }
      const shown = order();
      relaunch();
      expect(order()).toBe(shown);
    }));
  });
});

describe('undo', () => {
  it('restores the order after any removals, undone in any order', () => {
    fc.assert(fc.property(fc.shuffledSubarray(LETTERS), fc.shuffledSubarray(LETTERS, { minLength: 8 }), (removed, undoOrder) => {
      startWith(LETTERS);
      const undos = new Map(removed.map(id => [id, removeWidget(widget(id))]));
      undoOrder.forEach(id => undos.get(id)?.());
      relaunch();
      expect(order()).toBe('ABCDEFGH');
    }));
  });

  it('returns a widget beside a neighbour that was not dragged, and disturbs no other', () => {
    fc.assert(fc.property(fc.shuffledSubarray(LETTERS, { minLength: 3, maxLength: 3 }), ([removed, dragged, onto]) => {
      startWith(LETTERS);
      const undo = removeWidget(widget(removed));
      move(dragged, onto);
      const afterDrag = order();
      undo();
      expect(without(order(), removed)).toBe(afterDrag);
      expect(without(order(), dragged)).toBe(without('ABCDEFGH', dragged));
    }));
  });

  it('gives an accessory one widget, with its latest name, when it follows adding it again', () => {
    startWith('AB');
    const undo = removeWidget(widget('A'));
    addWidgets([lamp('A'), lamp('A'), lamp('B')]);
    updateWidget(widget('A').id, { customName: 'Latest' });
    undo();
    expect(useWidgets.getState()).toMatchObject([{ accessoryId: 'A', customName: 'Latest' }, { accessoryId: 'B' }]);
  });

  it('never puts a widget into another home', () => {
    startWith('AB');
    const undo = removeWidget(widget('A'));
    openWidgets('other');
    undo();
    expect(order()).toBe('');
  });
});

describe('names and icons', () => {
  it('come back with the accessory, after a relaunch too', () => {
    startWith('AB');
    updateWidget(widget('A').id, { customName: 'Mine', iconKey: 'sofa' });
    removeWidget(widget('A'));
    relaunch();
    addWidgets([lamp('A')]);
    expect(widget('A')).toMatchObject({ customName: 'Mine', iconKey: 'sofa' });
    expect(displayName(lamp('A'))).toBe('Mine');
  });

  it('stay reset once they were reset', () => {
    startWith('A');
    for (const customName of ['Mine', undefined]) {
      updateWidget(widget('A').id, { customName });
      removeWidget(widget('A'));
      addWidgets([lamp('A')]);
      expect(widget('A').customName).toBe(customName);
    }
  });

  it('take an offered icon only where nobody chose one, the default included', () => {
    startWith('ABC');
    updateWidget(widget('A').id, { iconKey: 'sofa' });
    updateWidget(widget('B').id, { iconKey: undefined, iconPicked: true });
    [...'ABC'].forEach(id => removeWidget(widget(id)));
    addWidgets([...'ABC'].map(lamp));
    offerWidgetIcons(new Map([...'ABC'].map(id => [id, 'kettle'])));
    expect(useWidgets.getState().map(({ iconKey }) => iconKey)).toEqual(['sofa', undefined, 'kettle']);
  });
});

describe('reconnecting', () => {
  it('keeps name, icon, pin and place, replaces the accessory\'s own widget, and can be undone', () => {
    startWith('ABCD');
    updateWidget(widget('B').id, { customName: 'Mine', iconKey: 'sofa', pinned: false });
    updateWidget(widget('D').id, { customName: 'Other' });
    const before = useWidgets.getState();
    const undo = reconnectWidget(widget('B').id, lamp('D'));
    expect(order()).toBe('ADC');
    expect(widget('D')).toMatchObject({ customName: 'Mine', iconKey: 'sofa', pinned: false, lastKnown: { name: 'D' } });
    undo();
    expect(useWidgets.getState()).toEqual(before);
  });

  it('keeps the replaced widget\'s name where the lost one had none', () => {
    startWith('AB');
    updateWidget(widget('B').id, { customName: 'Other' });
    reconnectWidget(widget('A').id, lamp('B'));
    expect(useWidgets.getState()).toMatchObject([{ accessoryId: 'B', customName: 'Other' }]);
  });
});

it('remembers the names of a widget\'s scenes while the home lacks them', () => {
  startWith('');
  rememberAccessories([], [{ id: 'film', name: 'Film' }]);
  const [{ id }] = addWidgets(['scenes']);
  updateWidget(id, { sceneIds: ['film'] });
  rememberAccessories([], []);
  expect(stored()[0].knownNames).toEqual({ film: 'Film' });
});

it('keeps the fields and the category that a later release added', () => {
  startWith('AB');
  const [first, second] = stored();
  const later = [{ ...first, size: 'large', lastKnown: { ...first.lastKnown, floor: 2 } }, { ...second, lastKnown: { ...second.lastKnown, category: 'robot' } }];
  disk.set(KEY, JSON.stringify({ version: 1, data: later }));
  relaunch();
  rememberAccessories([{ ...lamp('A'), name: 'Renamed' }], []);
  expect([order(), useStorageProblems.getState()]).toEqual(['AB', []]);
  expect(stored()).toMatchObject([{ size: 'large', lastKnown: { name: 'Renamed', floor: 2 } }, { lastKnown: { category: 'robot' } }]);
});
