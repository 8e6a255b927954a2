import { ALARM_TYPES, notifeeState } from '../../../test/nativeModules/notifee';
import { describeOnPlatform } from '../../../test/nativeModules/platforms';
import { buildReminder } from '../../../test/nativeModules/reminderNotifications';
import { createNotificationScheduler } from '../notificationScheduler';

const NOW = Date.parse('2027-03-01T12:00:00.100Z');

const scheduler = createNotificationScheduler();

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

async function scheduleTrigger(overrides) {
  const reminder = buildReminder(overrides);
  await scheduler.schedule(reminder);
  return notifeeState.pending.get(reminder.id).trigger;
}

it('fires once, at fireAt', async () => {
  const fireAt = '2027-03-02T12:30:00.000Z';

  const trigger = await scheduleTrigger({ fireAt });

  expect(trigger).toMatchObject({ timestamp: Date.parse(fireAt), repeatFrequency: -1 });
});

it.each([
  ['has just passed', '2027-03-01T12:00:00.000Z'],
  ['is later in the current second', '2027-03-01T12:00:00.900Z'],
])('fires in five seconds when fireAt %s', async (_description, fireAt) => {
  const trigger = await scheduleTrigger({ fireAt });

  expect(trigger.timestamp).toBe(NOW + 5000);
});

describeOnPlatform('android', () => {
  it('sets an exact idle-capable alarm when exact alarms are allowed', async () => {
    const trigger = await scheduleTrigger();

    expect(trigger.alarmManager).toEqual({ type: ALARM_TYPES.exactWhileIdle });
  });

  it('sets an inexact idle-capable alarm when exact alarms are not allowed', async () => {
    notifeeState.exactAlarmsAllowed = false;

    const trigger = await scheduleTrigger();

    expect(trigger.alarmManager).toEqual({ type: ALARM_TYPES.inexactWhileIdle });
  });

  it('reads the exact alarm permission again for the next rebuild', async () => {
    notifeeState.exactAlarmsAllowed = false;
    await scheduleTrigger();
    notifeeState.exactAlarmsAllowed = true;

    const trigger = await scheduleTrigger();

    expect(trigger.alarmManager).toEqual({ type: ALARM_TYPES.exactWhileIdle });
  });
});
