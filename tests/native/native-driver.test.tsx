import type { BridgeStatus } from '@modules/homekit-driver';
import type { AppStateStatus } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DriverError } from '@/lib/home/driver';
import { createNativeDriver } from '@/lib/home/native/native-driver';
import { HOMES_TIMEOUT_MS } from '@/lib/home/native/permission';
import { failure } from './expo-events';
import { DENIED, driverOver, LOADED, LOADING, UNDECIDED } from './fake-bridge';

it('is absent when the module is not in the binary', () => {
  expect(createNativeDriver()).toBeUndefined();
});

describe('connect', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startingAs(status: BridgeStatus) {
    const start = jest.fn(async () => status);
    const rig = driverOver({ start });
    const settled = jest.fn();
    const heard = jest.fn();
    rig.driver.listen(heard);
    return { ...rig, start, settled, heard, connect: () => void rig.driver.connect().then(settled, settled) };
  }

  it('is the first thing to raise the prompt', async () => {
    const { start, connect } = startingAs(LOADED);
    await jest.runAllTimersAsync();
    expect(start).not.toHaveBeenCalled();
    connect();
    expect(start).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['authorized with the homes loaded', LOADED, 'granted'],
    ['determined but not authorized', DENIED, 'denied'],
    ['restricted', { ...UNDECIDED, restricted: true }, 'denied'],
    ['denied after an empty load', { ...DENIED, homesLoaded: true }, 'denied'],
  ])('answers at once when %s', async (_case, status, permission) => {
    await expect(startingAs(status).driver.connect()).resolves.toBe(permission);
  });

  it('waits for the prompt without a deadline, and then for the homes', async () => {
    const { connect, send, settled } = startingAs(UNDECIDED);
    connect();
    await jest.advanceTimersByTimeAsync(HOMES_TIMEOUT_MS * 100);
    send('onHomeKitStatus', LOADING);
    await jest.advanceTimersByTimeAsync(HOMES_TIMEOUT_MS - 1);
    expect(settled).not.toHaveBeenCalled();

    send('onHomeKitStatus', LOADED);
    await jest.advanceTimersByTimeAsync(0);
    expect(settled.mock.calls).toEqual([['granted']]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not take homes that load under the prompt for an answer', async () => {
    const { connect, send, settled } = startingAs(UNDECIDED);
    connect();
    send('onHomeKitStatus', { ...UNDECIDED, homesLoaded: true });
    await jest.runAllTimersAsync();
    expect(settled).not.toHaveBeenCalled();
  });

  it('asks again when the prompt closes with no callback', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const { connect, start, settled } = startingAs(UNDECIDED);
    connect();
    start.mockResolvedValue(DENIED);
    const onAppState: ((state: AppStateStatus) => void) | undefined = addEventListener.mock.lastCall?.[1];
    onAppState?.('active');
    await jest.runAllTimersAsync();
    expect(settled.mock.calls).toEqual([['denied']]);
  });

  it('rejects when the homes never load, and can be called again', async () => {
    const { driver, connect, start, settled, listenerCount } = startingAs(LOADING);
    const listenersBefore = listenerCount('onHomeKitStatus');
    connect();
    await jest.advanceTimersByTimeAsync(HOMES_TIMEOUT_MS);
    expect(settled.mock.calls).toEqual([[expect.any(DriverError)]]);
    expect(listenerCount('onHomeKitStatus')).toBe(listenersBefore);

    start.mockResolvedValue(LOADED);
    await expect(driver.connect()).resolves.toBe('granted');
  });

  it('announces homes that load after it gave up, once', async () => {
    const { connect, send, heard } = startingAs(LOADING);
    connect();
    await jest.advanceTimersByTimeAsync(HOMES_TIMEOUT_MS);
    send('onHomeKitStatus', LOADED);
    send('onHomeKitStatus', LOADED);
    expect(heard.mock.calls).toEqual([[{ type: 'permission', permission: 'granted' }]]);
  });

  it('gives overlapping calls the same answer', async () => {
    const { connect, send, settled } = startingAs(UNDECIDED);
    connect();
    connect();
    send('onHomeKitStatus', DENIED);
    await jest.runAllTimersAsync();
    expect(settled.mock.calls).toEqual([['denied'], ['denied']]);
  });
});

describe('errors', () => {
  it.each([
    [failure('accessoryNotReachable'), 'unreachable'],
    [failure('operationTimedOut'), 'unreachable'],
    [failure('notFound'), 'refused'],
    [failure('NSCocoaErrorDomain:4097', 'The connection was lost (NSCocoaErrorDomain:4097)'), 'refused'],
    [new Error('no code'), 'refused'],
  ])('%s is %s, and keeps its message', async (cause, kind) => {
    const write = driverOver({ write: () => Promise.reject(cause) }).driver.write('id', 1);
    await expect(write).rejects.toBeInstanceOf(DriverError);
    await expect(write).rejects.toMatchObject({ kind, message: cause.message });
  });

  it.each([
    [failure('accessoryNotReachable', 'Not reachable (HMErrorDomain:4)'), 'accessoryNotReachable: Not reachable (HMErrorDomain:4)'],
    [failure('HMErrorDomain:14', 'The accessory is busy'), 'HMErrorDomain:14: The accessory is busy'],
    [{ code: 'notFound', message: 'HomeKit has nothing with the id 7' }, 'notFound: HomeKit has nothing with the id 7'],
  ])('%j is told with its code and its description', async (cause, message) => {
    await expect(driverOver({ read: () => Promise.reject(cause) }).driver.read('id')).rejects.toMatchObject({ message });
  });

  it('a function that an older binary lacks rejects instead of throwing', async () => {
    await expect(driverOver({}).driver.runScene('id')).rejects.toBeInstanceOf(DriverError);
  });
});

it('hands the camera and the snapshot\'s time to the native view', () => {
  const { Picture } = driverOver({}).driver;
  render(<Picture cameraId="porch" takenAt={1000} />);
  screen.rerender(<Picture cameraId="porch" takenAt={2000} />);
  expect(screen.toJSON()).toMatchObject({ type: expect.stringContaining('HomeKitDriver'), props: { cameraId: 'porch', takenAt: 2000 } });
});
