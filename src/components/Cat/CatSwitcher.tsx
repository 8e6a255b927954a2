import { ScrollView, View } from 'react-native';
import type { Cat } from '../../types/cat';
import { Chip } from '../Choice/Chip';
import { useStyles } from './Cat.styles';
import { CatChip } from './CatChip';

interface Props {
  cats: readonly Cat[];
  /** Null selects "All". */
  selectedCatId: string | null;
  hasAllOption?: boolean;
  onSelect(catId: string | null): void;
}

/** A row of chips that selects one cat. It scrolls to the edges of the page. */
export function CatSwitcher({ cats, selectedCatId, hasAllOption = true, onSelect }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Cat" style={styles.switcher}>
      <ScrollView
        horizontal
        contentContainerStyle={styles.switcherContent}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {hasAllOption && (
          <Chip
            label="All"
            isSelected={selectedCatId === null}
            onPress={() => onSelect(null)}
            style={styles.allChip}
          />
        )}
        {cats.map(cat => (
          <CatChip
            key={cat.id}
            cat={cat}
            isSelected={cat.id === selectedCatId}
            onPress={() => onSelect(cat.id)}
            style={styles.switcherChip}
          />
        ))}
      </ScrollView>
    </View>
  );
}
