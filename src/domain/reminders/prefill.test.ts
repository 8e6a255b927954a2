import { toInstant } from '../../../test/support/builders';
import { toIsoDateTime } from '../../utils/timeZones';
import { getPrefillTime } from './prefill';

const FIRE_TIMES = {
  early: '2027-03-01T17:50',
  main: '2027-03-01T18:00',
  snooze: '2027-03-01T18:15',
};

describe('getPrefillTime', () => {
  it.each([
    ['the fire time of a reminder', 'main', '2027-03-01T19:00', '2027-03-01T18:00'],
    ['the fire time of a snooze', 'snooze', '2027-03-01T19:00', '2027-03-01T18:15'],
    ['now for a nudge before its playtime', 'early', '2027-03-01T17:53', '2027-03-01T17:53'],
    ['the playtime for a nudge after it', 'early', '2027-03-01T19:00', '2027-03-01T18:00'],
    ['a fire time exactly 12 hours old', 'snooze', '2027-03-02T06:15', '2027-03-01T18:15'],
    ['now for an older fire time', 'snooze', '2027-03-02T06:16', '2027-03-02T06:16'],
    ['now after the clock is set back', 'main', '2027-03-01T17:00', '2027-03-01T17:00'],
  ])('returns %s', (_, type, pressTime, expectedTime) => {
    const notification = {
      type,
      fireAt: toInstant(FIRE_TIMES[type]),
      playtimeAt: toInstant(FIRE_TIMES.main),
    };

    const prefillTime = getPrefillTime(notification, Date.parse(toInstant(pressTime)));

    expect(toIsoDateTime(prefillTime)).toBe(toInstant(expectedTime));
  });
});
