import { View } from 'react-native';
import { SittingCat } from '../../../components/artwork/SittingCat';
import { ToyIcon } from '../../../components/artwork/ToyIcon';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useStyles } from './Illustration.styles';

const FULL_WIDTH = 350;

export function PlayIllustration() {
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth(FULL_WIDTH);
  const scaleSize = (size: number) => Math.round((size * width) / FULL_WIDTH);
  return (
    <View onLayout={onLayout} style={styles.scene}>
      <View style={styles.wand}>
        <ToyIcon toy="wand" size={scaleSize(96)} />
      </View>
      <View style={styles.feather}>
        <ToyIcon toy="feather" size={scaleSize(44)} />
      </View>
      <View style={styles.leftCat}>
        <SittingCat coat="tuxedo" expression="happy" size={scaleSize(160)} />
      </View>
      <View style={styles.rightCat}>
        <SittingCat coat="calico" expression="zoomies" size={scaleSize(228)} />
      </View>
      <View style={styles.ball}>
        <ToyIcon toy="ball" size={scaleSize(54)} />
      </View>
    </View>
  );
}
