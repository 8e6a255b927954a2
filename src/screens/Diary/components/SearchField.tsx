import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { IconButton } from '../../../components/Button/IconButton';
import { TextField } from '../../../components/TextField/TextField';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useStyles } from './SearchField.styles';

export function SearchField({ query, onChange }: { query: string; onChange(query: string): void }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <TextField
      aria-label="Search the diary"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<SearchIcon color={colors.mutedText} size={20} />}
      placeholder="Search notes, toys and moods"
      returnKeyType="search"
      trailing={
        query !== '' && (
          <IconButton
            icon={XIcon}
            label="Clear search"
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
      value={query}
      onChangeText={onChange}
      containerStyle={styles.field}
    />
  );
}
