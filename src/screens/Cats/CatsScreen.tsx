import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import PlusIcon from 'lucide-react-native/icons/plus';
import { IconButton } from '../../components/Button/IconButton';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { TabHeader } from '../../components/Page/TabHeader';
import { TabPage } from '../../components/Page/TabPage';
import { Section } from '../../components/Section/Section';
import { useStoreSelector } from '../../hooks/store';
import { selectCats } from '../../redux/selectors/cats';
import { formatCount } from '../../utils/textFormats';
import { CatCard } from './components/CatCard';

export function CatsScreen() {
  const navigation = useNavigation();
  const cats = useStoreSelector(selectCats);
  const [archivedCats, activeCats] = partition(cats, cat => cat.archived);
  const addCatAction = {
    icon: PlusIcon,
    label: 'Add a cat',
    onPress: () => navigation.navigate('CatForm'),
  };

  return (
    <TabPage>
      <TabHeader overline={`${formatCount(activeCats.length, 'cat')} at home`} title="Cats">
        {cats.length > 0 && <IconButton {...addCatAction} />}
      </TabHeader>
      {cats.length === 0 && (
        <EmptyState
          coat="white"
          title="No cats yet"
          message="Each cat gets its own playtimes, streak and diary."
          action={addCatAction}
        />
      )}
      {activeCats.map(cat => (
        <CatCard key={cat.id} cat={cat} />
      ))}
      {archivedCats.length > 0 && (
        <Section label="Archived">
          {archivedCats.map(cat => (
            <CatCard key={cat.id} cat={cat} />
          ))}
        </Section>
      )}
    </TabPage>
  );
}
