import { useNavigation } from '@react-navigation/native';
import { CatFace } from '../../../components/artwork/CatFace';
import { Card } from '../../../components/Card/Card';
import { Fill } from '../../../components/Layout/Fill';
import { Photo } from '../../../components/Photo/Photo';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { TOY_LABELS } from '../../../constants/labels';
import { useStoreSelector } from '../../../hooks/store';
import { selectCat } from '../../../redux/selectors/cats';
import { selectMemory } from '../../../redux/selectors/diary';
import { collapseWhitespace } from '../../../utils/textFormats';
import { useStyles } from './MemoryCard.styles';

export function MemoryCard({ catId }: { catId: string | null }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const memory = useStoreSelector(state => selectMemory(state, catId));
  const cat = useStoreSelector(state => selectCat(state, memory?.session.catId));
  if (memory === null || cat === undefined) {
    return null;
  }

  const { id, mood, note, photoUri, toy } = memory.session;
  const face = <CatFace coat={cat.coat} expression={mood} size={64} />;
  return (
    <Card
      onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
      style={styles.card}
    >
      {photoUri === null ? (
        face
      ) : (
        <Photo source={photoUri} placeholder={face} style={styles.photo} />
      )}
      <Fill>
        <ThemedText variant="label" color="onTint">
          A {memory.age} ago today
        </ThemedText>
        <ThemedText variant="cardTitle" color="onTint">
          {cat.name} and the {TOY_LABELS[toy].toLowerCase()}
        </ThemedText>
        {note !== '' && (
          <ThemedText variant="detail" color="onTint" numberOfLines={2}>
            {collapseWhitespace(note)}
          </ThemedText>
        )}
      </Fill>
    </Card>
  );
}
