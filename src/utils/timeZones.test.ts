import { toLocalDateTime, toTimestamp } from './timeZones';

describe('toLocalDateTime', () => {
  it.each([
    ['America/New_York', '2027-02-28T19:00'],
    ['Europe/London', '2027-03-01T00:00'],
    ['Asia/Kathmandu', '2027-03-01T05:45'],
  ])('converts midnight UTC to the wall clock of %s', (timeZone, expectedTime) => {
    expect(toLocalDateTime('2027-03-01T00:00:00.000Z', timeZone)).toBe(expectedTime);
  });
});

describe('toTimestamp', () => {
  it.each([
    ['America/New_York', '2027-03-14T02:30', '2027-03-14T03:30'],
    ['Australia/Lord_Howe', '2027-10-03T02:15', '2027-10-03T02:45'],
  ])('moves a skipped time in %s later by the gap', (timeZone, time, expectedTime) => {
    expect(toLocalDateTime(toTimestamp(time, timeZone), timeZone)).toBe(expectedTime);
  });

  it.each([
    ['America/New_York', '2027-11-07T01:30', '2027-11-07T05:30Z'],
    ['Europe/London', '2027-10-31T01:30', '2027-10-31T00:30Z'],
  ])(
    'resolves a repeated time in %s to its first occurrence',
    (timeZone, time, expectedInstant) => {
      expect(toTimestamp(time, timeZone)).toBe(Date.parse(expectedInstant));
    },
  );
});
