import { handleNotificationAction } from '../../src/redux/thunks/notificationActions';
import { logSessions } from '../../src/redux/thunks/sessions';
import { buildSessionInput, toInstant } from '../support/builders';
import { launchStore } from '../support/launchStore';
import { launchPhone } from '../support/sampleDiary';

const SESSION_INPUT = buildSessionInput('2027-03-01T18:00', { catIds: ['otto'] });

it('stores both a session and a snooze that arrives during its write', async () => {
  const { services, store } = await launchPhone();
  const [notification] = await services.notifications.listPending();
  services.clock.setTime(notification.fireAt);
  const { setMany } = services.storage;
  jest.spyOn(services.storage, 'setMany').mockImplementationOnce(async entries => {
    store.dispatch(handleNotificationAction({ actionId: 'snooze', notification }));
    await new Promise(setImmediate);
    await setMany(entries);
  });

  await store.runThunk(logSessions(SESSION_INPUT, null));

  expect((await launchStore(services)).getData()).toMatchObject({
    snoozes: [{ catId: 'miso', fireAt: toInstant('2027-03-01T18:15') }],
    sessionsByMonth: { '2027-03': [{ catId: 'otto' }] },
  });
});
