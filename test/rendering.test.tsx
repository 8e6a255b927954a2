import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { generateHome } from '../dev/fixtures/generateHome';
import { ArtworkCanvas } from '../src/components/artwork/ArtworkCanvas';
import { listAllSessions } from '../src/domain/sessionQueries';
import { buildDeviceTime, buildSlot } from './support/builders';
import { advanceClock, launchApp, runAndSettle } from './support/launchApp';
import { enterText, launchTab, pressButton } from './support/userActions';

/** FlashList's Jest setup gives the list a height of 900 and every row a height of 100. */
const LIST_SIZE = { width: 400, height: 900 };

const listDiaryRows = () => screen.getAllByLabelText(/^\w+, \d+ min, /);

function launchLongDiary() {
  const { cats, sessionsByMonth } = generateHome({
    seed: 1,
    catCount: 4,
    sessionCount: 1500,
    dayCount: 365,
    ...buildDeviceTime(),
  });
  return launchTab('Diary', { cats, sessions: listAllSessions(sessionsByMonth) });
}

function scrollDiary(y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    layoutMeasurement: LIST_SIZE,
    contentSize: LIST_SIZE,
  };
  return runAndSettle(() => fireEvent.scroll(screen.getByTestId('diary-list'), { nativeEvent }));
}

/** Returns those of `elements` that `action` renders again, which gives each a new props object. */
async function listRerenderedElements(elements, action) {
  const previousProps = elements.map(element => element.props);
  await action();
  return elements.filter((element, index) => element.props !== previousProps[index]);
}

it('keeps the number of mounted diary rows bounded while scrolling', async () => {
  await launchLongDiary();

  for (const y of range(0, 40_000, 2000)) {
    await scrollDiary(y);
  }

  expect(screen.getAllByText(/December 2026$/)).not.toHaveLength(0);
  expect(listDiaryRows().length).toBeLessThan(30);
});

it.each([
  ['a minute', '2027-03-01T17:30', '2027-03-01T17:31', '29m'],
  ['a second', '2027-03-01T17:59:30', '2027-03-01T17:59:31', '29s'],
])('re-renders only the countdown when %s passes', async (_, time, nextTime, expectedText) => {
  const services = await launchApp({ time, slots: [buildSlot('18:00')] });
  const hostElements = screen.UNSAFE_root.findAll(element => typeof element.type === 'string');

  const rerendered = await listRerenderedElements(hostElements, () =>
    advanceClock(services, nextTime),
  );

  expect(rerendered.map(element => element.props.children)).toEqual([expectedText]);
});

it('re-renders no artwork when a note is typed', async () => {
  await launchApp();
  await pressButton('Log play');
  const artwork = screen.UNSAFE_getAllByType(ArtworkCanvas);

  const rerendered = await listRerenderedElements(artwork, () => enterText('Note', 'A big leap'));

  expect(screen.getByDisplayValue('A big leap')).toBeOnTheScreen();
  expect(rerendered.length).toBe(0);
});
