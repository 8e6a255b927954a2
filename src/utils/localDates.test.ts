import { addMonths, clampMonth, getMonthRange, getWeekday, listDates } from './localDates';

describe('calendar arithmetic', () => {
  it('numbers Sunday as weekday 0', () => {
    expect(getWeekday('2027-03-07')).toBe(0);
  });

  it('lists each date once across a clock change', () => {
    const dates = listDates({ startDate: '2027-11-06', endDate: '2027-11-08' });

    expect(dates).toEqual(['2027-11-06', '2027-11-07', '2027-11-08']);
  });

  it('subtracts a month across a year boundary', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });

  it.each([
    ['2027-02', '2027-02-28'],
    ['2028-02', '2028-02-29'],
    ['2027-12', '2027-12-31'],
  ])('ends %s on %s', (month, expectedDate) => {
    expect(getMonthRange(month).endDate).toBe(expectedDate);
  });

  it.each([
    ['2026-01', '2026-11'],
    ['2026-12', '2026-12'],
    ['2028-01', '2027-03'],
  ])('clamps %s to %s between 2026-11 and 2027-03', (month, expectedMonth) => {
    expect(clampMonth(month, '2026-11', '2027-03')).toBe(expectedMonth);
  });
});
