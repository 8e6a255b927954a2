import { BLACK, type HexColor, WHITE } from '../../../domain/artwork/colors';
import { createCirclePath } from '../../../domain/artwork/pathData';
import type { StickerKey } from '../../../types/sticker';
import { Shape } from '../Shape';

const BORDER_WIDTH = 6;

/** Overlapping translucent strokes approximate a blurred shadow without a filter. */
const SHADOW_STROKE_WIDTHS = [9.5, 8.5, 7.5, 6.5];

const BACKGROUNDS: Record<StickerKey, { color: HexColor; path: string }> = {
  firstPounce: {
    color: '#FB7196',
    path: 'M108 60A15 15 0 0 1 101.6 84A15 15 0 0 1 84 101.6A15 15 0 0 1 60 108A15 15 0 0 1 36 101.6A15 15 0 0 1 18.4 84A15 15 0 0 1 12 60A15 15 0 0 1 18.4 36A15 15 0 0 1 36 18.4A15 15 0 0 1 60 12A15 15 0 0 1 84 18.4A15 15 0 0 1 101.6 36A15 15 0 0 1 108 60Z',
  },
  nightOwl: { color: '#3F3D9E', path: createCirclePath(60, 60, 53) },
  weekWarrior: {
    color: '#FCD34D',
    path: 'M60 7C74 15 90 18 105 18C108 66 96 98 60 114C24 98 12 66 15 18C30 18 46 15 60 7Z',
  },
  wandWizard: { color: '#DDD0FF', path: 'M60 6L107 33V87L60 114L13 87V33Z' },
  allFour: {
    color: '#B4F2D6',
    path: 'M60 19A29 29 0 0 1 101 60A29 29 0 0 1 60 101A29 29 0 0 1 19 60A29 29 0 0 1 60 19Z',
  },
};

interface Props {
  stickerKey: StickerKey;
  /** The shadow makes the white border visible on a white card. */
  hasShadow: boolean;
}

export function StickerBackground({ stickerKey, hasShadow }: Props) {
  const { color, path } = BACKGROUNDS[stickerKey];

  return (
    <>
      {hasShadow &&
        SHADOW_STROKE_WIDTHS.map(strokeWidth => (
          <Shape
            key={strokeWidth}
            d={path}
            stroke={BLACK}
            strokeOpacity={0.035}
            strokeWidth={strokeWidth}
            transform="translate(0 1.2)"
          />
        ))}
      <Shape d={path} fill={color} stroke={WHITE} strokeWidth={BORDER_WIDTH} />
    </>
  );
}
