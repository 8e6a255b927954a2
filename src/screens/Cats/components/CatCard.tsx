import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SittingCat } from '../../../components/artwork/SittingCat';
import { Card } from '../../../components/Card/Card';
import { CatHeadline } from '../../../components/Cat/CatHeadline';
import { Fill } from '../../../components/Layout/Fill';
import { Chevron } from '../../../components/ListRow/Chevron';
import { Photo } from '../../../components/Photo/Photo';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { COAT_PALETTES } from '../../../domain/artwork/coats';
import { formatCatTraits } from '../../../domain/cats';
import { useStoreSelector } from '../../../hooks/store';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { selectScheduleSummary } from '../../../redux/selectors/reminders';
import { selectTodaySummary } from '../../../redux/selectors/stats';
import type { Cat } from '../../../types/cat';
import { useStyles } from './CatCard.styles';

function Portrait({ cat }: { cat: Cat }) {
  const styles = useStyles();
  const drawing = <SittingCat coat={cat.coat} size={80} />;
  return cat.photoUri === null ? (
    <View
      style={[
        styles.portrait,
        styles.drawing,
        { backgroundColor: COAT_PALETTES[cat.coat].background },
      ]}
    >
      {drawing}
    </View>
  ) : (
    <Photo source={cat.photoUri} placeholder={drawing} style={styles.portrait} />
  );
}

export function CatCard({ cat }: { cat: Cat }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { streak } = useStoreSelector(state => selectTodaySummary(state, cat.id));
  const scheduleSummary = useStoreSelector(state => selectScheduleSummary(state, cat.id));
  const hasLargeText = useHasLargeText();

  return (
    <Card onPress={() => navigation.navigate('CatProfile', { catId: cat.id })} style={styles.card}>
      {!hasLargeText && <Portrait cat={cat} />}
      <Fill style={styles.summary}>
        {cat.archived ? (
          <ThemedText variant="cardTitle">{cat.name}</ThemedText>
        ) : (
          <CatHeadline name={cat.name} streak={streak} />
        )}
        <ThemedText variant="detail" color="mutedText">
          {formatCatTraits(cat)}
        </ThemedText>
        {!cat.archived && (
          <ThemedText variant="detailStrong" color="action">
            {scheduleSummary}
          </ThemedText>
        )}
      </Fill>
      <Chevron kind="link" />
    </Card>
  );
}
