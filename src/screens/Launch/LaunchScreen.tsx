import { ActivityIndicator, View } from 'react-native';
import { Mascot } from '../../components/Cat/Mascot';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useStyles } from './LaunchScreen.styles';

/** Rendered behind the native launch screen until the stored data has loaded. */
export function LaunchScreen() {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.screen}>
      <Mascot coat="calico" expression="happy" size={160} />
      <ActivityIndicator aria-label="Opening your diary" color={colors.action} />
    </View>
  );
}
