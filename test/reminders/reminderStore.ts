import { saveSchedule } from '../../src/redux/thunks/cats';
import { logSessions } from '../../src/redux/thunks/sessions';
import {
  buildPrefs,
  buildSessionInput,
  buildSlot,
  listFireTimes,
  toInstant,
  TWO_CATS,
} from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { launchStore } from '../support/launchStore';

/** Miso and Otto, each with a daily 18:00 slot. */
export const TWO_CAT_RECORDS = {
  cats: TWO_CATS,
  slots: [buildSlot('18:00'), buildSlot('18:00', { catId: 'otto' })],
};

/** Starts a store with no UI at noon on 1 March. `records.slots` defaults to a daily 18:00 slot. */
export async function launchReminderStore(records = {}) {
  const services = await createTestServices({ slots: [buildSlot('18:00')], ...records });
  return { services, notifications: services.notifications, store: await launchStore(services) };
}

/** Like `launchReminderStore`, then advances to 18:00. `reminder` is the first one delivered. */
export async function launchAtReminder(records = {}) {
  const { services, notifications, store } = await launchReminderStore(records);
  await services.advanceTo(toInstant('2027-03-01T18:00'));
  return { services, notifications, store, reminder: notifications.listDelivered()[0] };
}

export const listPendingTimes = async notifications =>
  listFireTimes(await notifications.listPending());

export const listPendingOfType = async (notifications, type) =>
  (await notifications.listPending()).filter(notification => notification.type === type);

/** Returns a thunk that logs a session of Miso, as the form does when it is opened from Today. */
export function logSessionAt(localStartAt) {
  return logSessions(buildSessionInput(localStartAt), null);
}

/** Returns a thunk that replaces the slots of Miso. */
export const saveSlots = slots => saveSchedule({ slots, prefs: buildPrefs() });
