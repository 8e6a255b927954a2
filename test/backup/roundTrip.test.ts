import fc from 'fast-check';
import { generateHome } from '../../dev/fixtures/generateHome';
import { MAX_DURATION_MIN, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../src/constants/limits';
import { listAllSessions } from '../../src/domain/sessionQueries';
import { getPhotoPath } from '../../src/storage/photoFiles';
import { ACCENTS, APPEARANCES, SNOOZE_MINUTES } from '../../src/types/settings';
import { exportArchive, restoreArchive } from '../support/backupActions';
import { buildDeviceTime } from '../support/builders';
import { launchStore } from '../support/launchStore';
import { launchPhone, OTHER_DIARY } from '../support/sampleDiary';
import { readDiary } from '../support/storedRecords';

const photoBytes = fc.option(fc.uint8Array({ minLength: 1, maxLength: 64 }), { freq: 2 });

const catArbitrary = fc.record({
  name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: MAX_NAME_LENGTH }),
  archived: fc.boolean(),
  photoBytes,
});

const sessionArbitrary = fc.record({
  id: fc.string({ minLength: 1 }),
  note: fc.string({ unit: 'grapheme', maxLength: MAX_NOTE_LENGTH, size: 'max' }),
  durationMin: fc.integer({ min: 1, max: MAX_DURATION_MIN }),
  fromReminderSlotId: fc.option(fc.uuid()),
  photoBytes,
});

const homeArbitrary = fc.record({
  seed: fc.nat(),
  cats: fc.array(catArbitrary, { minLength: 1, maxLength: 4 }),
  sessions: fc.uniqueArray(sessionArbitrary, { selector: ({ id }) => id }),
  settings: fc.record({
    quietEnabled: fc.boolean(),
    snoozeMin: fc.constantFrom(...SNOOZE_MINUTES),
    pausedUntil: fc.constantFrom(null, '2027-03-08'),
    appearance: fc.constantFrom(...APPEARANCES),
    accent: fc.constantFrom(...ACCENTS),
  }),
});

/** Starts a phone with a generated home whose records have the given fields and photo bytes. */
async function launchHome({ seed, cats, sessions, settings }) {
  const counts = { catCount: cats.length, sessionCount: sessions.length, dayCount: 45 };
  const home = generateHome({ seed, ...counts, ...buildDeviceTime() });
  const photos = new Map();
  function applyFields(record, { photoBytes: bytes, ...fields }) {
    const photoUri = bytes && `${record.id}.jpg`;
    if (photoUri) {
      photos.set(photoUri, bytes);
    }
    return { ...record, ...fields, photoUri };
  }

  const phone = await launchPhone({
    ...home,
    settings,
    cats: home.cats.map((cat, index) => applyFields(cat, cats[index])),
    sessions: listAllSessions(home.sessionsByMonth).map((session, index) =>
      applyFields(session, sessions[index]),
    ),
  });
  const { files } = phone.services;
  photos.forEach((bytes, photoUri) => files.writeBytes(getPhotoPath(files, photoUri), bytes));
  return phone;
}

it('restores the same records and photo bytes that were backed up', async () => {
  const property = fc.asyncProperty(homeArbitrary, async home => {
    const oldPhone = await launchHome(home);
    const newPhone = await launchPhone(OTHER_DIARY);

    await restoreArchive(newPhone, await exportArchive(oldPhone));
    newPhone.store = await launchStore(newPhone.services);

    expect(readDiary(newPhone)).toEqual(readDiary(oldPhone));
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});
