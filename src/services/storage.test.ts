import { asyncStorageModule } from '../../test/nativeModules/asyncStorage';
import { fileSystemModule, isExcludedFromBackup } from '../../test/nativeModules/fileSystem';
import { describeOnPlatform } from '../../test/nativeModules/platforms';
import { storage } from './storage';

it('reads a written value, and null for a missing key', async () => {
  await storage.setMany({ cats: '[]' });

  expect(await storage.getMany(['cats', 'slots'])).toEqual({ cats: '[]', slots: null });
});

it('lists the written keys', async () => {
  await storage.setMany({ cats: '[]', settings: '{}' });

  expect(await storage.getAllKeys()).toEqual(['cats', 'settings']);
});

it('writes all entries to the named database in one native transaction', async () => {
  await storage.setMany({ cats: '[]', settings: '{}' });

  const expectedEntries = [
    { key: 'cats', value: '[]' },
    { key: 'settings', value: '{}' },
  ];
  expect(asyncStorageModule.setValues.mock.calls).toEqual([['pouncebook', expectedEntries]]);
});

it('runs concurrent calls in call order', async () => {
  await Promise.all([storage.setMany({ cats: '[]' }), storage.clear()]);

  expect(await storage.getAllKeys()).toEqual([]);
});

it('accepts a write after one that failed', async () => {
  asyncStorageModule.setValues.mockRejectedValueOnce(new Error('Disk full'));
  await expect(storage.setMany({ cats: '[]' })).rejects.toThrow('Disk full');

  await storage.setMany({ slots: '[]' });

  expect(await storage.getAllKeys()).toEqual(['slots']);
});

describeOnPlatform('ios', () => {
  it('excludes the database from backup', async () => {
    const databaseDirectory = '/app/Library/Application Support/app.pouncebook/async-storage';

    await storage.setMany({ cats: '[]' });

    expect(isExcludedFromBackup(databaseDirectory)).toBe(true);
  });
});

describeOnPlatform('android', () => {
  it('creates no directory', async () => {
    await storage.setMany({ cats: '[]' });

    expect(fileSystemModule.mkdir).not.toHaveBeenCalled();
  });
});
