import { useState } from 'react';
import { showErrorToast } from '../../components/Toast/showToast';
import type { Journal } from '../../domain/journal/journal';
import { useStoreDispatch } from '../../hooks/store';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { shareJournalCsv, shareJournalPdf } from '../../redux/thunks/journalExport';
import { formatCount } from '../../utils/textFormats';

type ExportFormat = 'PDF' | 'CSV';

/** Runs one export of `journal` at a time. `failedFormat` resets when `journal` changes. */
export function useJournalExport(journal: Journal) {
  const dispatch = useStoreDispatch();
  const [runningFormat, setRunningFormat] = useState<ExportFormat | null>(null);
  const [failure, setFailure] = useState<{ format: ExportFormat; journal: Journal } | null>(null);
  const [pdfFraction, setPdfFraction] = useState(0);

  async function sharePdf() {
    setPdfFraction(0);
    const { omittedPhotoCount } = await dispatch(shareJournalPdf(journal, setPdfFraction));
    if (omittedPhotoCount > 0) {
      showErrorToast(`${formatCount(omittedPhotoCount, 'photo')} couldn’t be added to the PDF.`);
    }
  }

  async function shareJournal(format: ExportFormat) {
    setRunningFormat(format);
    setFailure(null);
    try {
      await (format === 'PDF' ? sharePdf() : dispatch(shareJournalCsv(journal)));
    } catch {
      setFailure({ format, journal });
    } finally {
      setRunningFormat(null);
    }
  }

  const failedFormat = failure?.journal === journal ? failure.format : null;
  return { runningFormat, failedFormat, pdfFraction, shareJournal: useExclusiveTask(shareJournal) };
}
