import { buildData, buildPrefs, buildSlot } from '../../../test/support/builders';
import { copySchedule, getCatSchedule, isMissingWeekday } from './slots';

describe('getCatSchedule', () => {
  it('defaults to three disabled presets on every weekday', () => {
    const defaults = { enabled: false, weekdays: [0, 1, 2, 3, 4, 5, 6] };

    expect(getCatSchedule(buildData(), 'miso').slots).toMatchObject([
      { kind: 'morning', time: '07:30', ...defaults },
      { kind: 'afterWork', time: '18:00', ...defaults },
      { kind: 'preBed', time: '21:30', ...defaults },
    ]);
  });

  it('defaults to the chirp with no nudge', () => {
    expect(getCatSchedule(buildData(), 'miso').prefs).toMatchObject({
      sound: 'chirp',
      earlyNudge: false,
    });
  });

  it('lists stored presets in their fixed order, before custom slots', () => {
    const data = buildData({ slots: [buildSlot('06:00', { kind: 'custom' }), buildSlot('17:00')] });

    const { slots } = getCatSchedule(data, 'miso');

    expect(slots.map(slot => slot.time)).toEqual(['07:30', '17:00', '21:30', '06:00']);
  });
});

describe('copySchedule', () => {
  const data = buildData({
    slots: [
      buildSlot('17:00', { weekdays: [1] }),
      buildSlot('13:00', { kind: 'custom' }),
      buildSlot('09:00', { catId: 'otto', kind: 'custom' }),
    ],
    prefs: [buildPrefs({ sound: 'bell', earlyNudge: true, earlyLeadMin: 5 })],
  });
  const copyMisoToOtto = () =>
    copySchedule(getCatSchedule(data, 'miso'), getCatSchedule(data, 'otto'), () => 'new-id');

  it('copies a preset into the existing slot of the target', () => {
    expect(copyMisoToOtto().slots).toContainEqual(
      buildSlot('17:00', { catId: 'otto', weekdays: [1] }),
    );
  });

  it('replaces the custom slots of the target with copies that have new ids', () => {
    expect(copyMisoToOtto().slots.filter(slot => slot.kind === 'custom')).toMatchObject([
      { id: 'new-id', catId: 'otto', time: '13:00' },
    ]);
  });

  it('copies the sound and the nudge', () => {
    expect(copyMisoToOtto().prefs).toEqual({
      catId: 'otto',
      sound: 'bell',
      earlyNudge: true,
      earlyLeadMin: 5,
    });
  });
});

describe('isMissingWeekday', () => {
  it('accepts a disabled slot with no weekday', () => {
    expect(isMissingWeekday(buildSlot('18:00', { enabled: false, weekdays: [] }))).toBe(false);
  });
});
