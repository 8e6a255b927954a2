import { setAppState } from '../../test/nativeModules/appState';
import { bootSplashModule } from '../../test/nativeModules/bootSplash';
import { localizeModule } from '../../test/nativeModules/localize';
import { device } from './device';

it('returns the new time zone after a change', () => {
  device.getTimeZone();

  localizeModule.getTimeZone.mockReturnValue('Europe/London');

  expect(device.getTimeZone()).toBe('Europe/London');
});

it('returns the new 24-hour setting after a change', () => {
  device.uses24HourClock();

  localizeModule.uses24HourClock.mockReturnValue(true);

  expect(device.uses24HourClock()).toBe(true);
});

it('calls a resume listener once per return to the foreground', () => {
  const listener = jest.fn();
  device.onResume(listener);

  setAppState('inactive');
  setAppState('background');
  setAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not call a resume listener after it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = device.onResume(listener);

  unsubscribe();
  setAppState('active');

  expect(listener).not.toHaveBeenCalled();
});

it('fades the launch screen out', async () => {
  await device.hideLaunchScreen();

  expect(bootSplashModule.hide).toHaveBeenCalledWith(true);
});
