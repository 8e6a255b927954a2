import { setAppState } from '../../test/nativeModules/appState';
import { clock } from './clock';

const listener = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
});

afterEach(() => {
  jest.useRealTimers();
});

it('returns the system time', () => {
  const expectedTime = Date.parse('2027-03-01T12:00:00.000Z');
  jest.setSystemTime(expectedTime);

  expect(clock.getTime()).toBe(expectedTime);
});

it('ticks every second in the foreground', () => {
  clock.onTick(listener);

  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(3);
});

it('stops its timer in the background', () => {
  clock.onTick(listener);

  setAppState('background');

  expect(jest.getTimerCount()).toBe(0);
});

it('starts no timer when it is subscribed to in the background', () => {
  setAppState('background');

  clock.onTick(listener);

  expect(jest.getTimerCount()).toBe(0);
});

it('ticks immediately on resume', () => {
  clock.onTick(listener);
  setAppState('background');

  setAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each(['background', 'inactive'])('runs one timer after a return from %s', appState => {
  clock.onTick(listener);
  setAppState(appState);

  setAppState('active');

  expect(jest.getTimerCount()).toBe(1);
});

it('does not tick after the listener is unsubscribed', () => {
  const unsubscribe = clock.onTick(listener);

  unsubscribe();
  setAppState('active');
  jest.advanceTimersByTime(3000);

  expect(listener).not.toHaveBeenCalled();
});
