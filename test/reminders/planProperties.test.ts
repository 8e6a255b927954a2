import { sortBy, uniq, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { findNextReminder } from '../../src/domain/reminders/nextReminder';
import { listNotificationPlaytimes } from '../../src/domain/reminders/notificationContent';
import { buildNotificationPlan } from '../../src/domain/reminders/notificationPlan';
import { listUpcomingPlaytimes } from '../../src/domain/reminders/playtimes';
import { isInQuietHours } from '../../src/domain/reminders/quietHours';
import { selectNextReminder } from '../../src/redux/selectors/reminders';
import { toIsoDateTime } from '../../src/utils/timeZones';
import { buildData } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { launchStore } from '../support/launchStore';
import { homeArbitrary } from './homeArbitrary';

const SEED = 20270301;

function checkPlans(assertPlan) {
  const property = fc.property(homeArbitrary, ({ records, deviceTime }) => {
    const data = buildData(records);
    assertPlan(buildNotificationPlan(data, deviceTime), data, deviceTime);
  });
  fc.assert(property, { seed: SEED, numRuns: 60 });
}

/** Reads the wall clock from `Intl`, independently of the app's zone conversion. */
function isQuietAt(instant, settings, timeZone) {
  const time = new Date(instant).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  return settings.quietEnabled && isInQuietHours(time, settings);
}

const filterByType = (plan, ...types) => plan.filter(({ type }) => types.includes(type));
const listCatIds = plan => uniq(plan.flatMap(({ targets }) => targets.map(({ catId }) => catId)));

describe('the plan of any home', () => {
  it('has at most 64 notifications', () => {
    checkPlans(plan => expect(plan.length).toBeLessThanOrEqual(64));
  });

  it('is sorted nearest first', () => {
    checkPlans(plan => expect(plan).toEqual(sortBy(plan, ['fireAt'])));
  });

  it('drops only the farthest playtimes, and only at the cap', () => {
    checkPlans((plan, data, deviceTime) => {
      const planned = filterByType(plan, 'main').flatMap(listNotificationPlaytimes);
      const upcoming = listUpcomingPlaytimes(data, deviceTime, () => false);

      expect(planned).toEqual(plan.length < 64 ? upcoming : upcoming.slice(0, planned.length));
    });
  });

  it('has unique ids', () => {
    checkPlans(plan => expect(uniqBy(plan, ({ id }) => id)).toHaveLength(plan.length));
  });

  it('has nothing in the past', () => {
    checkPlans((plan, _, { now }) => {
      expect(plan.filter(({ fireAt }) => Date.parse(fireAt) <= now)).toEqual([]);
    });
  });

  it('has nothing in quiet hours', () => {
    checkPlans((plan, { settings }, { timeZone }) => {
      expect(plan.filter(({ fireAt }) => isQuietAt(fireAt, settings, timeZone))).toEqual([]);
    });
  });

  it('has no nudge without its reminder', () => {
    checkPlans(plan => {
      const nudged = filterByType(plan, 'early').flatMap(listNotificationPlaytimes);
      const reminded = filterByType(plan, 'main').flatMap(listNotificationPlaytimes);

      expect(reminded).toEqual(expect.arrayContaining(nudged));
    });
  });

  it('has every future snooze of an enabled slot and an active cat', () => {
    checkPlans((plan, { snoozes, slots, cats }, { now }) => {
      const expectedSnoozes = snoozes
        .filter(({ fireAt }) => Date.parse(fireAt) > now)
        .filter(({ slotId }) => slots.find(({ id }) => id === slotId).enabled)
        .filter(({ catId }) => !cats.find(({ id }) => id === catId).archived);
      const targets = filterByType(plan, 'snooze').flatMap(snooze => snooze.targets);
      const listSlotIds = items => items.map(({ slotId }) => slotId).sort();

      expect(listSlotIds(targets)).toEqual(listSlotIds(expectedSnoozes));
    });
  });
});

describe('the countdown of any home', () => {
  it('is absent only when nothing is planned', () => {
    checkPlans((plan, data, deviceTime) => {
      expect(findNextReminder(data, deviceTime, null) === null).toBe(plan.length === 0);
    });
  });

  it('ends at the first planned reminder or snooze of the selected cat', () => {
    checkPlans((plan, data, deviceTime) => {
      const reminders = filterByType(plan, 'main', 'snooze');
      for (const catId of listCatIds(reminders)) {
        const { fireAt } = reminders.find(reminder => listCatIds([reminder]).includes(catId));

        expect(findNextReminder(data, deviceTime, catId).fireAt).toBe(fireAt);
      }
    });
  });

  it('names the time and the cats of each of the next five deliveries', async () => {
    const property = fc.asyncProperty(homeArbitrary, async ({ records, deviceTime }) => {
      const services = await createTestServices(records);
      services.clock.setTime(toIsoDateTime(deviceTime.now));
      services.device.setTimeZone(deviceTime.timeZone);
      const store = await launchStore(services);

      for (let deliveryIndex = 0; deliveryIndex < 5; deliveryIndex += 1) {
        const countdown = selectNextReminder(store.getState(), null);
        fc.pre(countdown !== null);
        services.notifications.updateState({ delivered: [] });

        await services.advanceTo(countdown.fireAt);

        const delivered = filterByType(services.notifications.listDelivered(), 'main', 'snooze');
        expect(uniq(delivered.map(({ fireAt }) => fireAt))).toEqual([countdown.fireAt]);
        expect(new Set(listCatIds(delivered))).toEqual(new Set(countdown.catIds));
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: 20 });
  });
});
