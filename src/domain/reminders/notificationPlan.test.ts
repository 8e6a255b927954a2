import {
  buildCat,
  buildData,
  buildDeviceTime,
  buildPrefs,
  buildSession,
  buildSlot,
  listFireTimes,
  toInstant,
} from '../../../test/support/builders';
import { buildNotificationPlan } from './notificationPlan';

/** `records.slots` defaults to a daily 18:00 slot. */
const buildPlan = (records, deviceTime = buildDeviceTime('2027-03-01T12:00')) =>
  buildNotificationPlan(buildData({ slots: [buildSlot('18:00')], ...records }), deviceTime);

const CATS = [buildCat('Miso'), buildCat('Otto'), buildCat('Fig')];

/** Three cats on the three presets with nudges: 18 notifications a day. */
const FULL_SCHEDULES = {
  cats: CATS,
  slots: CATS.flatMap(({ id: catId }) => [
    buildSlot('07:30', { catId, kind: 'morning' }),
    buildSlot('18:00', { catId }),
    buildSlot('21:30', { catId, kind: 'preBed' }),
  ]),
  prefs: CATS.map(({ id: catId }) => buildPrefs({ catId, earlyNudge: true })),
};

describe('nudges', () => {
  const prefs = [buildPrefs({ earlyNudge: true, earlyLeadMin: 15 })];

  it('precede their reminder by the lead time, also across midnight', () => {
    const plan = buildPlan({ prefs, slots: [buildSlot('00:05', { weekdays: [2] })] });

    expect(listFireTimes(plan.slice(0, 2))).toEqual(['2027-03-01T23:50', '2027-03-02T00:05']);
  });

  it('are dropped at their fire time', () => {
    const [nearest] = buildPlan({ prefs }, buildDeviceTime('2027-03-01T17:45'));

    expect(nearest).toMatchObject({ type: 'main', fireAt: toInstant('2027-03-01T18:00') });
  });

  it('are dropped in quiet hours although their reminder is outside them', () => {
    const plan = buildPlan({ prefs, settings: { quietEnabled: true, quietEnd: '18:00' } });

    expect(plan.map(({ type }) => type)).toEqual(Array(14).fill('main'));
  });

  it('are dropped with a reminder that quiet hours suppress', () => {
    expect(buildPlan({ prefs, settings: { quietEnabled: true, quietStart: '18:00' } })).toEqual([]);
  });
});

describe('the cap', () => {
  it('keeps the nearest 64 notifications', () => {
    const plan = buildPlan(FULL_SCHEDULES);

    expect(plan).toHaveLength(64);
    expect(plan.at(-1).fireAt).toBe(toInstant('2027-03-04T21:30'));
  });

  it('asks the owner to open the app in the last reminder only', () => {
    const plan = buildPlan(FULL_SCHEDULES);

    expect(plan.filter(({ body }) => body.includes('Open Pouncebook'))).toEqual([plan.at(-1)]);
  });
});

describe('combined reminders', () => {
  const settings = { combineReminders: true };

  it('extend the plan of three full schedules beyond 10 days', () => {
    expect(buildPlan({ ...FULL_SCHEDULES, settings }).at(-1).fireAt).toBe(
      toInstant('2027-03-11T21:30'),
    );
  });

  it('keep cats that are a minute apart separate', () => {
    const slots = [buildSlot('18:00'), buildSlot('18:01', { catId: 'otto' })];

    expect(buildPlan({ cats: CATS, slots, settings })).toHaveLength(28);
  });

  it('share one nudge with the longest lead time', () => {
    const prefs = [
      buildPrefs({ earlyNudge: true, earlyLeadMin: 5 }),
      buildPrefs({ catId: 'otto', earlyNudge: true, earlyLeadMin: 15 }),
    ];

    const plan = buildPlan({ ...FULL_SCHEDULES, prefs, settings });

    expect(listFireTimes(plan.slice(0, 2))).toEqual(['2027-03-01T17:45', '2027-03-01T18:00']);
  });

  it('name no duration in the one-tap action when the usual durations differ', () => {
    const sessions = [buildSession('2027-02-28T09:00', { durationMin: 25 })];

    expect(buildPlan({ ...FULL_SCHEDULES, sessions, settings })[1].quickLogTitle).toBe(
      'Played as usual',
    );
  });
});

describe('content', () => {
  it('uses the sound of each cat', () => {
    const prefs = [buildPrefs({ sound: 'purr' }), buildPrefs({ catId: 'otto', sound: 'bell' })];

    const plan = buildPlan({ ...FULL_SCHEDULES, prefs });

    expect(plan.slice(0, 3).map(({ sound }) => sound)).toEqual(['purr', 'bell', 'chirp']);
  });

  it('names the cat and the lead time in a nudge', () => {
    expect(buildPlan(FULL_SCHEDULES)[0].title).toBe('Playtime with Miso in 10 min');
  });

  it('names the latest duration in the one-tap action', () => {
    const sessions = [buildSession('2027-02-28T09:00', { durationMin: 25 })];

    expect(buildPlan({ sessions })[0].quickLogTitle).toBe('Played 25 min');
  });
});
