import { act, renderHook } from '@testing-library/react-native';
import { useMinute } from './minute';

const shownTime = ({ result }) => new Date(result.current.now).toISOString().slice(11, 16);

it('keeps one timer while any clock shows, none otherwise, and is right when the next one appears', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T10:05:30Z'), doNotFake: ['queueMicrotask', 'setImmediate', 'nextTick'] });
  expect(jest.getTimerCount()).toBe(0);
  const clocks = [await renderHook(useMinute), await renderHook(useMinute)];
  expect(jest.getTimerCount()).toBe(1);
  await act(() => jest.advanceTimersByTime(30_000));
  expect(clocks.map(shownTime)).toEqual(['10:06', '10:06']);

  for (const clock of clocks)
    await clock.unmount();
  expect(jest.getTimerCount()).toBe(0);
  jest.advanceTimersByTime(3_600_000);
  expect(shownTime(await renderHook(useMinute))).toBe('11:06');
});
