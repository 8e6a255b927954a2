import { View } from 'react-native';
import type { Toy } from '../../types/session';
import { ToyIcon } from '../artwork/ToyIcon';
import { useStyles } from './IconTile.styles';

export function ToyTile({ toy }: { toy: Toy }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles.large]}>
      <ToyIcon toy={toy} size={34} />
    </View>
  );
}
