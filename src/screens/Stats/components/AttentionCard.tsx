import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { SittingCat } from '../../../components/artwork/SittingCat';
import { Mascot } from '../../../components/Cat/Mascot';
import { BANNER_ARTWORK_SIZE, NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { useStoreSelector } from '../../../hooks/store';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { selectCatNeedingAttention } from '../../../redux/selectors/stats';
import { formatMinutes } from '../../../utils/textFormats';

export function AttentionCard() {
  const navigation = useNavigation();
  // On the dark banner, a dark coat needs the mascot's light circle.
  const Artwork = useAppTheme().colorScheme === 'dark' ? Mascot : SittingCat;
  const catNeedingAttention = useStoreSelector(selectCatNeedingAttention, shallowEqual);
  if (catNeedingAttention === null) {
    return null;
  }

  const { cat, recentMin } = catNeedingAttention;
  return (
    <NoticeBanner
      artwork={<Artwork coat={cat.coat} expression="meh" size={BANNER_ARTWORK_SIZE} />}
      title={`${cat.name} could use more attention`}
      message={`${formatMinutes(recentMin)} in the last 7 days`}
      action={{
        label: 'Play',
        'aria-label': `Play with ${cat.name}`,
        onPress: () => navigation.navigate('LogSession', { catIds: [cat.id] }),
      }}
    />
  );
}
