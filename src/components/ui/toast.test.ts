import { listNames } from './list-names';
import { useToasts } from './toast';

const { showNamed, showToast, withdrawUndos } = jest.requireActual('./toast');

const messages = () => useToasts.getState().map(({ message }) => message);
const unreachable = (name: string) => showNamed('unreachable', name, names => `Couldn't reach ${listNames(names)}`);

beforeEach(() => useToasts.setState([], true));

it('names several failures in one toast, each once', () => {
  ['A', 'B', 'A', 'C'].forEach(unreachable);
  expect(messages()).toEqual(['Couldn\'t reach A, B and C']);
});

it('counts those for whom a long list has no room', () => {
  [...'ABCDEFGHI'].forEach(unreachable);
  expect(messages()).toEqual(['Couldn\'t reach A, B, C, D, E and 4 more']);
});

it('shows a repeated message once, but an Undo for each of two removals of one name', () => {
  const undo = { label: 'Undo', onPress() {} };
  showToast('Failed');
  showToast('Removed Lamp', undo);
  showToast('Removed Lamp', undo);
  showToast('Failed');
  expect(messages()).toEqual(['Failed', 'Removed Lamp', 'Removed Lamp']);
  withdrawUndos();
  expect(messages()).toEqual(['Failed']);
});
