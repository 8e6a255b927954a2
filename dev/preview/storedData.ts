import { EMPTY_DATA } from '../../src/constants/defaults';
import { getMonthKey, isMonthKey } from '../../src/storage/keys';
import { saveState } from '../../src/storage/saveState';
import type { AppData } from '../../src/types/appData';
import type { LocalMonth } from '../../src/types/time';
import { INITIAL_SCHEDULER_STATE } from '../fakes/createFakeScheduler';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildDemo } from '../fixtures/demo/buildDemo';
import { generateHome } from '../fixtures/generateHome';
import { drawPicture } from '../fixtures/pictures/drawPicture';
import type { FixtureName } from './previewApi';
import { encodeJpeg } from './services/browserFiles';

const LARGE_HOME = { seed: 1, catCount: 4, sessionCount: 15_000, dayCount: 5 * 365 };
const PICTURE_OPTIONS = { maxSize: 1200, quality: 90 };

async function eraseData({ storage, files, notifications }: FakeServices) {
  storage.values.clear();
  await files.deletePath(files.photoDirectory);
  await files.deletePath(files.temporaryDirectory);
  notifications.updateState(INITIAL_SCHEDULER_STATE);
}

export async function installData(fakes: FakeServices, data: AppData) {
  await eraseData(fakes);
  await saveState(fakes.storage, EMPTY_DATA, data);
  fakes.notifications.setPermission('granted');
}

export async function installFixture(fakes: FakeServices, name: FixtureName) {
  const { clock, device, files } = fakes;
  const now = clock.getTime();
  const timeZone = device.getTimeZone();

  if (name === 'demo') {
    const { data, pictures } = buildDemo(now, timeZone);
    await installData(fakes, data);
    await Promise.all(
      pictures.map(async picture => {
        const bytes = await encodeJpeg(await drawPicture(picture), PICTURE_OPTIONS);
        files.putFile(`${files.photoDirectory}/${picture.fileName}`, bytes);
      }),
    );
  } else if (name === 'large') {
    await installData(fakes, generateHome({ ...LARGE_HOME, now, timeZone }));
  } else {
    await eraseData(fakes);
  }
}

/** Cuts the stored JSON of `month` in half. With no `month`, cuts the oldest one. */
export async function truncateMonth({ storage }: FakeServices, month?: LocalMonth) {
  const [oldestKey] = [...storage.values.keys()].filter(isMonthKey).sort();
  const key = month === undefined ? oldestKey : getMonthKey(month, []);
  const json = key && storage.values.get(key);
  if (!json) {
    throw new Error(`No sessions are stored for ${month ?? 'any month'}`);
  }
  storage.values.set(key, json.slice(0, json.length / 2));
}
