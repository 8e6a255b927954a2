import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent } from 'react';
import { showStickerToast } from '../components/Toast/showToast';
import { filterCatsById, formatCatNames } from '../domain/cats';
import { useAppStore, useStoreSelector } from '../hooks/store';
import { useIsInForeground } from '../hooks/useIsInForeground';
import { useServices } from '../hooks/useServices';
import { selectUnseenAwards } from '../redux/selectors/awards';
import { selectCats } from '../redux/selectors/cats';
import { markAwardsSeen } from '../redux/thunks/awards';
import { STICKER_KEYS } from '../types/sticker';

/** Shows every unseen award. One earned from a notification waits until the app is opened. */
export function useStickerCelebration(): void {
  const store = useAppStore();
  const { haptics } = useServices();
  const unseenAwards = useStoreSelector(selectUnseenAwards);
  const isInForeground = useIsInForeground();

  const showAwards = useEffectEvent(() => {
    const stickers = STICKER_KEYS.flatMap(stickerKey => {
      const catIds = unseenAwards
        .filter(award => award.stickerKey === stickerKey)
        .map(award => award.catId);
      const catNames = formatCatNames(filterCatsById(selectCats(store.getState()), catIds));
      return catIds.length > 0 ? [{ stickerKey, catNames }] : [];
    });
    showStickerToast({ stickers });
    haptics.playSuccess();
    // After a failed write, the awards are shown again at the next open.
    store.dispatch(markAwardsSeen(unseenAwards.map(award => award.id))).catch(noop);
  });

  useEffect(() => {
    if (isInForeground && unseenAwards.length > 0) {
      showAwards();
    }
  }, [isInForeground, unseenAwards]);
}
