import { sumBy } from 'es-toolkit/math';
import { View } from 'react-native';
import { ListHeading } from '../../../components/Section/ListHeading';
import { useStoreSelector } from '../../../hooks/store';
import { selectTodaySummary } from '../../../redux/selectors/stats';
import type { Cat } from '../../../types/cat';
import { formatMinutes } from '../../../utils/textFormats';
import { TodayCatCard } from './TodayCatCard';
import { useStyles } from './TodayPlayList.styles';

export function TodayPlayList({ cats }: { cats: Cat[] }) {
  const styles = useStyles();
  const totalMin = useStoreSelector(state =>
    sumBy(cats, cat => selectTodaySummary(state, cat.id).totalMin),
  );
  return (
    <View style={styles.list}>
      <ListHeading title="Today’s play" summary={`${formatMinutes(totalMin)} in all`} />
      {cats.map(cat => (
        <TodayCatCard key={cat.id} cat={cat} />
      ))}
    </View>
  );
}
