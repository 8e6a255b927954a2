import XIcon from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { STICKER_LABELS } from '../../constants/labels';
import { MAX_FONT_SCALES } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StickerKey } from '../../types/sticker';
import { StickerBadge } from '../artwork/StickerBadge';
import { IconButton } from '../Button/IconButton';
import { Fill } from '../Layout/Fill';
import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './Toast.styles';

interface EarnedSticker {
  stickerKey: StickerKey;
  catNames: string;
}

export interface StickerToastProps {
  stickers: EarnedSticker[];
}

function EarnedStickerRow({ stickerKey, catNames }: EarnedSticker) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, { duration: 900, dampingRatio: 0.45 }));
  }, [progress]);
  const springStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 50}deg` }],
  }));
  return (
    <Row>
      <Animated.View style={springStyle}>
        <StickerBadge stickerKey={stickerKey} size={68} />
      </Animated.View>
      <Fill>
        <ThemedText maxFontSizeMultiplier={MAX_FONT_SCALES.pinned} variant="detail" color="onTint">
          New sticker for {catNames}
        </ThemedText>
        <ThemedText
          maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
          variant="sectionTitle"
          color="onTint"
        >
          {STICKER_LABELS[stickerKey]}
        </ThemedText>
      </Fill>
    </Row>
  );
}

export function StickerToast({ stickers }: StickerToastProps) {
  const styles = useStyles();
  useAnnouncement(
    stickers
      .map(({ catNames, stickerKey }) => `${catNames} earned ${STICKER_LABELS[stickerKey]}.`)
      .join(' '),
  );
  return (
    <Row gap={0} style={[styles.toast, styles.stickerToast]}>
      <Fill accessible role="alert" style={styles.stickerList}>
        {stickers.map(sticker => (
          <EarnedStickerRow key={sticker.stickerKey} {...sticker} />
        ))}
      </Fill>
      <IconButton icon={XIcon} label="Dismiss" variant="plain" onPress={Toast.hide} />
    </Row>
  );
}
