import { buildData, TIME_ZONE, toInstant } from '../../../test/support/builders';
import { toIsoDateTime } from '../../utils/timeZones';
import { deferPastQuietHours, isInQuietHours } from './quietHours';

describe('isInQuietHours', () => {
  it.each([
    ['12:59', false],
    ['13:00', true],
    ['14:59', true],
    ['15:00', false],
  ])('for %s in 13:00 to 15:00 returns %s', (time, expected) => {
    expect(isInQuietHours(time, { quietStart: '13:00', quietEnd: '15:00' })).toBe(expected);
  });

  it.each([
    ['20:59', false],
    ['21:00', true],
    ['00:00', true],
    ['06:59', true],
    ['07:00', false],
  ])('for %s in 21:00 to 07:00 returns %s', (time, expected) => {
    expect(isInQuietHours(time, { quietStart: '21:00', quietEnd: '07:00' })).toBe(expected);
  });
});

describe('deferPastQuietHours', () => {
  function deferInstant(instant, quietEnd = '07:00') {
    const { settings } = buildData({
      settings: { quietEnabled: true, quietStart: '22:00', quietEnd },
    });
    return toIsoDateTime(deferPastQuietHours(Date.parse(instant), settings, TIME_ZONE));
  }

  it.each([
    ['keeps a time outside quiet hours', '2027-03-01T21:59', '2027-03-01T21:59'],
    ['moves an evening time to the next morning', '2027-03-01T22:00', '2027-03-02T07:00'],
    ['moves a time after midnight to the same morning', '2027-03-02T00:10', '2027-03-02T07:00'],
    ['follows the wall clock across a clock change', '2027-03-13T23:00', '2027-03-14T07:00'],
  ])('%s', (_, time, expectedTime) => {
    expect(deferInstant(toInstant(time))).toBe(toInstant(expectedTime));
  });

  it('uses the second occurrence of quietEnd during the second pass of a repeated hour', () => {
    expect(deferInstant('2027-11-07T01:10-05:00', '01:30')).toBe('2027-11-07T06:30:00.000Z');
  });
});
