import { memo } from 'react';
import type { StickerKey } from '../../types/sticker';
import { ArtworkCanvas } from './ArtworkCanvas';
import { GrayscaleContext } from './GrayscaleContext';
import { StickerBackground } from './layers/StickerBackground';
import { STICKER_FOREGROUNDS } from './layers/stickerForegrounds';

/** Blends a locked sticker with the card behind it, so one rendering suits both color schemes. */
const LOCKED_OPACITY = 0.45;

interface Props {
  stickerKey: StickerKey;
  size: number;
  isLocked?: boolean;
}

export const StickerBadge = memo(function StickerBadgeArtwork({
  stickerKey,
  size,
  isLocked = false,
}: Props) {
  const StickerForeground = STICKER_FOREGROUNDS[stickerKey];

  return (
    <ArtworkCanvas size={size} viewBoxSize={120} opacity={isLocked ? LOCKED_OPACITY : 1}>
      <GrayscaleContext value={isLocked}>
        <StickerBackground stickerKey={stickerKey} hasShadow={!isLocked} />
        <StickerForeground />
      </GrayscaleContext>
    </ArtworkCanvas>
  );
});
