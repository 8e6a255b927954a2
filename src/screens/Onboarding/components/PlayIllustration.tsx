import { View } from 'react-native';
import { SittingCat } from '../../../components/artwork/SittingCat';
import { ToyIcon } from '../../../components/artwork/ToyIcon';
import { useStyles } from './Illustration.styles';

export function PlayIllustration() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.wand}>
        <ToyIcon toy="wand" size={96} />
      </View>
      <View style={styles.feather}>
        <ToyIcon toy="feather" size={44} />
      </View>
      <View style={styles.leftCat}>
        <SittingCat coat="tuxedo" expression="happy" size={150} />
      </View>
      <View style={styles.rightCat}>
        <SittingCat coat="calico" expression="zoomies" size={216} />
      </View>
      <View style={styles.ball}>
        <ToyIcon toy="ball" size={54} />
      </View>
    </>
  );
}
