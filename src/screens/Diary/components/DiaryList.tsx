import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListHeading } from '../../../components/Section/ListHeading';
import {
  buildDiaryPage,
  PAGE_SESSION_COUNT,
  type DiaryDay,
  type DiaryFilter,
} from '../../../domain/diary';
import { useStoreSelector } from '../../../hooks/store';
import { usePageInsets } from '../../../hooks/usePageInsets';
import { selectToday } from '../../../redux/selectors/deviceTime';
import { selectSessionsByMonth } from '../../../redux/selectors/sessions';
import type { Session } from '../../../types/session';
import { formatLongDate, formatRelativeDate } from '../../../utils/dateFormats';
import { formatMinutes } from '../../../utils/textFormats';
import { useStyles } from './DiaryList.styles';
import { SessionCard } from './SessionCard';

type DiaryRow = DiaryDay | Session;

const isDay = (row: DiaryRow) => 'date' in row;
const getRowKey = (row: DiaryRow) => (isDay(row) ? row.date : row.id);

/** FlashList recycles a row only as another of the same type. */
function getRowType(row: DiaryRow) {
  if (isDay(row)) {
    return 'day';
  }
  return row.photoUri === null ? 'session' : 'sessionWithPhoto';
}

interface Props extends DiaryFilter {
  header: ReactElement;
  emptyState: ReactElement;
}

export function DiaryList({ catId, query, endDate, header, emptyState }: Props) {
  const styles = useStyles();
  const insets = usePageInsets();
  const today = useStoreSelector(selectToday);
  const sessionsByMonth = useStoreSelector(selectSessionsByMonth);
  const [sessionLimit, setSessionLimit] = useState(PAGE_SESSION_COUNT);
  const listRef = useRef<FlashListRef<DiaryRow>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    setSessionLimit(PAGE_SESSION_COUNT);
    listRef.current?.scrollToTop();
  }, [catId, query, endDate]);

  const { rows, hasMore } = useMemo(() => {
    const page = buildDiaryPage(sessionsByMonth, { catId, query, endDate }, sessionLimit);
    return { rows: page.days.flatMap(day => [day, ...day.sessions]), hasMore: page.hasMore };
  }, [sessionsByMonth, catId, query, endDate, sessionLimit]);

  function loadNextPage() {
    if (hasMore) {
      setSessionLimit(rows.length + PAGE_SESSION_COUNT);
    }
  }

  // A new `renderItem` on each search keystroke would make FlashList render every mounted row.
  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<DiaryRow>) =>
      isDay(row) ? (
        <View style={styles.dayRow}>
          <ListHeading
            variant="cardTitle"
            title={formatRelativeDate(row.date, today, formatLongDate)}
            summary={formatMinutes(row.totalMin)}
          />
        </View>
      ) : (
        <View style={styles.sessionRow}>
          <SessionCard session={row} />
        </View>
      ),
    [styles, today],
  );

  return (
    <FlashList
      ref={listRef}
      testID="diary-list"
      data={rows}
      drawDistance={250}
      getItemType={getRowType}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      contentContainerStyle={{ paddingBottom: insets.aboveTabBar }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
    />
  );
}
