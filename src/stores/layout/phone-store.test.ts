import { disk } from '@/lib/storage/disk';
import { closeStorage, useStorageProblems } from '../persisted';
import {
  addPhoneItem,
  createLightGroup,
  deleteLightGroup,
  openPhoneLayout,
  reconnectPhoneItem,
  useLightGroups,
  usePhoneItems,
} from './phone-store';

const lamp = id => ({ id, name: id, roomName: '', category: 'light' });
const members = () => useLightGroups.getState().map(group => group.memberIds.join(''));

beforeEach(() => {
  closeStorage();
  disk.clearAll();
  openPhoneLayout('home');
  addPhoneItem({ targetType: 'accessory', targetId: 'A' }, lamp('A'));
  ['AB', 'BC', 'AN', 'NB'].forEach(name => createLightGroup({ name, memberIds: [...name] }));
});

afterAll(closeStorage);

it('puts a reconnected light into its groups, leaves every group valid, and undoes just that', () => {
  const undo = reconnectPhoneItem(usePhoneItems.getState()[0], lamp('N'));
  expect(members()).toEqual(['NB', 'BC', 'AN', 'NB']);
  undo();
  expect(members()).toEqual(['AB', 'BC', 'AN', 'NB']);
  openPhoneLayout('home');
  expect([members(), useStorageProblems.getState()]).toEqual([['AB', 'BC', 'AN', 'NB'], []]);
});

it('brings a deleted group back in its own home, and in no other', () => {
  deleteLightGroup(usePhoneItems.getState()[4])();
  expect(members()).toHaveLength(4);
  const undo = deleteLightGroup(usePhoneItems.getState()[1]);
  openPhoneLayout('other');
  undo();
  expect([members(), usePhoneItems.getState()]).toEqual([[], []]);
});
