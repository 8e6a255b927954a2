import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { SittingCat } from '../../../components/artwork/SittingCat';
import { NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { useStoreSelector } from '../../../hooks/store';
import { selectCatNeedingAttention } from '../../../redux/selectors/stats';
import { formatMinutes } from '../../../utils/textFormats';

export function AttentionCard() {
  const navigation = useNavigation();
  const result = useStoreSelector(selectCatNeedingAttention, shallowEqual);
  if (result === null) {
    return null;
  }

  const { cat, recentMin } = result;
  return (
    <NoticeBanner
      artwork={<SittingCat coat={cat.coat} expression="meh" size={76} />}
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
