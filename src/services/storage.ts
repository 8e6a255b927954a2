import { LibraryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import PQueue from 'p-queue';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../types/services/keyValueStorage';
import { files } from './files';

/** Names the database file. Changing it orphans every user's data. */
const DATABASE_NAME = 'pouncebook';

const database = createAsyncStorage(DATABASE_NAME);
const queue = new PQueue({ concurrency: 1 });

/** The native module runs concurrent calls in no fixed order. */
function runSerially<Result>(operation: () => Promise<Result>): Promise<Result> {
  // No timeout is set. The option removes `void` from the type of the result.
  return queue.add(operation, { throwOnTimeout: true });
}

/**
 * AsyncStorage's own iOS exclusion passes a URL with no scheme and discards the error, so this
 * excludes the directory that contains its database. On Android the manifest's rules apply.
 */
async function excludeDatabaseFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    await files.makeDirectory(`${LibraryDirectoryPath}/Application Support`);
  }
}

export const storage: KeyValueStorage = {
  getAllKeys: () => runSerially(() => database.getAllKeys()),
  getMany: keys => runSerially(() => database.getMany(keys)),
  setMany: entries =>
    runSerially(async () => {
      await excludeDatabaseFromBackup();
      await database.setMany(entries);
    }),
  clear: () => runSerially(() => database.clear()),
};
