import { formatDateRange, formatHour, formatRelativeDate, formatTimeOfDay } from './dateFormats';

const TODAY = '2027-01-01';

describe('formatTimeOfDay', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['18:30', '6:30 PM'],
  ])('formats %s as %s on a 12-hour clock', (time, expectedText) => {
    expect(formatTimeOfDay(time, false)).toBe(expectedText);
  });
});

describe('formatHour', () => {
  it('omits the minutes only on a 12-hour clock', () => {
    expect(formatHour('22:00', false)).toBe('10 PM');
    expect(formatHour('22:00', true)).toBe('22:00');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2026-12-30', '30 Dec 2026'],
    ['2026-12-31', 'Yesterday'],
    ['2027-01-01', 'Today'],
    ['2027-01-02', 'Tomorrow'],
    ['2027-01-03', '3 Jan'],
  ])(`formats %s as "%s" on ${TODAY}`, (date, expectedText) => {
    expect(formatRelativeDate(date, TODAY)).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-11', '2027-01-17', '11 – 17 Jan'],
    ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
    ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan'],
    ['2027-01-11', '2027-01-11', '11 Jan'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate }, TODAY)).toBe(expectedText);
  });
});
