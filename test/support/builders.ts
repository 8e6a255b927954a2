import { buildAppData } from '../../dev/fixtures/buildAppData';
import { toIsoDateTime, toLocalDateTime, toTimestamp } from '../../src/utils/timeZones';

// Tests write times as wall-clock values in this zone, such as '2027-03-01T18:00'.
export const TIME_ZONE = 'America/New_York';

/** A Monday. */
export const DEFAULT_TIME = '2027-03-01T12:00';

export const toInstant = (localTime, timeZone = TIME_ZONE) =>
  toIsoDateTime(toTimestamp(localTime, timeZone));

export const listFireTimes = notifications =>
  notifications.map(({ fireAt }) => toLocalDateTime(fireAt, TIME_ZONE));

export function buildDeviceTime(localTime = DEFAULT_TIME, timeZone = TIME_ZONE) {
  return {
    now: toTimestamp(localTime, timeZone),
    today: localTime.slice(0, 10),
    timeZone,
    is24Hour: true,
  };
}

/** The cat's id is its name in lower case. */
export function buildCat(name = 'Miso', fields = {}) {
  return {
    id: name.toLowerCase(),
    name,
    coat: 'tortie',
    energy: 'Chaos',
    photoUri: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    archived: false,
    ...fields,
  };
}

export const TWO_CATS = [buildCat('Miso'), buildCat('Otto')];

/** Returns an enabled, daily slot whose id is `<catId>-<kind>`. */
export function buildSlot(time, { catId = 'miso', kind = 'afterWork', ...fields } = {}) {
  return {
    id: `${catId}-${kind}`,
    catId,
    kind,
    time,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    enabled: true,
    ...fields,
  };
}

export function buildPrefs(fields = {}) {
  return { catId: 'miso', sound: 'chirp', earlyNudge: false, earlyLeadMin: 10, ...fields };
}

/** Returns a session whose id is `<catId>-<localStartAt>`. */
export function buildSession(localStartAt, { catId = 'miso', ...fields } = {}) {
  const startAt = toInstant(localStartAt);
  return {
    id: `${catId}-${localStartAt}`,
    catId,
    startAt,
    localStartAt,
    durationMin: 10,
    toy: 'wand',
    mood: 'happy',
    photoUri: null,
    note: '',
    fromReminderSlotId: null,
    createdAt: startAt,
    updatedAt: startAt,
    ...fields,
  };
}

/** Returns the validated values of a session form. */
export function buildSessionInput(localStartAt, fields = {}) {
  return {
    catIds: ['miso'],
    startAt: toInstant(localStartAt),
    localStartAt,
    durationMin: 10,
    toy: 'wand',
    mood: 'happy',
    note: '',
    ...fields,
  };
}

/** Returns the data of an owner who has completed onboarding. `cats` defaults to Miso. */
export function buildData(records = {}) {
  return buildAppData({ cats: [buildCat()], ...records }, TIME_ZONE);
}
