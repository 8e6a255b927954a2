import { screen } from '@testing-library/react-native';
import { buildSession, toInstant, TWO_CATS } from '../support/builders';
import { advanceClock, launchApp, renderApp, stopApp } from '../support/launchApp';
import { readStoredData, readStoredSessions } from '../support/storedRecords';
import { pressButton, pressControl } from '../support/userActions';

async function launchTimer(options) {
  const services = await launchApp({ time: '2027-03-01T12:00', ...options });
  await pressButton('Start timer');
  return services;
}

describe('the play timer', () => {
  it('becomes a session for each of its cats, without the paused time', async () => {
    const services = await launchTimer({ cats: TWO_CATS });
    await pressControl('radio', 'Feather');
    await pressControl('checkbox', 'Otto');
    await advanceClock(services, '2027-03-01T12:05');
    await pressButton('Pause');
    await advanceClock(services, '2027-03-01T12:30');
    await pressButton('Resume');
    await advanceClock(services, '2027-03-01T12:32');

    await pressButton('Finish');
    await pressButton('Save for 2 cats');

    const expectedFields = { localStartAt: '2027-03-01T12:00', durationMin: 7, toy: 'feather' };
    expect(await readStoredSessions(services)).toMatchObject([
      { catId: 'miso', ...expectedFields },
      { catId: 'otto', ...expectedFields },
    ]);
    expect(screen.getByText('Start timer')).toBeOnTheScreen();
  });

  it('blocks archiving its cat', async () => {
    await launchTimer();
    await pressButton('Minimise');
    await pressButton(/^Miso, /);

    await pressButton('Archive');

    expect(screen.getByRole('alert')).toHaveTextContent('Finish or discard Miso’s timer first.');
  });

  it('counts today’s sessions and the elapsed time toward the daily goal', async () => {
    const services = await launchTimer({
      sessions: [buildSession('2027-03-01T09:00', { durationMin: 10 })],
    });

    await advanceClock(services, '2027-03-01T12:04');

    expect(screen.getByText('6 min to Miso’s daily goal')).toBeOnTheScreen();
  });

  it('keeps running while the app is stopped, and shows on Today', async () => {
    const services = await launchTimer();

    stopApp(services);
    await services.advanceTo(toInstant('2027-03-01T12:14'));
    await renderApp(services);

    expect(screen.getByRole('button', { name: /Playing with Miso/ })).toHaveTextContent(/14:00/);
  });

  it('stays paused when its form is closed without saving', async () => {
    const services = await launchTimer();
    await advanceClock(services, '2027-03-01T12:08');

    await pressButton('Finish');
    await advanceClock(services, '2027-03-01T12:20');
    await pressButton('Close');

    expect(screen.getByRole('timer')).toHaveTextContent('8:00');
  });

  it('asks for the real duration after more than 180 minutes', async () => {
    const services = await launchTimer();
    await advanceClock(services, '2027-03-01T15:01');

    await pressButton('Finish');

    expect(screen.getByText('How long did you really play?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('');
  });

  it('logs nothing when it is discarded', async () => {
    const services = await launchTimer();

    await pressButton('Discard timer');
    await pressButton('Discard');

    expect(screen.getByText('No play yet today')).toBeOnTheScreen();
    expect((await readStoredData(services)).timer).toBeNull();
  });
});
