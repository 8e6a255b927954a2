import { useNavigation } from '@react-navigation/native';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import ShareIcon from 'lucide-react-native/icons/share';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button/IconButton';
import { CatSwitcher } from '../../components/Cat/CatSwitcher';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { TabHeader } from '../../components/Page/TabHeader';
import { TabPage } from '../../components/Page/TabPage';
import { useStoreSelector } from '../../hooks/store';
import { useCatFilter } from '../../hooks/useCatFilter';
import { useNextStepAction } from '../../hooks/useNextStepAction';
import { usePageInsets } from '../../hooks/usePageInsets';
import { selectCats } from '../../redux/selectors/cats';
import { selectSessionCount } from '../../redux/selectors/diary';
import type { LocalDate } from '../../types/time';
import { formatCount } from '../../utils/textFormats';
import { CalendarSheet } from './components/CalendarSheet';
import { DiaryList } from './components/DiaryList';
import { JumpControls } from './components/JumpControls';
import { MemoryCard } from './components/MemoryCard';
import { SearchField } from './components/SearchField';
import { useStyles } from './DiaryScreen.styles';

export function DiaryScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = usePageInsets();
  const cats = useStoreSelector(selectCats);
  const [catId, setCatId] = useCatFilter(cats);
  const [typedQuery, setTypedQuery] = useState('');
  const [endDate, setEndDate] = useState<LocalDate | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const query = useDeferredValue(typedQuery.trim());
  const sessionCount = useStoreSelector(state => selectSessionCount(state, catId));
  const hasSessions = useStoreSelector(state => selectSessionCount(state, null) > 0);
  const nextStepAction = useNextStepAction(catId);

  /** A search covers the whole diary, and a jump shows the whole day, so each clears the other. */
  function showEntries(nextQuery: string, nextEndDate: LocalDate | null) {
    setTypedQuery(nextQuery);
    setEndDate(nextEndDate);
    setIsCalendarOpen(false);
  }

  const overline = formatCount(sessionCount, 'session');
  const noSessionsState = (
    <EmptyState
      coat="calico"
      title="No sessions yet"
      message="Every playtime you log lands here, with its photo and note."
      action={nextStepAction}
    />
  );
  if (!hasSessions) {
    return (
      <TabPage>
        <TabHeader overline={overline} title="Diary" />
        {noSessionsState}
      </TabPage>
    );
  }

  const isUnfiltered = query === '' && endDate === null;
  const header = (
    <View style={styles.header}>
      <TabHeader overline={overline} title="Diary">
        <IconButton
          icon={CalendarDaysIcon}
          label="Calendar"
          onPress={() => setIsCalendarOpen(true)}
        />
        <IconButton
          icon={ShareIcon}
          label="Export journal"
          onPress={() => navigation.navigate('JournalExport')}
        />
      </TabHeader>
      <SearchField query={typedQuery} onChange={text => showEntries(text, null)} />
      <CatSwitcher cats={cats} selectedCatId={catId} onSelect={setCatId} />
      {endDate !== null && <JumpControls catId={catId} endDate={endDate} onChange={setEndDate} />}
      {isUnfiltered && <MemoryCard catId={catId} />}
    </View>
  );
  const noMatchState = (
    <EmptyState
      coat="grey"
      expression="meh"
      title="Nothing found"
      message={
        query === ''
          ? 'No play was logged on or before that day.'
          : 'Try a toy, a mood or a word from a note.'
      }
      action={{
        label: 'Show all sessions',
        variant: 'tinted',
        onPress: () => showEntries('', null),
      }}
    />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <DiaryList
        catId={catId}
        query={query}
        endDate={endDate}
        header={header}
        emptyState={isUnfiltered ? noSessionsState : noMatchState}
      />
      {isCalendarOpen && (
        <CalendarSheet
          catId={catId}
          initialDate={endDate}
          onSelect={date => showEntries('', date)}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}
