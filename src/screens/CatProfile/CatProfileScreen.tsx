import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { Card } from '../../components/Card/Card';
import { LinkRow } from '../../components/ListRow/LinkRow';
import { NoticeBanner } from '../../components/NoticeBanner/NoticeBanner';
import { Page } from '../../components/Page/Page';
import { StackHeader } from '../../components/Page/StackHeader';
import { showErrorToast, showSuccessToast } from '../../components/Toast/showToast';
import { useStoreSelector } from '../../hooks/store';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { selectCat } from '../../redux/selectors/cats';
import { selectScheduleSummary } from '../../redux/selectors/reminders';
import { selectIsCatInTimer } from '../../redux/selectors/sessions';
import { selectLifetimeSummary } from '../../redux/selectors/stats';
import { setCatArchived } from '../../redux/thunks/cats';
import type { StackScreenProps } from '../../types/navigation';
import { PhotoGrid } from './components/PhotoGrid';
import { PlayHeatmap } from './components/PlayHeatmap';
import { ProfileSummary } from './components/ProfileSummary';
import { ZoomiesCard } from './components/ZoomiesCard';

export function CatProfileScreen({ route, navigation }: StackScreenProps<'CatProfile'>) {
  const { catId } = route.params;
  const runCommand = useCommandRunner();
  const cat = useRetainedValue(useStoreSelector(state => selectCat(state, catId)));
  const isInTimer = useStoreSelector(state => selectIsCatInTimer(state, catId));
  const scheduleSummary = useStoreSelector(state => selectScheduleSummary(state, catId));
  const { zoomiesToy, sessionsWithPhoto } = useStoreSelector(state =>
    selectLifetimeSummary(state, catId),
  );
  if (cat === undefined) {
    return null;
  }

  const toggleArchived = async () => {
    if (isInTimer) {
      showErrorToast(`Finish or discard ${cat.name}’s timer first.`);
    } else if (await runCommand(setCatArchived(catId, !cat.archived))) {
      showSuccessToast(cat.archived ? `${cat.name} is back on Today` : `${cat.name} is archived`);
    }
  };

  const header = (
    <StackHeader title="Profile">
      <IconButton
        icon={PencilIcon}
        label={`Edit ${cat.name}`}
        onPress={() => navigation.navigate('CatForm', { catId })}
      />
    </StackHeader>
  );
  return (
    <Page header={header}>
      {cat.archived && (
        <NoticeBanner
          icon={ArchiveIcon}
          title="Archived"
          message="No reminders for now. The diary and stickers are kept."
        />
      )}
      <ProfileSummary cat={cat} />
      {!cat.archived && (
        <Card hasListRows>
          <LinkRow
            icon={BellRingIcon}
            title="Playtime schedule"
            detail={scheduleSummary}
            onPress={() => navigation.navigate('CatSchedule', { catId })}
          />
        </Card>
      )}
      <PlayHeatmap cat={cat} />
      {zoomiesToy && <ZoomiesCard {...zoomiesToy} />}
      {sessionsWithPhoto.length > 0 && <PhotoGrid sessions={sessionsWithPhoto} />}
      <Button
        label={cat.archived ? 'Unarchive' : 'Archive'}
        icon={cat.archived ? ArchiveRestoreIcon : ArchiveIcon}
        variant="card"
        onPress={toggleArchived}
      />
    </Page>
  );
}
