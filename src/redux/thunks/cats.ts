import { findUnusedColorIndex } from '../../domain/cats';
import type { CatSchedule } from '../../domain/reminders/slots';
import { listCatSessions } from '../../domain/sessionQueries';
import { discardPhotos, listPhotoUris } from '../../storage/photoFiles';
import type { Cat } from '../../types/cat';
import type { PhotoDraft } from '../../types/photo';
import { toIsoDateTime } from '../../utils/timeZones';
import { catDeleted, catSaved, scheduleSaved } from '../actions';
import { createCommand } from '../commands';
import { requireCat } from '../selectors/cats';
import { assignPhotoUri, commitWithPhoto } from './commitWithPhoto';
import { finalizeDeletion } from './sessionDeletion';

export type CatInput = Pick<Cat, 'name' | 'coat' | 'energy' | 'dailyGoalMin'>;

export const addCat = createCommand(async (context, input: CatInput, photo: PhotoDraft | null) => {
  const { services, getState } = context;
  const cat: Cat = {
    id: services.generateId(),
    ...input,
    photoUri: assignPhotoUri(services, photo),
    createdAt: toIsoDateTime(services.clock.getTime()),
    archived: false,
    colorIndex: findUnusedColorIndex(getState().data.cats),
  };
  await commitWithPhoto(context, catSaved(cat), { photo, records: [cat] });
  return cat;
});

export const editCat = createCommand(
  async (context, catId: string, input: CatInput, photo: PhotoDraft | null) => {
    const previousCat = requireCat(context.getState(), catId);
    const cat: Cat = {
      ...previousCat,
      ...input,
      photoUri: assignPhotoUri(context.services, photo),
    };
    await commitWithPhoto(context, catSaved(cat), {
      photo,
      records: [cat],
      previousRecord: previousCat,
    });
    return cat;
  },
);

export const setCatArchived = createCommand(
  ({ getState, commit }, catId: string, archived: boolean) =>
    commit(catSaved({ ...requireCat(getState(), catId), archived })),
);

export const deleteCat = createCommand(async (context, catId: string) => {
  const state = context.getState();
  const photoUris = listPhotoUris([
    requireCat(state, catId),
    ...listCatSessions(state.data.sessionsByMonth, catId),
  ]);
  await context.commit(catDeleted({ catId }));
  // An undo could otherwise restore a session of the deleted cat.
  await finalizeDeletion(context);
  await discardPhotos(context.services.files, photoUris);
});

export const saveSchedule = createCommand(({ commit }, schedule: CatSchedule) =>
  commit(scheduleSaved(schedule)),
);
