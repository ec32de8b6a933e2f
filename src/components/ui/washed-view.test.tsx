import { act, render, screen } from '@testing-library/react-native';
import { Fade } from './fade';
import { FADE_MS } from './motion';
import { WashedView } from './washed-view';

jest.useFakeTimers();

const layers = () => screen.UNSAFE_queryAllByType(Fade);

it('takes a layer of its own only while its wash fades', () => {
  render(<WashedView wash="#ff0000" />);
  expect(layers()).toHaveLength(0);
  screen.rerender(<WashedView wash={undefined} />);
  expect(layers()).toHaveLength(1);
  act(() => jest.advanceTimersByTime(FADE_MS));
  expect(layers()).toHaveLength(0);
});
