import { useNavigation } from '@react-navigation/native';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { Card } from '../../../components/Card/Card';
import { LinkRow } from '../../../components/ListRow/LinkRow';
import { RestoreDialog } from '../../../components/Restore/RestoreDialog';
import { Section } from '../../../components/Section/Section';
import { useStoreSelector } from '../../../hooks/store';
import { useBackupFlow } from '../../../hooks/useBackupFlow';
import { useRestoreFlow } from '../../../hooks/useRestoreFlow';
import { selectTimeZone, selectToday } from '../../../redux/selectors/deviceTime';
import { selectSettings } from '../../../redux/selectors/settings';
import type { LocalDate } from '../../../types/time';
import { formatRelativeDate, formatShortDate } from '../../../utils/dateFormats';
import { countDaysBetween } from '../../../utils/localDates';
import { toLocalDate } from '../../../utils/timeZones';
import { BackupDialog } from './BackupDialog';

const MAX_RELATIVE_DAY_COUNT = 30;

/** "3 days ago", or the date of an older backup. */
function formatBackupAge(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  const isRecent = dayCount > 0 && dayCount <= MAX_RELATIVE_DAY_COUNT;
  return isRecent ? `${dayCount} days ago` : formatShortDate(date, today);
}

function useLastBackupLabel(): string {
  const { lastBackupAt } = useStoreSelector(selectSettings);
  const today = useStoreSelector(selectToday);
  const timeZone = useStoreSelector(selectTimeZone);
  return lastBackupAt === null
    ? 'Not yet'
    : formatRelativeDate(toLocalDate(lastBackupAt, timeZone), today, formatBackupAge);
}

export function DataSettings() {
  const navigation = useNavigation();
  const lastBackupLabel = useLastBackupLabel();
  const backupFlow = useBackupFlow();
  const restoreFlow = useRestoreFlow(() => navigation.reset({ routes: [{ name: 'Tabs' }] }));

  return (
    <Section label="Your data">
      <Card hasListRows>
        <LinkRow
          icon={FileTextIcon}
          title="Export journal as PDF"
          onPress={() => navigation.navigate('JournalExport')}
        />
        <LinkRow
          icon={ArchiveIcon}
          title="Back up"
          value={lastBackupLabel}
          onPress={backupFlow.createFile}
        />
        <LinkRow
          icon={ArchiveRestoreIcon}
          title="Restore from a backup"
          value={restoreFlow.isPicking ? 'Opening…' : undefined}
          onPress={restoreFlow.pickFile}
        />
      </Card>
      <BackupDialog flow={backupFlow} />
      <RestoreDialog flow={restoreFlow} />
    </Section>
  );
}
