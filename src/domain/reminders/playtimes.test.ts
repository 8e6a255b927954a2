import {
  buildCat,
  buildData,
  buildDeviceTime,
  buildSession,
  buildSlot,
  TIME_ZONE,
} from '../../../test/support/builders';
import { toLocalDateTime } from '../../utils/timeZones';
import { createTimer } from '../playTimer';
import { listPlaytimesOn, listUpcomingPlaytimes } from './playtimes';

/** `records.slots` defaults to a daily 18:00 slot. */
function listUpcomingTimes(records, time = '2027-03-01T17:45') {
  const data = buildData({ slots: [buildSlot('18:00')], ...records });
  return listUpcomingPlaytimes(data, buildDeviceTime(time), () => false).map(({ playtimeAt }) =>
    toLocalDateTime(playtimeAt, TIME_ZONE),
  );
}

describe('listUpcomingPlaytimes', () => {
  it.each([
    ['2027-03-01T17:59', '2027-03-01T18:00', '2027-03-14T18:00'],
    ['2027-03-01T18:00', '2027-03-02T18:00', '2027-03-15T18:00'],
  ])('at %s covers the 14 days from %s to %s', (time, firstTime, lastTime) => {
    const times = listUpcomingTimes({}, time);

    expect([times.length, times[0], times.at(-1)]).toEqual([14, firstTime, lastTime]);
  });

  it('treats weekday 0 as Sunday', () => {
    const slots = [buildSlot('09:00', { weekdays: [0] })];

    expect(listUpcomingTimes({ slots })).toEqual(['2027-03-07T09:00', '2027-03-14T09:00']);
  });

  it('lists two slots of one cat at the same time once', () => {
    const slots = [buildSlot('18:00'), buildSlot('18:00', { kind: 'custom' })];

    expect(listUpcomingTimes({ slots })).toHaveLength(14);
  });

  it.each([
    ['a disabled slot', { slots: [buildSlot('18:00', { enabled: false })] }],
    ['an archived cat', { cats: [buildCat('Miso', { archived: true })] }],
  ])('lists nothing for %s', (_, records) => {
    expect(listUpcomingTimes(records)).toEqual([]);
  });

  describe('with a pause', () => {
    it('covers the 14 days from pausedUntil', () => {
      const times = listUpcomingTimes({ settings: { pausedUntil: '2027-04-01' } });

      expect([times[0], times.at(-1)]).toEqual(['2027-04-01T18:00', '2027-04-14T18:00']);
    });

    it('ignores a pause that has ended', () => {
      expect(listUpcomingTimes({ settings: { pausedUntil: '2027-02-20' } })).toHaveLength(14);
    });
  });

  describe('after recent play', () => {
    it('skips a playtime for which the timer was started in the hour before', () => {
      const timer = createTimer(['miso'], 'wand', buildDeviceTime('2027-03-01T17:40').now);

      expect(listUpcomingTimes({ timer })[0]).toBe('2027-03-02T18:00');
    });

    it.each([
      ['exactly an hour before', buildSession('2027-03-01T17:00')],
      [
        'logged from its own nudge',
        buildSession('2027-03-01T17:45', { fromReminderSlotId: 'miso-afterWork' }),
      ],
    ])('skips one playtime for a session %s', (_, session) => {
      expect(listUpcomingTimes({ sessions: [session] })[0]).toBe('2027-03-02T18:00');
    });

    it.each([
      ['61 minutes before', buildSession('2027-03-01T16:59', { durationMin: 40 })],
      ['of another cat', buildSession('2027-03-01T17:30', { catId: 'otto' })],
      [
        'logged from another slot',
        buildSession('2027-03-01T17:30', { fromReminderSlotId: 'miso-custom' }),
      ],
      ['dated tomorrow by a wrong clock', buildSession('2027-03-02T09:00')],
    ])('keeps the playtime for a session %s', (_, session) => {
      expect(listUpcomingTimes({ sessions: [session] })[0]).toBe('2027-03-01T18:00');
    });

    it('skips a playtime after midnight for a session in the previous month', () => {
      const records = { slots: [buildSlot('00:15')], sessions: [buildSession('2027-02-28T23:30')] };

      expect(listUpcomingTimes(records, '2027-03-01T00:05')[0]).toBe('2027-03-02T00:15');
    });
  });
});

describe('listPlaytimesOn', () => {
  const listInstants = (time, date, timeZone) =>
    listPlaytimesOn(buildData({ slots: [buildSlot(time)] }), date, timeZone).map(
      ({ playtimeAt }) => new Date(playtimeAt),
    );

  it.each([
    ['02:30', '2027-03-14', 'America/New_York', '2027-03-14T03:30-04:00'],
    ['02:15', '2027-10-03', 'Australia/Lord_Howe', '2027-10-03T02:45+11:00'],
    ['00:30', '2027-09-05', 'America/Santiago', '2027-09-05T01:30-03:00'],
  ])('moves the skipped time %s on %s in %s later by the gap', (time, date, timeZone, expected) => {
    expect(listInstants(time, date, timeZone)).toEqual([new Date(expected)]);
  });

  it.each([
    ['01:30', '2027-11-07', 'America/New_York', '2027-11-07T01:30-04:00'],
    ['01:30', '2027-10-31', 'Europe/London', '2027-10-31T01:30+01:00'],
    ['02:30', '2027-04-04', 'Australia/Sydney', '2027-04-04T02:30+11:00'],
  ])(
    'lists only the first occurrence of the repeated time %s on %s in %s',
    (time, date, timeZone, expected) => {
      expect(listInstants(time, date, timeZone)).toEqual([new Date(expected)]);
    },
  );
});
