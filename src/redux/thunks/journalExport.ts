import { getJournalFileName, type Journal } from '../../domain/journal/journal';
import { buildJournalCsv } from '../../domain/journal/journalCsv';
import { buildJournalHtml } from '../../domain/journal/journalHtml';
import { listPhotoUris } from '../../storage/photoFiles';
import { prepareTemporaryPath } from '../../storage/temporaryFiles';
import { readThumbnails } from '../../storage/thumbnails';
import type { ProgressListener } from '../../types/services/files';
import { selectIs24Hour } from '../selectors/deviceTime';
import { selectSettings } from '../selectors/settings';
import type { Thunk } from '../store';

// These are not commands, because an open share sheet would block the command queue. A shared file
// stays in the temporary directory until the next start, because the receiving app reads it later.

/** The part of the progress that thumbnails account for. The conversion reports none of its own. */
const THUMBNAIL_PROGRESS_FRACTION = 0.8;

/** Resolves when the share sheet closes. A photo that cannot be read is omitted and counted. */
export function shareJournalPdf(
  journal: Journal,
  onProgress: ProgressListener,
): Thunk<{ omittedPhotoCount: number }> {
  return async (_dispatch, getState, { services }) => {
    const { documents, files } = services;
    const photoUris = listPhotoUris([...journal.cats, ...journal.sessions]);
    const thumbnails = await readThumbnails(services, photoUris, fraction =>
      onProgress(fraction * THUMBNAIL_PROGRESS_FRACTION),
    );
    const html = buildJournalHtml(journal, {
      thumbnails,
      is24Hour: selectIs24Hour(getState()),
      accent: selectSettings(getState()).accent,
    });
    const path = await prepareTemporaryPath(files, getJournalFileName(journal, 'pdf'));
    await documents.createPdf(html, path);
    onProgress(1);
    await documents.shareFile(path, 'application/pdf');
    return { omittedPhotoCount: photoUris.length - thumbnails.size };
  };
}

export function shareJournalCsv(journal: Journal): Thunk {
  return async (_dispatch, _getState, { services: { documents, files } }) => {
    const path = await prepareTemporaryPath(files, getJournalFileName(journal, 'csv'));
    await files.writeText(path, buildJournalCsv(journal));
    await documents.shareFile(path, 'text/csv');
  };
}
