import { range } from 'es-toolkit';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../src/constants/durations';
import { addDays } from '../../src/utils/localDates';
import { toIsoDateTime, toLocalDate, toLocalDateTime } from '../../src/utils/timeZones';
import { buildCat, buildPrefs, buildSession, buildSlot } from '../support/builders';

/** Each date shortly precedes a clock change in its zone, or the end of a month. */
const ZONES_AND_DATES = [
  ['America/New_York', '2027-03-13'],
  ['America/New_York', '2027-11-06'],
  ['Europe/London', '2027-10-30'],
  ['America/Santiago', '2027-09-04'],
  ['Australia/Lord_Howe', '2027-04-02'],
  ['Asia/Kathmandu', '2028-02-28'],
  ['Pacific/Kiritimati', '2027-12-30'],
];

// Few distinct times make it likely that slots coincide with each other and with quiet hours.
const TIMES = [
  '00:00',
  '00:05',
  '01:30',
  '01:45',
  '02:30',
  '07:00',
  '07:05',
  '07:30',
  '12:00',
  '18:00',
  '18:10',
  '21:30',
  '23:59',
];

const trueBiasedArbitrary = fc.constantFrom(true, true, true, false);

const slotArbitrary = fc.record({
  time: fc.constantFrom(...TIMES),
  weekdays: fc.subarray(range(7), { minLength: 1 }),
  enabled: trueBiasedArbitrary,
  snoozeDelayMin: fc.option(fc.integer({ min: -10, max: 30 }), { freq: 2 }),
});

const catArbitrary = fc.record({
  isActive: trueBiasedArbitrary,
  prefs: fc.record({ earlyNudge: fc.boolean(), earlyLeadMin: fc.constantFrom(5, 10, 15) }),
  slots: fc.array(slotArbitrary, { minLength: 1, maxLength: 5 }),
  sessionAgeMin: fc.integer({ min: 0, max: 90 }),
});

function buildHome({
  zoneAndDate: [timeZone, date],
  minuteOffset,
  cats,
  quietHours: [quietStart, quietEnd],
  pauseDayCount,
  switches,
}) {
  const now = Date.parse(date) + minuteOffset * MINUTE_MS;
  const today = toLocalDate(now, timeZone);
  const addMinutesToNow = minutes => toIsoDateTime(now + minutes * MINUTE_MS);
  const pausedUntil = pauseDayCount === 0 ? null : addDays(today, pauseDayCount);
  const settings = { ...switches, quietStart, quietEnd, pausedUntil };
  const records = { cats: [], prefs: [], sessions: [], slots: [], snoozes: [], settings };

  cats.forEach(({ isActive, prefs, slots, sessionAgeMin }, catIndex) => {
    const catId = `cat${catIndex}`;
    const startAt = addMinutesToNow(-sessionAgeMin);
    records.cats.push(buildCat(catId, { archived: !isActive }));
    records.prefs.push(buildPrefs({ catId, ...prefs }));
    records.sessions.push(buildSession(toLocalDateTime(startAt, timeZone), { catId, startAt }));
    slots.forEach(({ time, snoozeDelayMin, ...fields }, slotIndex) => {
      const slotId = `${catId}-${slotIndex}`;
      records.slots.push(buildSlot(time, { id: slotId, catId, kind: 'custom', ...fields }));
      if (snoozeDelayMin !== null) {
        const fireAt = addMinutesToNow(snoozeDelayMin);
        records.snoozes.push({ catId, slotId, playtimeAt: addMinutesToNow(-30), fireAt });
      }
    });
  });
  return { records, deviceTime: { now, today, timeZone, is24Hour: true } };
}

/** Generates `{ records, deviceTime }`: up to five cats with schedules, snoozes and settings. */
export const homeArbitrary = fc
  .record({
    zoneAndDate: fc.constantFrom(...ZONES_AND_DATES),
    minuteOffset: fc.noBias(fc.nat((2 * DAY_MS) / MINUTE_MS)),
    cats: fc.array(catArbitrary, { minLength: 1, maxLength: 5 }),
    quietHours: fc.shuffledSubarray(TIMES, { minLength: 2, maxLength: 2 }),
    pauseDayCount: fc.constantFrom(0, 0, 0, 1, 30),
    switches: fc.record({
      quietEnabled: fc.boolean(),
      combineReminders: fc.boolean(),
      skipAfterRecentPlay: trueBiasedArbitrary,
    }),
  })
  .map(buildHome);
