import { readFileSync } from 'node:fs';
import { mapValues } from 'es-toolkit';
import { zipSync } from 'fflate';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { loadState } from '../../src/storage/loadState';
import { restoreArchive } from '../support/backupActions';
import { launchPhone } from '../support/sampleDiary';
import { readDiary } from '../support/storedRecords';

// The samples are in the released format and must not change. If a test fails, add a migration.
const readSample = path => readFileSync(`${__dirname}/version1/${path}`);

it('loads every record of version 1 storage', async () => {
  const values = JSON.parse(readSample('storage.json'));
  const storage = createFakeStorage();
  await storage.setMany(mapValues(values, value => JSON.stringify(value)));

  const { data } = await loadState(storage);

  const { cats, slots, prefs, snoozes, plan, awards, settings, timer } = values;
  expect(data).toMatchObject({ cats, slots, prefs, snoozes, plan, awards, settings, timer });
  expect(data.sessionsByMonth).toMatchObject({
    '2027-01': values['sessions/2027-01'],
    '2027-02': values['sessions/2027-02'],
  });
});

it('restores every record of a version 1 backup', async () => {
  const json = readSample('backup/pouncebook.json');
  const photo = readSample('backup/photos/leap.jpg');
  const archive = zipSync({
    'pouncebook.json': new Uint8Array(json),
    'photos/leap.jpg': new Uint8Array(photo),
  });
  const phone = await launchPhone({ isFreshInstall: true });

  await restoreArchive(phone, archive);

  const { cats, sessions, slots, prefs, awards, settings } = JSON.parse(json);
  const inlinePhoto = ({ photoUri, ...record }) => ({ ...record, photo: photoUri && [...photo] });
  expect(readDiary(phone)).toMatchObject({
    cats: cats.map(inlinePhoto),
    sessions: sessions.map(inlinePhoto),
    slots,
    prefs,
    awards,
    settings,
  });
});
