import { Platform } from 'react-native';
import { waitForSheetDismissal } from './waitForSheetDismissal';

it('waits for the closing animation on iOS only', async () => {
  jest.useFakeTimers();
  const onResolved = jest.fn();

  waitForSheetDismissal().then(onResolved);
  await jest.advanceTimersByTimeAsync(500);

  expect(onResolved).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});
