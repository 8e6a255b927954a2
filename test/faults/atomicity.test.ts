import { pick } from 'es-toolkit';
import { createTimer, pauseTimer } from '../../src/domain/playTimer';
import { deleteAllData } from '../../src/redux/thunks/appData';
import { markAwardsSeen } from '../../src/redux/thunks/awards';
import {
  addCat,
  deleteCat,
  editCat,
  saveSchedule,
  setCatArchived,
} from '../../src/redux/thunks/cats';
import { handleNotificationAction } from '../../src/redux/thunks/notificationActions';
import { deleteSession, undoSessionDeletion } from '../../src/redux/thunks/sessionDeletion';
import { editSession, logSessions } from '../../src/redux/thunks/sessions';
import { changeSettings } from '../../src/redux/thunks/settings';
import { discardPlayTimer, startPlayTimer, updatePlayTimer } from '../../src/redux/thunks/timer';
import { exportArchive, restoreArchive } from '../support/backupActions';
import {
  buildDeviceTime,
  buildPrefs,
  buildSessionInput,
  buildSlot,
  DEFAULT_TIME,
  toInstant,
} from '../support/builders';
import { launchStore } from '../support/launchStore';
import { launchPhone, OTHER_DIARY, SAMPLE_DIARY } from '../support/sampleDiary';
import { readDiary } from '../support/storedRecords';
import { failAtStep, recordSteps, stopAtStep } from './injectFault';

const PHOTO = { kind: 'temporary', path: '/cache/picked.jpg' };
const CAT_INPUT = { name: 'Fig', coat: 'ginger', energy: 'Chill', dailyGoalMin: 15 };
const SESSION_INPUT = buildSessionInput(DEFAULT_TIME, { catIds: ['otto', 'miso'] });
const RECORDS = {
  ...SAMPLE_DIARY,
  slots: [buildSlot('18:00', { weekdays: [1] })],
  timer: createTimer(['miso'], 'wand', buildDeviceTime().now),
  awards: [
    {
      id: 'award',
      catId: 'miso',
      stickerKey: 'firstPounce',
      awardedAt: toInstant(DEFAULT_TIME),
      seen: false,
    },
  ],
};

const runThunk =
  thunk =>
  ({ store }) =>
    store.runThunk(thunk);

const pressReminder =
  actionId =>
  async ({ services, store }) => {
    const [notification] = await services.notifications.listPending();
    await store.runThunk(handleNotificationAction({ actionId, notification }));
  };

const restoreOtherDiary = async phone =>
  restoreArchive(phone, await exportArchive(await launchPhone(OTHER_DIARY)));

/** Faults are injected into `run`. `storedValues` and `prepare` set up the state before it. */
const COMMANDS = {
  addCat: { run: runThunk(addCat(CAT_INPUT, PHOTO)) },
  editCat: { run: runThunk(editCat('miso', CAT_INPUT, PHOTO)) },
  setCatArchived: { run: runThunk(setCatArchived('miso', true)) },
  deleteCat: { run: runThunk(deleteCat('miso')) },
  saveSchedule: {
    run: runThunk(saveSchedule({ slots: [], prefs: buildPrefs({ sound: 'bell' }) })),
  },
  logSessions: { run: runThunk(logSessions(SESSION_INPUT, PHOTO)) },
  editSession: { run: runThunk(editSession('january', SESSION_INPUT, PHOTO)) },
  deleteSession: {
    prepare: runThunk(deleteSession('february')),
    run: runThunk(deleteSession('january')),
  },
  undoSessionDeletion: {
    prepare: runThunk(deleteSession('january')),
    run: runThunk(undoSessionDeletion()),
  },
  markAwardsSeen: { run: runThunk(markAwardsSeen(['award'])) },
  changeSettings: { run: runThunk(changeSettings({ quietEnabled: true })) },
  startPlayTimer: { prepare: runThunk(discardPlayTimer()), run: runThunk(startPlayTimer('otto')) },
  updatePlayTimer: { run: runThunk(updatePlayTimer(pauseTimer)) },
  discardPlayTimer: { run: runThunk(discardPlayTimer()) },
  snooze: { run: pressReminder('snooze') },
  quickLog: { run: pressReminder('quickLog') },
  deleteAllData: { run: runThunk(deleteAllData()) },
  backup: { run: exportArchive },
  restore: { run: restoreOtherDiary },
  'restore over an unreadable month': {
    storedValues: { 'sessions/2027-01': '[{' },
    run: restoreOtherDiary,
  },
  'restore over unreadable storage': { storedValues: { cats: '[{' }, run: restoreOtherDiary },
};

async function preparePhone({ storedValues, prepare }) {
  const phone = await launchPhone(RECORDS, storedValues);
  let idCount = 0;
  phone.services.generateId = () => `generated-${idCount++}`;
  phone.services.files.putFile(PHOTO.path, Uint8Array.of(1, 2, 3));
  await prepare?.(phone);
  return phone;
}

/** No sweep runs while a value is unreadable, so a photo that a stopped command added may remain. */
function listFilePaths({ files }, { loadStatus, unreadableKeys }) {
  const isSwept = loadStatus === 'ready' && unreadableKeys.length === 0;
  return [...files.contents.keys()].filter(path => isSwept || !path.includes('/generated-')).sort();
}

async function restartAndReadState({ services }) {
  const store = await launchStore(services);
  return {
    ...readDiary({ services, store }),
    ...pick(store.getData(), ['settings', 'snoozes', 'plan', 'timer']),
    ...pick(store.getState().runtime, ['loadStatus', 'unreadableKeys']),
    quarantine: [...services.storage.values].filter(([key]) => key.startsWith('quarantine/')),
    filePaths: listFilePaths(services, store.getState().runtime),
  };
}

describe.each(Object.entries(COMMANDS))('%s', (_, command) => {
  let oldState;
  let newState;
  let stepNames;

  beforeAll(async () => {
    oldState = await restartAndReadState(await preparePhone(command));
    const phone = await preparePhone(command);
    stepNames = await recordSteps(phone.services, () => command.run(phone));
    newState = await restartAndReadState(phone);
  });

  it('changes the state when no fault is injected', () => {
    expect(newState).not.toEqual(oldState);
  });

  it.each([
    ['failure', failAtStep],
    ['stop', stopAtStep],
  ])('is atomic under a %s at any step', async (_fault, injectFault) => {
    for (const [stepIndex, stepName] of stepNames.entries()) {
      const phone = await preparePhone(command);

      await injectFault(phone.services, stepIndex, () => command.run(phone));

      // The step is part of the compared value so that a failure names it.
      const step = `${stepIndex}: ${stepName}`;
      expect([
        { step, ...oldState },
        { step, ...newState },
      ]).toContainEqual({ step, ...(await restartAndReadState(phone)) });
    }
  });
});
