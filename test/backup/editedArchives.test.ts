import { mapKeys } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { describeBackupProblem } from '../../src/components/Restore/describeBackupProblem';
import { parseBackupJson } from '../../src/domain/backup/parseBackup';
import { exportArchive, restoreArchive, stageArchive } from '../support/backupActions';
import { launchPhone, OTHER_DIARY } from '../support/sampleDiary';
import { readDiary } from '../support/storedRecords';
import { editBackup, rezipArchive, transformJson } from './archiveEdits';

const OTHER_BYTES = strToU8('Not part of a backup');

const addPrefix = (files, prefix) => mapKeys(files, (_, path) => prefix + path);
const toBackslashes = path => path.replaceAll('/', '\\');

const ACCEPTED_ARCHIVES = {
  'zipped again by Finder': () =>
    rezipArchive(files => ({
      '__MACOSX/Backup 2/._pouncebook.json': OTHER_BYTES,
      '__MACOSX/Backup 2/photos/._miso.jpg': OTHER_BYTES,
      'Backup 2/.DS_Store': OTHER_BYTES,
      ...addPrefix(files, 'Backup 2/'),
    })),
  'zipped again by Explorer': () =>
    rezipArchive(files => addPrefix({ ...files, 'photos/Thumbs.db': OTHER_BYTES }, 'Été/backup/')),
  'with backslash separators': () =>
    rezipArchive(files => mapKeys(files, (_, path) => toBackslashes(`backup/${path}`))),
  'with indented JSON and CRLF line endings': () =>
    transformJson(json => JSON.stringify(JSON.parse(json), null, 2).replaceAll('\n', '\r\n')),
  'with an instant that has a UTC offset': () =>
    editBackup(({ sessions }) => (sessions[0].startAt = '2027-02-11T18:00:00-05:00')),
  'with an instant that has no milliseconds': () =>
    editBackup(({ cats }) => (cats[0].createdAt = '2026-01-01T00:00:00Z')),
  'with its sessions in another order': () => editBackup(({ sessions }) => sessions.reverse()),
  'with an unknown field': () => editBackup(({ sessions }) => (sessions[0].weather = 'rain')),
};

it.each(Object.entries(ACCEPTED_ARCHIVES))(
  'restores every record of a backup %s',
  async (_, buildArchive) => {
    const phone = await launchPhone(OTHER_DIARY);

    await restoreArchive(phone, await buildArchive());

    expect(readDiary(phone)).toEqual(readDiary(await launchPhone()));
  },
);

it('restores entries with backslash separators when the extractor turns them into directories', async () => {
  const phone = await launchPhone(OTHER_DIARY);
  const { archiver } = phone.services;
  const { listEntries } = archiver;
  archiver.listEntries = async path =>
    (await listEntries(path)).map(entry => ({ ...entry, path: toBackslashes(entry.path) }));

  await restoreArchive(phone, await rezipArchive(files => addPrefix(files, 'backup/')));

  expect(readDiary(phone)).toEqual(readDiary(await launchPhone()));
});

it('parses JSON that starts with a byte order mark', async () => {
  const phone = await launchPhone();
  const { backup } = await stageArchive(phone, await exportArchive(phone));

  expect(parseBackupJson(`\uFEFF${JSON.stringify(backup)}`)).toEqual(backup);
});

it.each([
  [
    'a truncated zip',
    'didn’t finish downloading',
    async () => (await exportArchive(await launchPhone())).slice(0, 500),
  ],
  ['a file that is not a zip', 'isn’t a zip file', () => OTHER_BYTES],
  [
    'a zip of other files',
    'isn’t a Pouncebook backup',
    () => zipSync({ 'notes.txt': OTHER_BYTES }),
  ],
  ['JSON of another format', 'isn’t a Pouncebook backup', () => transformJson(() => '[]')],
  [
    'a zip of two backups',
    'more than one backup',
    () => rezipArchive(files => ({ ...files, ...addPrefix(files, 'older/') })),
  ],
  ['a version in quotes', 'invalid “version”', () => editBackup(backup => (backup.version = '1'))],
  ['truncated JSON', 'is cut short', () => transformJson(json => json.slice(0, -20))],
  [
    'a newer version',
    'newer version of Pouncebook',
    () => transformJson(() => '{"format":"pouncebook-backup","version":2}'),
  ],
  [
    'an invalid setting',
    'invalid “settings.snoozeMin”',
    () => editBackup(({ settings }) => (settings.snoozeMin = 7)),
  ],
  [
    'an unknown toy',
    'Session 2 has a missing or invalid “toy”',
    () => editBackup(({ sessions }) => (sessions[1].toy = 'sock')),
  ],
  [
    'a date that does not exist',
    'invalid “localStartAt”',
    () => editBackup(({ sessions }) => (sessions[0].localStartAt = '2027-02-30T18:00')),
  ],
  [
    'an instant that is not ISO 8601',
    'invalid “startAt”',
    () => editBackup(({ sessions }) => (sessions[0].startAt = 'yesterday')),
  ],
  [
    'a note past the length limit',
    'invalid “note”',
    () => editBackup(({ sessions }) => (sessions[0].note = 'a'.repeat(501))),
  ],
  [
    'a record that is not an object',
    'Cat 3 can’t be read',
    () => editBackup(({ cats }) => cats.push(null)),
  ],
  [
    'a duplicate id',
    'Session 4 has the same ID',
    () => editBackup(({ sessions }) => sessions.push(sessions[0])),
  ],
  [
    'a session without its cat',
    'Session 1 belongs to a cat that isn’t',
    () => editBackup(({ cats }) => cats.pop()),
  ],
  [
    'a photo name that leaves its directory',
    'outside the backup',
    () => editBackup(({ cats }) => (cats[0].photoUri = '../miso.jpg')),
  ],
  [
    'an entry that leaves the archive',
    'outside the backup',
    () => rezipArchive(files => ({ ...files, '../miso.jpg': OTHER_BYTES })),
  ],
])('rejects %s with "%s" and changes nothing', async (_, expectedMessage, buildArchive) => {
  const phone = await launchPhone(OTHER_DIARY);
  const { storage, files } = phone.services;
  const previousEntries = [...storage.values, ...files.contents];

  const { problem } = await restoreArchive(phone, await buildArchive()).catch(error => error);

  expect(describeBackupProblem(problem)).toContain(expectedMessage);
  expect([...storage.values, ...files.contents]).toEqual(previousEntries);
});

it.each([
  ['100 MB', 100_000_001, 0],
  ['20 GB', 1, 20_000_000_000],
])(
  'rejects a backup that exceeds the %s limit before extracting it',
  async (limit, jsonBytes, photoBytes) => {
    const phone = await launchPhone();
    const { archiver } = phone.services;
    jest.spyOn(archiver, 'unzipArchive');
    jest.spyOn(archiver, 'listEntries').mockResolvedValue([
      { path: 'pouncebook.json', uncompressedBytes: jsonBytes },
      { path: 'photos/miso.jpg', uncompressedBytes: photoBytes },
    ]);

    const { problem } = await stageArchive(phone, OTHER_BYTES).catch(error => error);

    expect(describeBackupProblem(problem)).toContain(limit);
    expect(archiver.unzipArchive).not.toHaveBeenCalled();
  },
);
