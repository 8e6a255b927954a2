import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import { MAX_PDF_PHOTOS } from '../src/domain/journal/journal';
import { buildCat, buildSession } from './support/builders';
import { createTestServices } from './support/createTestServices';
import { launchApp, renderApp, runAndSettle } from './support/launchApp';
import { chooseDateOrTime, pressButton, pressControl } from './support/userActions';

const RECORDS = {
  cats: [buildCat('Miso'), buildCat('Otto', { archived: true })],
  sessions: [
    buildSession('2027-03-01T09:00', { photoUri: 'a.jpg' }),
    buildSession('2027-02-27T09:00', { catId: 'otto' }),
    buildSession('2027-02-10T09:00'),
  ],
};

const getButton = name => screen.getByRole('button', { name });

async function openExportScreen() {
  await pressButton('Settings');
  await pressButton(/^Export journal/);
}

async function launchExportScreen(records = RECORDS) {
  const services = await launchApp(records);
  await openExportScreen();
  return services;
}

describe('choosing what to export', () => {
  it('counts the sessions of a preset', async () => {
    await launchExportScreen();

    await pressControl('radio', 'Last 30 days');

    expect(screen.getByText('3 sessions in this range')).toBeOnTheScreen();
  });

  it('moves the start date when the end date is set before it', async () => {
    await launchExportScreen();

    await chooseDateOrTime('To', '2027-02-10');

    expect(getButton('From, 10 Feb')).toBeOnTheScreen();
    expect(screen.getByText('1 session in this range')).toBeOnTheScreen();
  });

  it('disables both formats for an empty range', async () => {
    await launchExportScreen({ sessions: [buildSession('2027-01-01T09:00')] });

    expect(screen.getByText('No sessions in this range')).toBeOnTheScreen();
    expect(getButton('Share PDF')).toBeDisabled();
    expect(getButton('Share CSV')).toBeDisabled();
  });

  it('disables only the PDF past the photo limit', async () => {
    const session = buildSession('2027-02-27T09:00');
    const sessions = range(MAX_PDF_PHOTOS + 1).map(index => ({
      ...session,
      id: `session-${index}`,
      photoUri: `${index}.jpg`,
    }));

    await launchExportScreen({ sessions });

    expect(screen.getByText(/up to 500 photos\. Choose a shorter range/)).toBeOnTheScreen();
    expect(getButton('Share PDF')).toBeDisabled();
    expect(getButton('Share CSV')).toBeEnabled();
  });

  it('warns that an unreadable month is omitted', async () => {
    const services = await createTestServices(RECORDS);
    services.storage.values.set('sessions/2027-02', '[{');
    await renderApp(services);

    await openExportScreen();

    expect(screen.getByText('Exports leave out February 2027')).toBeOnTheScreen();
  });
});

describe('sharing an export', () => {
  it('shares a CSV of an archived cat', async () => {
    const { documents } = await launchExportScreen();

    await pressControl('radio', 'Otto');
    await pressButton('Share CSV');

    const [{ mimeType, bytes }] = documents.sharedFiles;
    expect(mimeType).toBe('text/csv');
    expect(strFromU8(bytes).split('\r\n').slice(1)).toEqual([
      '2027-02-27,09:00,Otto,10,Wand,Happy,,No',
    ]);
  });

  it('shows progress while the PDF is created', async () => {
    const { documents } = await launchExportScreen();
    jest.spyOn(documents, 'createPdf').mockReturnValue(new Promise(() => {}));

    // `pressButton` would await the export, which never settles here.
    await runAndSettle(() => {
      fireEvent.press(getButton('Share PDF'));
    });

    const progressBar = screen.getByRole('progressbar', { name: 'Making your journal' });
    expect(progressBar).toHaveAccessibilityValue({ now: 80 });
  });

  it('shares once on a double press', async () => {
    const { documents } = await launchExportScreen();
    const button = getButton('Share PDF');

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(documents.sharedFiles).toHaveLength(1);
  });

  it('shows no error when the share sheet is cancelled', async () => {
    const { documents } = await launchExportScreen();
    documents.setNextShareResult('cancelled');

    await pressButton('Share PDF');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a photo that was omitted', async () => {
    const { images } = await launchExportScreen();
    jest.spyOn(images, 'resizeImage').mockRejectedValue(new Error('Invalid JPEG'));

    await pressButton('Share PDF');

    expect(screen.getByText('1 photo couldn’t be added to the PDF.')).toBeOnTheScreen();
  });

  it('reports a failed conversion', async () => {
    const { documents } = await launchExportScreen();
    documents.failNextPdf();

    await pressButton('Share PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share the PDF/);
    expect(documents.sharedFiles).toEqual([]);
  });

  it('retries in the format that failed', async () => {
    const { documents, files } = await launchExportScreen();
    jest.spyOn(files, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Share CSV');

    await pressButton('Try again');

    expect(documents.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
