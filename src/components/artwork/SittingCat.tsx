import { memo } from 'react';
import { COAT_PALETTES } from '../../domain/artwork/coats';
import type { Expression } from '../../domain/artwork/expressions';
import type { Coat } from '../../types/cat';
import { ArtworkCanvas } from './ArtworkCanvas';
import { Body } from './layers/Body';
import { Head } from './layers/Head';

interface Props {
  coat: Coat;
  expression?: Expression;
  size: number;
  /** Closes the eyes and keeps the mouth of `expression`. The caller controls the timing. */
  isBlinking?: boolean;
}

export const SittingCat = memo(function SittingCatArtwork({
  coat,
  expression = 'neutral',
  size,
  isBlinking = false,
}: Props) {
  const palette = COAT_PALETTES[coat];

  return (
    <ArtworkCanvas size={size} viewBoxSize={200}>
      <Body palette={palette} />
      <Head
        palette={palette}
        expression={expression}
        isBlinking={isBlinking}
        transform="translate(34 -6) scale(1.1) rotate(-5 60 70)"
      />
    </ArtworkCanvas>
  );
});
