import { View } from 'react-native';
import type { Toy } from '../../types/session';
import { ToyIcon } from '../artwork/ToyIcon';
import { useStyles } from './IconTile.styles';

export function ToyTile({ toy, size = 'large' }: { toy: Toy; size?: 'small' | 'large' }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[size]]}>
      <ToyIcon toy={toy} size={size === 'small' ? 30 : 34} />
    </View>
  );
}
