import type { LucideIcon } from 'lucide-react-native';
import { SittingCat } from '../../../components/artwork/SittingCat';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { Coat } from '../../../types/cat';
import { useStyles } from './Illustration.styles';

/** A cat behind a picture of a notification. */
export function ReminderIllustration({ coat, icon }: { coat: Coat; icon: LucideIcon }) {
  const styles = useStyles();
  const formatTime = useTimeFormatter();
  return (
    <>
      <SittingCat coat={coat} expression="zoomies" size={220} />
      <Row style={styles.notification}>
        <IconTile icon={icon} color="notice" />
        <Fill>
          <ThemedText variant="strong" allowFontScaling={false}>
            Time to play!
          </ThemedText>
          <ThemedText variant="detail" color="mutedText" allowFontScaling={false}>
            It’s your {formatTime('18:00')} playtime.
          </ThemedText>
        </Fill>
      </Row>
    </>
  );
}
