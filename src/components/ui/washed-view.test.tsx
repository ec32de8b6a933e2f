import { render, screen } from '@testing-library/react-native';
import { Fade } from './fade';
import { WashedView } from './washed-view';

jest.useFakeTimers();

it.each([['the same', 'lamp', 1], ['another', 'socket', 0]])('when its wash goes while it shows %s tile (%s), it fades %i layers', (_, next, layers) => {
  render(<WashedView testID="lamp" wash="#ff0000" />);
  screen.rerender(<WashedView testID={next} wash={undefined} />);
  expect(screen.UNSAFE_queryAllByType(Fade)).toHaveLength(layers);
});
