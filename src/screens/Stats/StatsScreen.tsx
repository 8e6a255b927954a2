import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import FlameIcon from 'lucide-react-native/icons/flame';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconTile } from '../../components/IconTile/IconTile';
import { ToyTile } from '../../components/IconTile/ToyTile';
import { Columns } from '../../components/Layout/Columns';
import { TabHeader } from '../../components/Page/TabHeader';
import { TabPage } from '../../components/Page/TabPage';
import { STAT_TILE_WIDTH, StatTile } from '../../components/StatTile/StatTile';
import { TOY_LABELS } from '../../constants/labels';
import { useStoreSelector } from '../../hooks/store';
import { useNextStepAction } from '../../hooks/useNextStepAction';
import { selectToday } from '../../redux/selectors/deviceTime';
import { selectFirstSession } from '../../redux/selectors/diary';
import { selectBestStreak, selectWeekStats } from '../../redux/selectors/stats';
import { formatDateRange } from '../../utils/dateFormats';
import { addDays, getWeekRange, getWeekStart } from '../../utils/localDates';
import { formatCount } from '../../utils/textFormats';
import { AttentionCard } from './components/AttentionCard';
import { WeekCard } from './components/WeekCard';

const RECENT_WEEK_TITLES = ['This week', 'Last week'];

export function StatsScreen() {
  const [weeksAgo, setWeeksAgo] = useState(0);
  const today = useStoreSelector(selectToday);
  const weekStart = addDays(getWeekStart(today), -7 * weeksAgo);
  const firstSession = useStoreSelector(selectFirstSession);
  const { topToy } = useStoreSelector(state => selectWeekStats(state, weekStart));
  const bestStreak = useStoreSelector(selectBestStreak);
  const nextStepAction = useNextStepAction(null);
  const hasEarlierWeeks = firstSession !== undefined && firstSession.localStartAt < weekStart;

  return (
    <TabPage>
      <TabHeader
        overline={formatDateRange(getWeekRange(weekStart), today)}
        title={RECENT_WEEK_TITLES[weeksAgo] ?? `${weeksAgo} weeks ago`}
      >
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous week"
          disabled={!hasEarlierWeeks}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <IconButton
          icon={ChevronRightIcon}
          label="Next week"
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </TabHeader>
      {firstSession === undefined ? (
        <>
          <AttentionCard />
          <EmptyState
            coat="tuxedo"
            title="No play to chart yet"
            message="Log a session and your week starts to take shape."
            action={nextStepAction}
          />
        </>
      ) : (
        <>
          <WeekCard key={weekStart} weekStart={weekStart} />
          {weeksAgo > 0 && (
            <Button
              label="Back to this week"
              icon={Undo2Icon}
              variant="tinted"
              isCompact
              onPress={() => setWeeksAgo(0)}
            />
          )}
          <AttentionCard />
          <Columns minColumnWidth={STAT_TILE_WIDTH}>
            {topToy && (
              <StatTile label="Top toy" value={TOY_LABELS[topToy]}>
                <ToyTile toy={topToy} />
              </StatTile>
            )}
            <StatTile label="Best streak" value={formatCount(bestStreak, 'day')}>
              <IconTile icon={FlameIcon} color="evening" />
            </StatTile>
          </Columns>
        </>
      )}
    </TabPage>
  );
}
