import { memo } from 'react';
import { COAT_PALETTES } from '../../domain/artwork/coats';
import type { Expression } from '../../domain/artwork/expressions';
import { createCirclePath } from '../../domain/artwork/pathData';
import type { Coat } from '../../types/cat';
import { ArtworkCanvas } from './ArtworkCanvas';
import { Head } from './layers/Head';
import { Shape } from './Shape';

const BACKGROUND_PATH = createCirclePath(70, 70, 70);

interface Props {
  coat: Coat;
  expression?: Expression;
  size: number;
}

/** The round avatar: a cat's head on its coat's background color. */
export const CatFace = memo(function CatFaceArtwork({ coat, expression = 'neutral', size }: Props) {
  const palette = COAT_PALETTES[coat];

  return (
    <ArtworkCanvas size={size} viewBoxSize={140}>
      <Shape d={BACKGROUND_PATH} fill={palette.background} />
      <Head palette={palette} expression={expression} transform="translate(10 9)" />
    </ArtworkCanvas>
  );
});
