import {
  emitBackgroundEvent,
  emitForegroundEvent,
  EVENT_TYPES,
  fireTrigger,
  flushPromises,
  notifeeModule,
  notifeeState,
} from '../../../test/nativeModules/notifee';
import { describeOnPlatform } from '../../../test/nativeModules/platforms';
import { buildReminder, SAMPLE_CONTENT } from '../../../test/nativeModules/reminderNotifications';
import { createNotificationScheduler } from '../notificationScheduler';

async function launchApp() {
  const handlers = { onAction: jest.fn(async () => {}), onDelivery: jest.fn(async () => {}) };
  const scheduler = createNotificationScheduler();
  scheduler.onAction(handlers.onAction);
  scheduler.onDelivery(handlers.onDelivery);
  await flushPromises();
  return handlers;
}

/** Returns the native payload of a reminder that an earlier launch scheduled. */
async function displayReminder(reminder = buildReminder()) {
  await createNotificationScheduler().schedule(reminder);
  return fireTrigger(reminder.id);
}

async function displaySample() {
  await createNotificationScheduler().displayNotification(SAMPLE_CONTENT);
  return notifeeState.displayed.get(SAMPLE_CONTENT.id).notification;
}

function buildPressEvent(notification, pressId) {
  return {
    type: pressId === 'default' ? EVENT_TYPES.press : EVENT_TYPES.actionPress,
    detail: { notification, pressAction: { id: pressId } },
  };
}

describe.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('in the %s', (_appState, emitEvent) => {
  it.each([
    ['default', 'log'],
    ['log', 'log'],
    ['snooze', 'snooze'],
    ['quickLog', 'quickLog'],
  ])('reports the press %s as the action %s', async (pressId, actionId) => {
    const reminder = buildReminder();
    const payload = await displayReminder(reminder);
    const { onAction } = await launchApp();

    await emitEvent(buildPressEvent(payload, pressId));

    expect(onAction.mock.calls).toEqual([[{ actionId, notification: reminder }]]);
  });

  it('reports the delivery of a reminder', async () => {
    const notification = await displayReminder();
    const { onDelivery } = await launchApp();

    await emitEvent({ type: EVENT_TYPES.delivered, detail: { notification } });

    expect(onDelivery).toHaveBeenCalledTimes(1);
  });

  it.each(['created', 'dismissed'])('ignores a %s event', async eventName => {
    const notification = await displayReminder();
    const { onAction, onDelivery } = await launchApp();

    await emitEvent({ type: EVENT_TYPES[eventName], detail: { notification } });

    expect(onAction).not.toHaveBeenCalled();
    expect(onDelivery).not.toHaveBeenCalled();
  });

  it('ignores a press on a notification that is not a reminder', async () => {
    const payload = await displaySample();
    const { onAction } = await launchApp();

    await emitEvent(buildPressEvent(payload, 'default'));

    expect(onAction).not.toHaveBeenCalled();
  });

  it('ignores the delivery of a notification that is not a reminder', async () => {
    const notification = await displaySample();
    const { onDelivery } = await launchApp();

    await emitEvent({ type: EVENT_TYPES.delivered, detail: { notification } });

    expect(onDelivery).not.toHaveBeenCalled();
  });

  it('reports a press on each of two snoozes that share an id', async () => {
    const firstPayload = await displayReminder(
      buildReminder({ type: 'snooze', fireAt: '2027-03-01T23:15:00.000Z' }),
    );
    const secondPayload = await displayReminder(
      buildReminder({ type: 'snooze', fireAt: '2027-03-01T23:30:00.000Z' }),
    );
    const { onAction } = await launchApp();

    await emitEvent(buildPressEvent(firstPayload, 'snooze'));
    await emitEvent(buildPressEvent(secondPayload, 'snooze'));

    expect(onAction).toHaveBeenCalledTimes(2);
  });
});

describe('on a cold start', () => {
  it.each(['default', 'log'])('reports the press %s although its event is lost', async pressId => {
    const { detail } = buildPressEvent(await displayReminder(), pressId);
    notifeeModule.getInitialNotification.mockResolvedValue(detail);

    const { onAction } = await launchApp();

    expect(onAction.mock.calls).toEqual([[{ actionId: 'log', notification: buildReminder() }]]);
  });

  it('reports a press once when its event follows the initial notification', async () => {
    const event = buildPressEvent(await displayReminder(), 'default');
    notifeeModule.getInitialNotification.mockResolvedValue(event.detail);
    const { onAction } = await launchApp();

    await emitForegroundEvent(event);

    expect(onAction).toHaveBeenCalledTimes(1);
  });

  it('reports a press once when its event precedes the initial notification', async () => {
    const event = buildPressEvent(await displayReminder(), 'default');
    notifeeModule.getInitialNotification.mockImplementation(async () => {
      await emitBackgroundEvent(event);
      return event.detail;
    });

    const { onAction } = await launchApp();
    await flushPromises();

    expect(onAction).toHaveBeenCalledTimes(1);
  });

  it.each(['snooze', 'quickLog'])('ignores %s as the initial notification', async pressId => {
    const { detail } = buildPressEvent(await displayReminder(), pressId);
    notifeeModule.getInitialNotification.mockResolvedValue(detail);

    const { onAction } = await launchApp();

    expect(onAction).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  it("ignores an old press that is repeated from the activity's intent", async () => {
    const notification = await displayReminder();
    notifeeModule.getInitialNotification.mockResolvedValue({ notification });

    const { onAction } = await launchApp();

    expect(onAction).not.toHaveBeenCalled();
  });

  it.each([
    ['onAction', notification => buildPressEvent(notification, 'snooze')],
    ['onDelivery', notification => ({ type: EVENT_TYPES.delivered, detail: { notification } })],
  ])('keeps the headless task alive while the %s handler runs', async (handlerName, buildEvent) => {
    const event = buildEvent(await displayReminder());
    const handlers = await launchApp();
    handlers[handlerName].mockReturnValue(new Promise(() => {}));
    const onTaskEnd = jest.fn();

    emitBackgroundEvent(event).then(onTaskEnd);
    await flushPromises();

    expect(onTaskEnd).not.toHaveBeenCalled();
  });
});
