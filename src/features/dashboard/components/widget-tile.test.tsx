import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { controls, enterHome, pass } from '@tests/support/live-home';
import { useSheetStack } from '@/components/ui/sheet/sheet-store';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { device, fan, light } from '@/lib/home/stand-in/blueprints';
import { WidgetTile } from './widget-tile';

// These run the iOS side of the kit, which the browser tests never load.

const widget = (accessoryId, name) => ({ id: accessoryId, kind: 'accessory', accessoryId, customName: name });

beforeEach(() => enterHome([device(1, 'Lamp', 'Hall', light({ brightness: 40 })), device(2, 'Fan', 'Hall', fan())]));
afterEach(() => jest.restoreAllMocks());

it('tells VoiceOver the name and state, and has an action that opens the details', async () => {
  render(<WidgetTile widget={widget('1.10', 'Sofa Lamp')} width={172} />);
  fireEvent.press(screen.getByRole('button', { name: 'Sofa Lamp, off' }));
  const tile = screen.getByRole('button', { name: 'Sofa Lamp, on, 40 percent' });
  await act(() => pass(1000));
  expect(controls.get(1, 11)).toBe(true);

  expect(tile.props.accessibilityActions).toEqual([{ name: 'hold', label: 'Show details' }]);
  fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: 'hold' } });
  expect(useSheetStack.getState()).toMatchObject([{ content: { props: { id: '1.10' } } }]);
});

it('a tile that throws costs only itself, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const describe = jest.spyOn(accessoryTypes.fan, 'describe').mockImplementation(() => JSON.parse('broken'));
  render(<>{[widget('1.10', 'Lamp'), widget('2.10', 'Fan')].map(each => <WidgetTile key={each.id} widget={each} width={172} />)}</>);
  expect(screen.getByRole('button', { name: 'Lamp, off' })).toBeTruthy();
  describe.mockRestore();
  fireEvent.press(screen.getByText(/Couldn't be shown/));
  await act(() => pass(0));
  expect(screen.getByRole('button', { name: 'Fan, off' })).toBeTruthy();
});
