import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { Button } from '../Button/Button';
import { Fill } from '../Layout/Fill';
import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './NoticeBanner.styles';

/** Below this width, at the default text size, the button moves under the text. */
const MIN_TEXT_WIDTH = 140;

export const BANNER_ARTWORK_SIZE = 76;

interface Props {
  /** Pass either `icon` or `artwork`. */
  icon?: LucideIcon;
  artwork?: ReactNode;
  title: string;
  message: string;
  action?: Pick<ComponentProps<typeof Button>, 'aria-label' | 'label' | 'onPress'>;
}

export function NoticeBanner({ icon: Icon, artwork, title, message, action }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isSmallScreen = useIsSmallScreen();
  const flexBasis =
    MIN_TEXT_WIDTH * useWindowDimensions().fontScale + (Icon ? 0 : BANNER_ARTWORK_SIZE);
  return (
    <Row wraps gap={10} style={styles.banner}>
      <Row style={[styles.body, { flexBasis }]}>
        {artwork}
        {Icon && !isSmallScreen && <Icon color={colors.onNotice} size={24} />}
        <Fill accessible>
          <ThemedText variant="cardTitle" color="onNotice">
            {title}
          </ThemedText>
          <ThemedText variant="detail" color="onNotice">
            {message}
          </ThemedText>
        </Fill>
      </Row>
      {action && <Button {...action} variant="notice" isCompact />}
    </Row>
  );
}
