import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { selectActiveCats } from '../redux/selectors/cats';
import { useStoreSelector } from './store';

/** Returns the button for a screen with no sessions: "Log play", or "Add a cat" if none can play. */
export function useNextStepAction(catId: string | null) {
  const navigation = useNavigation();
  const activeCats = useStoreSelector(selectActiveCats);
  const cat = activeCats.find(({ id }) => id === catId);
  return activeCats.length === 0
    ? { icon: PlusIcon, label: 'Add a cat', onPress: () => navigation.navigate('CatForm') }
    : {
        icon: PlusIcon,
        label: 'Log play',
        onPress: () => navigation.navigate('LogSession', { catIds: cat && [cat.id] }),
      };
}
