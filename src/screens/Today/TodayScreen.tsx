import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { IconButton } from '../../components/Button/IconButton';
import { CatSwitcher } from '../../components/Cat/CatSwitcher';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { TabHeader } from '../../components/Page/TabHeader';
import { TabPage } from '../../components/Page/TabPage';
import { listSelectedCats } from '../../domain/cats';
import { useStoreSelector } from '../../hooks/store';
import { useCatFilter } from '../../hooks/useCatFilter';
import { selectActiveCats, selectCats } from '../../redux/selectors/cats';
import { selectTimeOfDay, selectToday } from '../../redux/selectors/deviceTime';
import type { TimeOfDay } from '../../types/time';
import { formatLongDate } from '../../utils/dateFormats';
import { NextPlaytimeHero } from './components/NextPlaytimeHero';
import { RunningTimerCard } from './components/RunningTimerCard';
import { TodayBanners } from './components/TodayBanners';
import { TodayPlayList } from './components/TodayPlayList';
import { UnansweredPlaytimeCard } from './components/UnansweredPlaytimeCard';

function getGreeting(time: TimeOfDay): string {
  if (time < '05:00' || time >= '18:00') {
    return 'Good evening';
  }
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
}

function NoActiveCats() {
  const navigation = useNavigation();
  const hasArchivedCats = useStoreSelector(selectCats).length > 0;
  return (
    <EmptyState
      title="Who’s ready to play?"
      message={
        hasArchivedCats
          ? 'Add a cat, or bring an archived one back from the Cats tab.'
          : 'Tell us about your cat, then pick the moments that suit your day.'
      }
      action={{
        label: hasArchivedCats ? 'Add a cat' : 'Add your first cat',
        icon: PlusIcon,
        onPress: () => navigation.navigate('CatForm'),
      }}
    />
  );
}

export function TodayScreen() {
  const navigation = useNavigation();
  const today = useStoreSelector(selectToday);
  const greeting = useStoreSelector(state => getGreeting(selectTimeOfDay(state)));
  const cats = useStoreSelector(selectActiveCats);
  const [catId, setCatId] = useCatFilter(cats);
  const selectedCats = listSelectedCats(cats, catId);
  const [firstCat] = selectedCats;

  return (
    <TabPage>
      <TabHeader overline={formatLongDate(today, today)} title={greeting}>
        <IconButton
          icon={SettingsIcon}
          label="Settings"
          onPress={() => navigation.navigate('AppSettings')}
        />
      </TabHeader>
      <TodayBanners />
      {firstCat === undefined ? (
        <NoActiveCats />
      ) : (
        <>
          <CatSwitcher cats={cats} selectedCatId={catId} onSelect={setCatId} />
          <RunningTimerCard />
          <NextPlaytimeHero catId={catId} fallbackCat={firstCat} />
          <UnansweredPlaytimeCard catId={catId} />
          <TodayPlayList cats={selectedCats} />
        </>
      )}
    </TabPage>
  );
}
