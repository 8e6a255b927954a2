import { buildData, buildSession, TWO_CATS } from '../../../test/support/builders';
import { changeEndDate, changeStartDate, formatJournalRange, resolveRange } from './journalRange';

const TODAY = '2027-03-07';
const RANGE = { startDate: '2027-03-02', endDate: '2027-03-04' };

describe('resolveRange', () => {
  it.each([
    ['last7Days', '2027-03-01'],
    ['last30Days', '2027-02-06'],
    ['thisYear', '2027-01-01'],
    ['allTime', TODAY],
  ])('runs %s of an empty diary from %s through today', (preset, startDate) => {
    expect(resolveRange({}, TODAY, null, preset)).toEqual({ startDate, endDate: TODAY });
  });

  it('starts allTime at the first session of the selected cat', () => {
    const { sessionsByMonth } = buildData({
      cats: TWO_CATS,
      sessions: [
        buildSession('2026-05-01T09:00'),
        buildSession('2026-08-09T09:00', { catId: 'otto' }),
      ],
    });

    expect(resolveRange(sessionsByMonth, TODAY, 'otto', 'allTime').startDate).toBe('2026-08-09');
  });

  it('extends allTime to a session that was logged in a later time zone', () => {
    const { sessionsByMonth } = buildData({ sessions: [buildSession('2027-03-08T01:00')] });

    expect(resolveRange(sessionsByMonth, TODAY, null, 'allTime').endDate).toBe('2027-03-08');
  });
});

describe('changeStartDate', () => {
  it('keeps an end date that is later', () => {
    expect(changeStartDate(RANGE, '2027-03-01')).toEqual({ ...RANGE, startDate: '2027-03-01' });
  });

  it('moves an end date that would be earlier', () => {
    expect(changeStartDate(RANGE, '2027-03-06').endDate).toBe('2027-03-06');
  });
});

describe('changeEndDate', () => {
  it('keeps a start date that is earlier', () => {
    expect(changeEndDate(RANGE, '2027-03-06')).toEqual({ ...RANGE, endDate: '2027-03-06' });
  });

  it('moves a start date that would be later', () => {
    expect(changeEndDate(RANGE, '2027-03-01').startDate).toBe('2027-03-01');
  });
});

describe('formatJournalRange', () => {
  it.each([
    ['2027-03-07', '7 Mar 2027'],
    ['2027-03-01', '1 – 7 Mar 2027'],
    ['2027-02-06', '6 Feb – 7 Mar 2027'],
    ['2026-03-01', '1 Mar 2026 – 7 Mar 2027'],
  ])('formats a range from %s as "%s"', (startDate, expected) => {
    const text = formatJournalRange({ startDate, endDate: TODAY });

    expect(text.replaceAll('\u00a0', ' ')).toBe(expected);
  });
});
