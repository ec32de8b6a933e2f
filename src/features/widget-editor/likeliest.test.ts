import { likeliestFirst } from './likeliest';

const accessory = (id, name, roomName, category = 'light') => ({ id, name, plainName: name, roomName, category });
const lost = { customName: 'Reading Lamp', lastKnown: { name: 'Hue color lamp 2', roomName: 'Study', category: 'light' } };
const ranked = (accessories, shown = {}, from = lost) => likeliestFirst(from, accessories, id => shown[id]).map(({ id }) => id);

it('puts the same name before the same room, and leaves out other types', () => {
  expect(ranked([
    accessory('far', 'Ceiling', 'Hall'),
    accessory('neighbour', 'Ceiling', 'Study'),
    accessory('sibling', 'Hue color lamp 1', 'Default Room'),
    accessory('same', 'Hue color lamp 2', 'Default Room'),
    accessory('socket', 'Hue color lamp 2', 'Study', 'switch'),
  ])).toEqual(['same', 'sibling', 'neighbour', 'far']);
});

it('knows an accessory that now has the custom name', () => {
  expect(ranked([accessory('sibling', 'Hue color lamp 1', 'Study'), accessory('renamed', 'reading lamp', 'Hall')])).toEqual(['renamed', 'sibling']);
});

it('puts one that the person has named for something else last among equals', () => {
  const twins = ['named', 'added', 'free'].map(id => accessory(id, 'Hue color lamp 2', 'Study'));
  expect(ranked(twins, { named: { customName: 'Desk' }, added: {} })).toEqual(['free', 'added', 'named']);
});

it('lists every accessory when the lost one\'s type is unknown', () => {
  const all = [accessory('lamp', 'A', ''), accessory('socket', 'B', '', 'switch')];
  expect(ranked(all, {}, { lastKnown: { name: 'B', roomName: '', category: 'robot' } })).toEqual(['socket', 'lamp']);
});
