import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession, buildSlot, toInstant, TWO_CATS } from '../support/builders';
import { launchApp, runAndSettle } from '../support/launchApp';
import { listFileNames, readStoredSessions } from '../support/storedRecords';
import {
  chooseDateOrTime,
  chooseOption,
  enterText,
  pressButton,
  pressControl,
} from '../support/userActions';

async function launchLogForm(options) {
  const services = await launchApp(options);
  await pressButton('Log play');
  return services;
}

async function takePhoto() {
  await pressButton(/^(Add|Change) photo$/);
  await pressButton('Take a photo');
}

describe('logging play', () => {
  it('repeats the last duration and toy in two presses', async () => {
    const services = await launchLogForm({
      sessions: [buildSession('2027-02-28T09:00', { durationMin: 15, toy: 'ball', mood: 'meh' })],
    });

    await pressButton('Save');

    expect(
      screen.getByLabelText('Miso, 15 of 20 minutes today, 1 session, streak 2 days'),
    ).toBeOnTheScreen();
    const [session] = await readStoredSessions(services);
    expect(session).toMatchObject({ localStartAt: '2027-03-01T12:00', toy: 'ball', mood: 'happy' });
  });

  it('saves every edited field', async () => {
    const services = await launchLogForm();

    await chooseDateOrTime('Start date', '2027-02-27');
    await chooseDateOrTime('Start time', '19:45');
    await enterText('Duration in minutes', '25');
    await chooseOption('Toy', 'Laser');
    await pressControl('radio', 'Full zoomies');
    await enterText('Note', ' Climbed the curtain ');
    await pressButton('Save');

    expect(await readStoredSessions(services)).toMatchObject([
      {
        startAt: toInstant('2027-02-27T19:45'),
        durationMin: 25,
        toy: 'laser',
        mood: 'zoomies',
        note: 'Climbed the curtain',
      },
    ]);
  });

  it('preselects only the cat that is due next', async () => {
    await launchLogForm({
      cats: TWO_CATS,
      slots: [buildSlot('20:00'), buildSlot('18:00', { catId: 'otto' })],
    });

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Otto');
  });

  it('logs a session for each selected cat', async () => {
    await launchLogForm({ cats: TWO_CATS });

    await pressControl('checkbox', 'Otto');
    await pressButton('Save for 2 cats');

    expect(screen.getByLabelText(/^Miso, 10 of 20 minutes today/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Otto, 10 of 20 minutes today/)).toBeOnTheScreen();
  });

  it('rejects a start in the future', async () => {
    const services = await launchLogForm({ time: '2027-03-01T12:00' });

    await chooseDateOrTime('Start time', '12:06');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
    expect(await readStoredSessions(services)).toEqual([]);
  });

  it('plays the success haptic after a save', async () => {
    // A new sticker plays the same haptic, so the cat already has the one that this save earns.
    const award = {
      id: 'award',
      catId: 'miso',
      stickerKey: 'firstPounce',
      awardedAt: toInstant('2027-02-20T21:00'),
    };
    const { haptics } = await launchLogForm({ awards: [award] });

    await pressButton('Save');

    expect(haptics.playedEffects).toEqual(['success']);
  });

  it('saves once after a double press', async () => {
    const services = await launchLogForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readStoredSessions(services)).toHaveLength(1);
  });

  it('keeps the note and photo for a retry after a failed write', async () => {
    const services = await launchLogForm();
    await enterText('Note', 'Caught it');
    await takePhoto();
    services.storage.failNextWrite();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    await pressButton('Save');
    const sessions = await readStoredSessions(services);
    expect(sessions).toMatchObject([{ note: 'Caught it' }]);
    expect(listFileNames(services)).toEqual([sessions[0].photoUri]);
  });

  it('closes an unedited form without a confirmation', async () => {
    await launchLogForm();

    await pressButton('Close');

    expect(screen.getByText('Today’s play')).toBeOnTheScreen();
  });

  it('keeps the edits when the discard confirmation is cancelled', async () => {
    await launchLogForm();
    await enterText('Note', 'Caught it');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Caught it');
  });
});

describe('the photo of a new session', () => {
  it('is resized to 1600 px at quality 80', async () => {
    const { images } = await launchLogForm();

    await pressButton('Add photo');
    await pressButton('Choose from library');

    expect(images.resizeCalls).toMatchObject([{ options: { maxSize: 1600, quality: 80 } }]);
  });

  it('leaves no file behind when it is replaced and the form is discarded', async () => {
    const services = await launchLogForm();
    await takePhoto();
    await takePhoto();

    await pressButton('Close');
    await pressButton('Discard');

    expect(listFileNames(services)).toEqual([]);
  });

  it('shows a notice when camera access is denied', async () => {
    const { images } = await launchLogForm();
    images.setNextPickStatus('denied');

    await takePhoto();

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  });

  it('is omitted from the saved session when camera access is denied', async () => {
    const services = await launchLogForm();
    services.images.setNextPickStatus('denied');

    await takePhoto();
    await pressButton('Cancel');
    await pressButton('Save');

    expect(await readStoredSessions(services)).toMatchObject([{ photoUri: null }]);
  });
});
