import { compact } from 'es-toolkit/array';
import { countLostSessions, type Backup } from '../../domain/backup/backupFormat';
import { countSessions } from '../../domain/sessionQueries';
import { selectLoadStatus, selectUnreadableMonths } from '../../redux/selectors/runtime';
import type { StoreState } from '../../redux/store';
import { formatMonthList } from '../../utils/dateFormats';
import { formatCount } from '../../utils/textFormats';

/** Tells the owner what restoring `backup` replaces. Returns null if the phone holds no diary. */
export function describeReplacedData(state: StoreState, backup: Backup): string | null {
  if (selectLoadStatus(state) !== 'ready') {
    return 'It replaces the diary that won’t open. That data is set aside on this phone, not erased.';
  }
  const { cats, sessionsByMonth } = state.data;
  const unreadableMonths = selectUnreadableMonths(state);
  if (cats.length === 0 && unreadableMonths.length === 0) {
    return null;
  }

  const sessionCount = countSessions(sessionsByMonth, null);
  const lostCount = countLostSessions(state.data, backup);
  return compact([
    `It replaces the ${formatCount(cats.length, 'cat')}, ${formatCount(sessionCount, 'session')} and settings on this phone.`,
    lostCount > 0 &&
      `You’ll lose ${formatCount(lostCount, 'session')} that the backup doesn’t have.`,
    unreadableMonths.length > 0 &&
      `What couldn’t be read from ${formatMonthList(unreadableMonths)} is set aside, not erased.`,
  ]).join(' ');
}
