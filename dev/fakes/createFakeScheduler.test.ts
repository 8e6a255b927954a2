import { range } from 'es-toolkit';
import { createFakeServices } from './createFakeServices';

const getFireTime = minute => new Date(Date.UTC(2027, 2, 1, 8, minute)).toISOString();
const listIds = notifications => notifications.map(({ id }) => id);

function buildReminder(id, minute, type = 'main') {
  return { id, type, fireAt: getFireTime(minute) };
}

async function createServicesWith(...reminders) {
  const services = createFakeServices({ time: getFireTime(0) });
  services.notifications.setPermission('granted');
  await Promise.all(reminders.map(services.notifications.schedule));
  return services;
}

it('drops the farthest notification when 65 are pending', async () => {
  const reminders = range(64).map(index => buildReminder(`near-${index}`, index + 1));

  const { notifications } = await createServicesWith(buildReminder('far', 100), ...reminders);

  expect(await notifications.listPending()).toEqual(reminders);
});

it('replaces a pending notification that has the same id', async () => {
  const { notifications } = await createServicesWith(buildReminder('a', 5), buildReminder('a', 9));

  expect(await notifications.listPending()).toEqual([buildReminder('a', 9)]);
});

it('displays only the due notifications, in fire order', async () => {
  const reminders = [buildReminder('c', 11), buildReminder('b', 10), buildReminder('a', 5)];
  const { notifications, advanceTo } = await createServicesWith(...reminders);

  await advanceTo(getFireTime(10));

  expect(listIds(await notifications.listDisplayed())).toEqual(['a', 'b']);
});

it('displays nothing without permission', async () => {
  const { notifications, advanceTo } = await createServicesWith(buildReminder('a', 5));
  notifications.setPermission('denied');

  await advanceTo(getFireTime(5));

  expect(notifications.listDelivered()).toEqual([]);
});

it('does not prompt again after a refusal', async () => {
  const { notifications } = createFakeServices();
  notifications.setPromptResult('denied');
  await notifications.requestPermission();
  notifications.setPromptResult('granted');

  expect(await notifications.requestPermission()).toBe('denied');
});

it('rejects an action that the notification does not offer', async () => {
  const { notifications, advanceTo } = await createServicesWith(buildReminder('a', 5, 'early'));
  await advanceTo(getFireTime(5));

  await expect(notifications.pressAction('a', 'snooze')).rejects.toThrow('does not offer');
});

it('passes a press after stopProcess to the next handler only', async () => {
  const { notifications, advanceTo, stopProcess } = await createServicesWith(buildReminder('a', 5));
  const previousHandler = jest.fn();
  notifications.onAction(previousHandler);
  stopProcess();
  await advanceTo(getFireTime(5));

  await notifications.pressAction('a', 'log');
  const action = await new Promise(notifications.onAction);

  expect(action).toEqual({ actionId: 'log', notification: buildReminder('a', 5) });
  expect(previousHandler).not.toHaveBeenCalled();
});
