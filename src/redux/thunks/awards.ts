import { uniq } from 'es-toolkit/array';
import { addSessions } from '../../domain/sessionsByMonth';
import { listEarnedStickers } from '../../domain/stickers';
import type { Session, SessionsByMonth } from '../../types/session';
import { STICKER_KEYS, type StickerAward } from '../../types/sticker';
import { toIsoDateTime } from '../../utils/timeZones';
import { awardsSeen } from '../actions';
import { createCommand, type CommandContext } from '../commands';

/** Returns the awards that are newly earned by adding `addedSessions` to `otherSessions`. */
export function buildNewAwards(
  { services, getState }: CommandContext,
  addedSessions: readonly Session[],
  otherSessions: SessionsByMonth = getState().data.sessionsByMonth,
): StickerAward[] {
  const { awards } = getState().data;
  const sessionsByMonth = addSessions(otherSessions, addedSessions);
  const awardedAt = toIsoDateTime(services.clock.getTime());

  return uniq(addedSessions.map(session => session.catId)).flatMap(catId => {
    const lockedKeys = STICKER_KEYS.filter(
      key => !awards.some(award => award.catId === catId && award.stickerKey === key),
    );
    return listEarnedStickers(sessionsByMonth, catId, lockedKeys).map(stickerKey => ({
      id: services.generateId(),
      catId,
      stickerKey,
      awardedAt,
      seen: false,
    }));
  });
}

export const markAwardsSeen = createCommand(({ commit }, awardIds: string[]) =>
  commit(awardsSeen({ awardIds })),
);
