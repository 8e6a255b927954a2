import ShareIcon from 'lucide-react-native/icons/share';
import TableIcon from 'lucide-react-native/icons/table';
import { Button } from '../../../components/Button/Button';
import { StepDialog } from '../../../components/Dialog/StepDialog';
import { ErrorMessage } from '../../../components/ErrorMessage/ErrorMessage';
import { Columns } from '../../../components/Layout/Columns';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { findExceededPdfLimit, type Journal } from '../../../domain/journal/journal';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatCount } from '../../../utils/textFormats';
import { useJournalExport } from '../useJournalExport';
import { useStyles } from './ExportActions.styles';

function formatStatus(journal: Journal): string {
  const exceededLimit = findExceededPdfLimit(journal);
  if (exceededLimit) {
    const limitText = formatCount(exceededLimit.maxCount, exceededLimit.unit);
    return `A PDF holds up to ${limitText}. Choose a shorter range, or share a CSV.`;
  }
  const sessionCount = journal.sessions.length;
  return `${sessionCount === 0 ? 'No sessions' : formatCount(sessionCount, 'session')} in this range`;
}

export function ExportActions({ journal }: { journal: Journal }) {
  const styles = useStyles();
  const { runningFormat, failedFormat, pdfFraction, shareJournal } = useJournalExport(journal);
  const isEmpty = journal.sessions.length === 0;
  const isPdfDisabled = isEmpty || findExceededPdfLimit(journal) !== null;
  const statusText = formatStatus(journal);
  useAnnouncement(statusText);

  return (
    <>
      {failedFormat === null ? (
        <ThemedText
          variant="detailStrong"
          color={isPdfDisabled ? 'onNotice' : 'mutedText'}
          isCentered
          style={isPdfDisabled && styles.notice}
        >
          {statusText}
        </ThemedText>
      ) : (
        <Row gap={8}>
          <Fill>
            <ErrorMessage
              message={`Couldn’t share the ${failedFormat}. Check that your phone has free space.`}
            />
          </Fill>
          <Button
            label="Try again"
            variant="card"
            isCompact
            onPress={() => shareJournal(failedFormat)}
          />
        </Row>
      )}
      <Columns minColumnWidth={130} gap={8}>
        <Button
          label="Share PDF"
          icon={ShareIcon}
          disabled={isPdfDisabled}
          onPress={() => shareJournal('PDF')}
          style={styles.button}
        />
        <Button
          label="Share CSV"
          icon={TableIcon}
          variant="tinted"
          disabled={isEmpty}
          isBusy={runningFormat === 'CSV'}
          onPress={() => shareJournal('CSV')}
          style={styles.button}
        />
      </Columns>
      {/* Stays mounted under the share sheet, because iOS dismisses a sheet with its presenter. */}
      {runningFormat === 'PDF' && <StepDialog title="Making your journal" fraction={pdfFraction} />}
    </>
  );
}
