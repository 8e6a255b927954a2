import { act, render, screen } from '@testing-library/react-native';
import { setUpTests as setUpAnimations } from 'react-native-reanimated';
import { FakeDateTimeInput } from '../../dev/fakes/FakeDateTimeInput';
import { createApp } from '../../src/createApp';
import { toInstant } from './builders';
import { createTestServices } from './createTestServices';

setUpAnimations();

// Animations and toasts use timers. The app's own time comes from the fake clock service.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs `action`, then lets every command and render that follows from it finish. */
export async function runAndSettle(action) {
  await act(async () => {
    await action();
  });
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Starts and renders the whole app on existing `services`. */
export async function renderApp(services) {
  const { Root } = createApp({ ...services, DateTimeInput: FakeDateTimeInput });
  render(<Root />);
  await runAndSettle(() => {});
}

/** Starts the whole app on a new fake phone. Takes the options of `createTestServices`. */
export async function launchApp(options = {}) {
  const services = await createTestServices(options);
  await renderApp(services);
  return services;
}

export function stopApp(services) {
  screen.unmount();
  services.stopProcess();
}

export async function restartApp(services) {
  stopApp(services);
  await renderApp(services);
}

export const resumeApp = services => runAndSettle(services.device.resume);

/** Sets the clock to `localTime` and delivers the notifications that are due. */
export const advanceClock = (services, localTime) =>
  runAndSettle(() => services.advanceTo(toInstant(localTime)));

/** Presses `actionId` on the most recently delivered notification. */
export function pressNotificationAction({ notifications }, actionId) {
  return runAndSettle(() =>
    notifications.pressAction(notifications.listDelivered().at(-1).id, actionId),
  );
}
