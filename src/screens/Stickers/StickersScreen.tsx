import { CatSwitcher } from '../../components/Cat/CatSwitcher';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Columns } from '../../components/Layout/Columns';
import { TabHeader } from '../../components/Page/TabHeader';
import { TabPage } from '../../components/Page/TabPage';
import { useStoreSelector } from '../../hooks/store';
import { useCatFilter } from '../../hooks/useCatFilter';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useNextStepAction } from '../../hooks/useNextStepAction';
import { selectAwards } from '../../redux/selectors/awards';
import { selectCats } from '../../redux/selectors/cats';
import { STICKER_KEYS } from '../../types/sticker';
import { StickerCard } from './components/StickerCard';

export function StickersScreen() {
  const cats = useStoreSelector(selectCats);
  const [selectedCatId, setSelectedCatId] = useCatFilter(cats);
  const catId = selectedCatId ?? (cats.find(cat => !cat.archived) ?? cats[0])?.id;
  const awards = useStoreSelector(selectAwards).filter(award => award.catId === catId);
  const minCardWidth = useIsSmallScreen() ? 134 : 148;
  const nextStepAction = useNextStepAction(null);

  return (
    <TabPage>
      <TabHeader overline={`${awards.length} of ${STICKER_KEYS.length} earned`} title="Stickers" />
      {catId === undefined ? (
        <EmptyState
          coat="black"
          title="Five stickers to collect"
          message="Add a cat, and the first one is a single session away."
          action={nextStepAction}
        />
      ) : (
        <>
          <CatSwitcher
            cats={cats}
            selectedCatId={catId}
            hasAllOption={false}
            onSelect={setSelectedCatId}
          />
          <Columns minColumnWidth={minCardWidth} gap={12}>
            {STICKER_KEYS.map(stickerKey => (
              <StickerCard
                key={stickerKey}
                catId={catId}
                stickerKey={stickerKey}
                award={awards.find(award => award.stickerKey === stickerKey)}
              />
            ))}
          </Columns>
        </>
      )}
    </TabPage>
  );
}
